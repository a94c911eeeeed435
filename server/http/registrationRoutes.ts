import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import {
  registrationSchema,
  type Registration,
  type RegistrationResponse,
} from '../../core/registration/registration';
import { toIsoString } from '../../core/time/duration';
import type { ServerContext } from '../context';
import { deleteDevice, deletePlace } from '../database/devices';
import { replaceRegistration } from '../database/registrations';
import { authenticateDevice } from './authentication';

/** UUIDs are case-insensitive, and the database compares them as text. */
function lowerCaseIds(registration: Registration): Registration {
  const { places, rules, activityTokens } = registration;
  return {
    ...registration,
    places: places.map((place) => ({ ...place, id: place.id.toLowerCase() })),
    rules: rules.map((rule) => ({
      ...rule,
      id: rule.id.toLowerCase(),
      placeId: rule.placeId.toLowerCase(),
    })),
    activityTokens: activityTokens?.map(({ eventId, token }) => ({
      eventId: eventId.toLowerCase(),
      token,
    })),
  };
}

// The second validation rejects ids that differed only in case.
const bodySchema = registrationSchema.transform(lowerCaseIds).pipe(registrationSchema);
const placeParamsSchema = z.object({ id: z.uuid().toLowerCase() });

export function addRegistrationRoutes(
  api: FastifyInstance,
  { database, clock }: ServerContext,
): void {
  const routes = api.decorateRequest('deviceIdHash', '').withTypeProvider<ZodTypeProvider>();

  routes.put(
    '/registration',
    { preParsing: authenticateDevice, schema: { body: bodySchema } },
    async ({ deviceIdHash, body }): Promise<RegistrationResponse> => {
      const rules = await replaceRegistration(database, deviceIdHash, body, clock.now());
      return {
        rules: rules.map(({ id, lastFiredAt }) => ({
          id,
          lastFiredAt: lastFiredAt === null ? null : toIsoString(lastFiredAt),
        })),
      };
    },
  );

  routes.delete('/registration', { preParsing: authenticateDevice }, async ({ deviceIdHash }) => {
    await deleteDevice(database, deviceIdHash);
    return {};
  });

  routes.delete(
    '/places/:id',
    { preParsing: authenticateDevice, schema: { params: placeParamsSchema } },
    async ({ deviceIdHash, params }) => {
      await deletePlace(database, deviceIdHash, params.id, clock.now());
      return {};
    },
  );
}
