import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { coordinatesSchema } from '../../core/places/coordinates';
import { createApi } from '../../server/http/api';
import { evaluateAndDeliver } from '../../server/jobs/tasks';
import { SERVICE_FAULTS, WEATHER_PRESETS, type Scenario } from '../scenario';
import type { Simulation } from './simulation';

const faultSchema = z.enum(SERVICE_FAULTS);
const scenarioSchema: z.ZodType<Scenario> = z.object({
  weather: z.enum(WEATHER_PRESETS),
  startedAt: z.number(),
  center: coordinatesSchema,
  radarDelayMinutes: z.number(),
  forecastFault: faultSchema,
  radarFault: faultSchema,
  gustFault: faultSchema,
  searchFault: faultSchema,
});

/** The browser preview runs on another origin. Phones need no CORS, so production has none. */
function allowCrossOriginRequests(api: FastifyInstance): void {
  api.addHook('onSend', async (_request, reply) => {
    reply.headers({
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Allow-Methods': '*',
      // The wildcard does not cover Authorization.
      'Access-Control-Allow-Headers': 'Authorization, *',
    });
  });
  api.options('*', async (_request, reply) => reply.code(204).send());
}

/** The production API, plus the routes through which the dev entry controls `simulation`. */
export async function createDevApi(simulation: Simulation): Promise<FastifyInstance> {
  const api = await createApi(simulation.context);
  const routes = api.withTypeProvider<ZodTypeProvider>();
  allowCrossOriginRequests(api);

  routes.put(
    '/dev/scenario',
    { schema: { body: z.object({ scenario: scenarioSchema, now: z.number() }) } },
    async ({ body }) => {
      await simulation.setScenario(body.scenario, body.now);
      return {};
    },
  );

  routes.post('/dev/evaluations', async () => {
    await evaluateAndDeliver(simulation.context);
    return {};
  });

  routes.get(
    '/dev/pushes',
    { schema: { querystring: z.object({ token: z.string() }) } },
    async ({ query }) => ({ pushes: simulation.pushSender.drainPushes(query.token) }),
  );

  return api;
}
