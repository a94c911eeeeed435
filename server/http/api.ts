import rateLimit from '@fastify/rate-limit';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { MINUTE_MS, SECOND_MS } from '../../core/time/duration';
import type { ServerContext } from '../context';
import { sendErrorResponse } from './errorResponse';
import { addMonitoringRoutes } from './monitoringRoutes';
import { addRegistrationRoutes } from './registrationRoutes';

const MAX_BODY_BYTES = 128 * 1024;
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

export async function createApi(context: ServerContext): Promise<FastifyInstance> {
  const { config, metrics } = context;
  const loggerInstance: FastifyBaseLogger = context.logger;
  const api = fastify({
    loggerInstance,
    // Fastify's request log contains the client's address and the ids in the URL.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.TRUSTED_PROXIES,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  // Many clients send a JSON content type with every request; Fastify would reject the empty body.
  api.addHttpMethod('DELETE', { hasBody: false, overrideExisting: true });
  api.setValidatorCompiler(validatorCompiler);
  api.setErrorHandler(sendErrorResponse);
  api.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: statusCode };
    metrics.requestDuration.observe(labels, elapsedTime / SECOND_MS);
  });
  await api.register(rateLimit, { max: config.CLIENT_REQUESTS_PER_MINUTE, timeWindow: MINUTE_MS });

  addRegistrationRoutes(api, context);
  addMonitoringRoutes(api, context);
  return api;
}
