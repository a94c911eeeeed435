import { addAbortListener, EventEmitter, once } from 'node:events';
import { Logger as WorkerLogger, run, type Runner, type Task } from 'graphile-worker';
import type { ServerContext } from '../context';

export interface PeriodicJob {
  name: string;
  intervalMs: number;
  handler: Task;
}

function startRunner(
  { database, logger }: ServerContext,
  jobs: readonly PeriodicJob[],
  events: EventEmitter,
): Promise<Runner> {
  return run({
    pgPool: database.$client,
    taskList: Object.fromEntries(jobs.map(({ name, handler }) => [name, handler])),
    concurrency: jobs.length,
    parsedCronItems: [],
    events,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    // Without batching, a lost connection while a job completes is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0 } },
    logger: new WorkerLogger(() => (level, message) => {
      if (level === 'error') logger.warn(message);
    }),
  });
}

/** The queue's own cron has a resolution of one minute. The job key merges waiting jobs. */
function enqueuePeriodically(
  { logger }: ServerContext,
  runner: Runner,
  { name, intervalMs }: PeriodicJob,
): ReturnType<typeof setInterval> {
  function enqueueJob(): void {
    runner
      .addJob(name, {}, { jobKey: name, jobKeyMode: 'preserve_run_at', maxAttempts: 1 })
      .catch((err) => logger.warn({ err, task: name }, 'Enqueueing a job failed'));
  }
  enqueueJob();
  return setInterval(enqueueJob, intervalMs);
}

/** Enqueues and handles `jobs` until `signal` aborts or the workers lose the database. */
export async function runWorkers(
  context: ServerContext,
  jobs: readonly PeriodicJob[],
  signal: AbortSignal,
): Promise<void> {
  const events = new EventEmitter();
  const runner = await startRunner(context, jobs, events);
  const timers = jobs.map((job) => enqueuePeriodically(context, runner, job));
  // `stop` rejects only when the runner is already stopping.
  const stopRunner = (): Promise<void> => runner.stop().catch(() => undefined);
  // A runner caches a failure of its first query, and would never get a job again.
  events.once('worker:getJob:error', stopRunner);
  const abortListener = addAbortListener(signal, stopRunner);
  try {
    // After a fatal error the runner shuts itself down, but its promise may never settle.
    await Promise.race([runner.promise, once(events, 'pool:fatalError')]);
  } finally {
    timers.forEach(clearInterval);
    abortListener[Symbol.dispose]();
  }
}
