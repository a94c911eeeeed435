import { z } from 'zod';
import { createHttpClient, type HttpClientOptions } from '../http/httpClient';
import { RequestError } from '../http/requestError';
import {
  registrationResponseSchema,
  type Registration,
  type RegistrationResponse,
} from './registration';

export interface RegistrationClient {
  putRegistration(deviceId: string, registration: Registration): Promise<RegistrationResponse>;
  deleteRegistration(deviceId: string): Promise<void>;
  deletePlace(deviceId: string, placeId: string): Promise<void>;
}

/** A 4xx response, which repeating the request will not change. A 429 is not a refusal. */
export function isRefusal(error: unknown): boolean {
  if (!(error instanceof RequestError) || error.kind !== 'service') return false;
  return error.status !== null && error.status >= 400 && error.status < 500;
}

function getAuthorizationHeader(deviceId: string): Record<string, string> {
  return { Authorization: `Bearer ${deviceId}` };
}

export function createRegistrationClient(options: HttpClientOptions): RegistrationClient {
  const { sendRequest } = createHttpClient('Alert server', options);

  async function putRegistration(
    deviceId: string,
    registration: Registration,
  ): Promise<RegistrationResponse> {
    const response = await sendRequest({
      method: 'PUT',
      path: '/registration',
      headers: { ...getAuthorizationHeader(deviceId), 'Content-Type': 'application/json' },
      body: JSON.stringify(registration),
    });
    return response.parseJson(registrationResponseSchema);
  }

  async function deleteResource(deviceId: string, path: string): Promise<void> {
    const response = await sendRequest({
      method: 'DELETE',
      path,
      headers: getAuthorizationHeader(deviceId),
    });
    // A 200 with a proxy's HTML page does not confirm the deletion.
    response.parseJson(z.object({}));
  }

  return {
    putRegistration,
    deleteRegistration: (deviceId) => deleteResource(deviceId, '/registration'),
    deletePlace: (deviceId, placeId) => deleteResource(deviceId, `/places/${placeId}`),
  };
}
