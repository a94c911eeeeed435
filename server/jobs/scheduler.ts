import { addAbortListener, EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger as WorkerLogger, run, type Runner, type Task } from 'graphile-worker';
import { SECOND_MS } from '../../core/time/duration';
import type { ServerContext } from '../context';

const RESTART_DELAY_MS = SECOND_MS;

/**
 * A task finds its work in the database and its job has no payload, so a job that is lost or runs
 * twice does no harm, and a failed one needs no retry before the next interval.
 */
export interface ScheduledTask {
  name: string;
  intervalMs: number;
  /** Returns when no work is left, or soon after `signal` aborts. */
  run(context: ServerContext, signal: AbortSignal): Promise<void>;
}

export interface Scheduler {
  /** Resolves when the running tasks have returned. */
  stop(): Promise<void>;
}

/** A task occupies at most one worker of an instance, so a slow one cannot starve the others. */
function createJobHandler(context: ServerContext, task: ScheduledTask): Task {
  let isRunning = false;
  return async (_payload, { abortSignal }) => {
    if (isRunning) return;
    isRunning = true;
    const recordDuration = context.metrics.taskDuration.startTimer({ task: task.name });
    try {
      await task.run(context, abortSignal);
      recordDuration({ outcome: 'completed' });
    } catch (err) {
      recordDuration({ outcome: 'failed' });
      context.logger.error({ err, task: task.name }, 'Task failed');
    } finally {
      isRunning = false;
    }
  };
}

function startRunner(
  context: ServerContext,
  tasks: readonly ScheduledTask[],
  events: EventEmitter,
): Promise<Runner> {
  return run({
    pgPool: context.database.$client,
    taskList: Object.fromEntries(tasks.map((task) => [task.name, createJobHandler(context, task)])),
    concurrency: tasks.length,
    parsedCronItems: [],
    events,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    // Without batching, a lost connection while a job completes is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0 } },
    logger: new WorkerLogger(() => (level, message) => {
      if (level === 'error') context.logger.warn(message);
    }),
  });
}

/** The queue's own cron has a resolution of one minute. The job key merges waiting jobs. */
function enqueuePeriodically(
  { logger }: ServerContext,
  runner: Runner,
  { name, intervalMs }: ScheduledTask,
): ReturnType<typeof setInterval> {
  function enqueueJob(): void {
    runner
      .addJob(name, {}, { jobKey: name, jobKeyMode: 'preserve_run_at', maxAttempts: 1 })
      .catch((err) => logger.warn({ err, task: name }, 'Enqueueing a job failed'));
  }
  enqueueJob();
  return setInterval(enqueueJob, intervalMs);
}

/** Works on the queue until `signal` aborts or the workers lose the database. */
async function runWorkers(
  context: ServerContext,
  tasks: readonly ScheduledTask[],
  signal: AbortSignal,
): Promise<void> {
  const events = new EventEmitter();
  const runner = await startRunner(context, tasks, events);
  const timers = tasks.map((task) => enqueuePeriodically(context, runner, task));
  // `stop` rejects when the runner is already stopping; `runner.promise` reports real errors.
  const stopRunner = (): Promise<void> => runner.stop().catch(() => undefined);
  events.once('worker:getJob:error', stopRunner);
  const abortListener = addAbortListener(signal, stopRunner);
  try {
    await runner.promise;
  } finally {
    timers.forEach(clearInterval);
    abortListener[Symbol.dispose]();
  }
}

/** Every instance enqueues `tasks` at their intervals, and any instance's worker takes the job. */
export function startScheduler(context: ServerContext, tasks: readonly ScheduledTask[]): Scheduler {
  const controller = new AbortController();
  const { signal } = controller;

  // Graphile Worker shuts down when it cannot record a job's result, as in a database restart.
  async function superviseWorkers(): Promise<void> {
    while (!signal.aborted) {
      await runWorkers(context, tasks, signal).catch((err) =>
        context.logger.error({ err }, 'Job workers failed'),
      );
      if (!signal.aborted) await sleep(RESTART_DELAY_MS);
    }
  }

  const supervision = superviseWorkers();
  return {
    stop() {
      controller.abort();
      return supervision;
    },
  };
}
