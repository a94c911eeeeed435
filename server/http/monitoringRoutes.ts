import type { FastifyInstance } from 'fastify';
import { Gauge } from 'prom-client';
import type { ServerContext } from '../context';
import { readDatabaseStatus, type DatabaseStatus } from '../database/status';

export function addMonitoringRoutes(
  api: FastifyInstance,
  { database, clock, logger, metrics: { registry } }: ServerContext,
): void {
  const createGauge = (name: string, help: string): Gauge =>
    new Gauge({ name, help, registers: [registry] });
  const databaseUp = createGauge('nieselo_database_up', '1 while PostgreSQL answers, else 0');
  const queueDepth = createGauge('nieselo_queue_depth', 'Events that wait for a push');
  const forecastBacklog = createGauge('nieselo_forecast_backlog', 'Forecasts due for a refresh');
  const lastEvaluationAge = createGauge(
    'nieselo_last_evaluation_age_seconds',
    'Time since the last rain evaluation',
  );

  /** Null when the database does not answer. */
  async function readStatus(): Promise<DatabaseStatus | null> {
    try {
      return await readDatabaseStatus(database, clock.now());
    } catch (err) {
      logger.error({ err }, 'Status query failed');
      return null;
    }
  }

  api.get('/health', async (_request, reply) => {
    const status = await readStatus();
    return status ? { database: 'up', ...status } : reply.code(503).send({ database: 'down' });
  });

  api.get('/metrics', async (_request, reply) => {
    const status = await readStatus();
    databaseUp.set(status ? 1 : 0);
    queueDepth.set(status?.queueDepth ?? NaN);
    forecastBacklog.set(status?.forecastBacklog ?? NaN);
    lastEvaluationAge.set(status?.lastEvaluationAgeSeconds ?? NaN);
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
