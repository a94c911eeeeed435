import { makeWorkerUtils } from 'graphile-worker';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import {
  deleteInactiveDevices,
  deleteOldEvents,
  deleteUnusedLocations,
} from '../database/retention';

/** A job that was running when its process was killed stays in the queue as failed. */
async function deleteAbandonedJobs(database: Database): Promise<void> {
  const workerUtils = await makeWorkerUtils({ pgPool: database.$client });
  try {
    await workerUtils.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] });
  } finally {
    await workerUtils.release();
  }
}

export async function pruneData({ database, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  await deleteInactiveDevices(database, now);
  await deleteOldEvents(database, now);
  await deleteUnusedLocations(database, now);
  await deleteAbandonedJobs(database);
}
