import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import {
  registrationSchema,
  type RegistrationResponse,
} from '../../core/registration/registration';
import { toIsoString } from '../../core/time/duration';
import type { ServerContext } from '../context';
import { deleteDevice, deletePlace } from '../database/devices';
import { replaceRegistration } from '../database/registrations';
import { authenticateDevice } from './authentication';

export function addRegistrationRoutes(
  api: FastifyInstance,
  { database, clock }: ServerContext,
): void {
  const routes = api.decorateRequest('deviceIdHash', '').withTypeProvider<ZodTypeProvider>();

  routes.put(
    '/registration',
    { preParsing: authenticateDevice, schema: { body: registrationSchema } },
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
    { preParsing: authenticateDevice, schema: { params: z.object({ id: z.uuid() }) } },
    async ({ deviceIdHash, params }) => {
      await deletePlace(database, deviceIdHash, params.id, clock.now());
      return {};
    },
  );
}
