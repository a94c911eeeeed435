import type { FastifyInstance } from 'fastify';
import type { ServerContext } from './context';
import { closeDatabase } from './database/connection';
import { startScheduler } from './jobs/scheduler';
import { SCHEDULED_TASKS } from './jobs/tasks';
import { describeError } from './logger';

/** The listeners stay, because npm forwards a signal that the process group has already received. */
function waitForTerminationSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

/** Serves `api` and runs the jobs until SIGINT or SIGTERM, then finishes the work in progress. */
export async function serveUntilTerminated(
  context: ServerContext,
  api: FastifyInstance,
): Promise<void> {
  const termination = waitForTerminationSignal();
  await api.listen({ host: context.config.HOST, port: context.config.PORT });
  const scheduler = startScheduler(context, SCHEDULED_TASKS);

  await termination;
  context.logger.info('Shutting down');
  await Promise.all([api.close(), scheduler.stop()]);
  await closeDatabase(context.database);
}

export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}
