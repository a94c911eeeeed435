import { setTimeout as sleep } from 'node:timers/promises';
import type { Task } from 'graphile-worker';
import { SECOND_MS } from '../../core/time/duration';
import type { ServerContext } from '../context';
import { runWorkers } from './workers';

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

async function runTask(
  context: ServerContext,
  task: ScheduledTask,
  signal: AbortSignal,
): Promise<void> {
  const recordDuration = context.metrics.taskDuration.startTimer({ task: task.name });
  try {
    await task.run(context, signal);
    recordDuration({ outcome: 'completed' });
  } catch (err) {
    recordDuration({ outcome: 'failed' });
    context.logger.error({ err, task: task.name }, 'Task failed');
  }
}

/** Every instance enqueues `tasks` at their intervals, and any instance's worker takes the job. */
export function startScheduler(context: ServerContext, tasks: readonly ScheduledTask[]): Scheduler {
  const controller = new AbortController();
  const { signal } = controller;
  const runningTasks = new Map<ScheduledTask, Promise<void>>();

  /** A task occupies at most one worker of an instance, so a slow one cannot starve the others. */
  function createJobHandler(task: ScheduledTask): Task {
    return async (_payload, { abortSignal }) => {
      if (runningTasks.has(task)) return;
      const completion = runTask(context, task, abortSignal);
      runningTasks.set(task, completion);
      await completion;
      runningTasks.delete(task);
    };
  }

  /** Graphile Worker shuts down when it cannot record a job's result, as in a database restart. */
  async function superviseWorkers(): Promise<void> {
    const jobs = tasks.map((task) => ({ ...task, handler: createJobHandler(task) }));
    while (!signal.aborted) {
      await runWorkers(context, jobs, signal).catch((err) =>
        context.logger.error({ err }, 'Job workers failed'),
      );
      if (!signal.aborted) await sleep(RESTART_DELAY_MS);
    }
    await Promise.all(runningTasks.values());
  }

  const supervision = superviseWorkers();
  return {
    stop() {
      controller.abort();
      return supervision;
    },
  };
}
