import { registrationSchema, type Registration } from '../../core/registration/registration';
import { omitPlaces } from '../../core/registration/syncPlan';
import type { Fetch } from '../../core/services/system';
import { createJsonResponse } from '../providers/endpoint';
import { createFaultResponse, waitForResponse } from '../providers/faults';
import type { EnvironmentStore } from './environment';

const PLACE_ROUTE_PREFIX = 'DELETE /places/';

interface RecordedRequest {
  /** Such as "PUT /registration". */
  route: string;
  deviceId: string;
  body: string;
}

export interface FakeRegistrationServer {
  fetch: Fetch;
  /** By deviceId. */
  registrations: Map<string, Registration>;
  /** Every request so far, including those that `serverFault` made fail. */
  requests: RecordedRequest[];
  /** The `lastFiredAt` values to respond with, by rule id. */
  lastFiredTimes: Map<string, string>;
}

export function createFakeRegistrationServer(
  environment: EnvironmentStore,
): FakeRegistrationServer {
  const registrations = new Map<string, Registration>();
  const requests: RecordedRequest[] = [];
  const lastFiredTimes = new Map<string, string>();

  function putRegistration({ deviceId, body }: RecordedRequest): Response {
    const { data, error } = registrationSchema.safeParse(JSON.parse(body));
    if (!data) return createJsonResponse({ message: 'Invalid request', issues: error.issues }, 400);
    registrations.set(deviceId, data);
    const rules = data.rules.map(({ id }) => ({ id, lastFiredAt: lastFiredTimes.get(id) ?? null }));
    return createJsonResponse({ rules });
  }

  function deleteRegistration({ deviceId }: RecordedRequest): Response {
    registrations.delete(deviceId);
    return createJsonResponse({});
  }

  function deletePlace({ deviceId, route }: RecordedRequest): Response {
    const registration = registrations.get(deviceId);
    const placeId = route.slice(PLACE_ROUTE_PREFIX.length);
    if (registration) registrations.set(deviceId, omitPlaces(registration, [placeId]));
    return createJsonResponse({});
  }

  function routeRequest(request: RecordedRequest): Response {
    if (!request.deviceId) return createJsonResponse({ message: 'Unauthorized' }, 401);
    if (request.route === 'PUT /registration') return putRegistration(request);
    if (request.route === 'DELETE /registration') return deleteRegistration(request);
    if (request.route.startsWith(PLACE_ROUTE_PREFIX)) return deletePlace(request);
    return createJsonResponse({ message: 'Not found' }, 404);
  }

  async function fetch(url: string, init: RequestInit = {}): Promise<Response> {
    const request = {
      route: `${init.method} ${new URL(url).pathname}`,
      deviceId: new Headers(init.headers).get('Authorization')?.replace('Bearer ', '') ?? '',
      body: String(init.body ?? ''),
    };
    requests.push(request);
    const { serverFault } = environment.getState();
    if (serverFault === 'refused') return createJsonResponse({ message: 'Invalid request' }, 400);
    await waitForResponse(serverFault, init.signal);
    return createFaultResponse(serverFault) ?? routeRequest(request);
  }

  return { fetch, registrations, requests, lastFiredTimes };
}
