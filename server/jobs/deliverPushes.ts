import type { Timestamp } from '../../core/time/duration';
import type { ServerContext } from '../context';
import { runTransaction, type QueryRunner } from '../database/connection';
import { lockDevices, removeDeviceToken } from '../database/devices';
import {
  lockDueEvents,
  markEventsSent,
  removeActivityToken,
  requeueIfPushTokenChanged,
  saveDeliveryProgress,
} from '../database/pushQueue';
import { describeError } from '../logger';
import {
  getIdleProgress,
  getInFlightProgress,
  getResultProgress,
  isTokenUnusable,
  planPushAttempt,
  type PushAttempt,
  type PushResult,
} from './pushAttempt';
import { retryOperation } from './retry';

const EVENTS_PER_BATCH = 500;

/** Leases the due events that need a push and dequeues the others. Null when none is due. */
async function claimAttempts(
  transaction: QueryRunner,
  now: Timestamp,
): Promise<PushAttempt[] | null> {
  const events = await lockDueEvents(transaction, now, EVENTS_PER_BATCH);
  if (events.length === 0) return null;
  const attempts = events.map((event) => planPushAttempt(event, now));
  const progress = events.map((event, index) =>
    attempts[index] ? getInFlightProgress(event, now) : getIdleProgress(event, now),
  );
  await saveDeliveryProgress(transaction, progress);
  return attempts.filter((attempt) => attempt !== null);
}

async function sendPushes(
  { pushSender, metrics, logger }: ServerContext,
  attempts: readonly PushAttempt[],
): Promise<PushResult[]> {
  const errorMessages = new Set<string>();

  async function sendPush(attempt: PushAttempt): Promise<PushResult> {
    const outcome = await pushSender.send(attempt.token, attempt.push).catch((error) => {
      errorMessages.add(describeError(error));
      return 'failed' as const;
    });
    metrics.pushes.inc({ action: attempt.push.action, outcome });
    return { ...attempt, outcome };
  }

  const results = await Promise.all(attempts.map(sendPush));
  for (const err of errorMessages) logger.warn({ err }, 'Push failed and will be retried');
  return results;
}

async function saveResults(
  transaction: QueryRunner,
  results: readonly PushResult[],
  now: Timestamp,
): Promise<void> {
  const deviceKeys = results.map(({ event }) => event.device.key);
  const progress = results.map((result) => getResultProgress(result, now));
  const announcedEvents = results
    .filter(({ outcome, event }) => outcome === 'sent' && event.state === 'pending')
    .map(({ event }) => event);

  await lockDevices(transaction, deviceKeys);
  await saveDeliveryProgress(transaction, progress);
  await markEventsSent(transaction, announcedEvents, now);
  for (const { event, tokenField, token } of results.filter(isTokenUnusable)) {
    if (tokenField === 'activityToken') await removeActivityToken(transaction, event.id, token);
    else await removeDeviceToken(transaction, event.device.key, tokenField, token);
  }
  for (const { event } of results.filter(({ outcome }) => outcome === 'rejected')) {
    await requeueIfPushTokenChanged(transaction, event, now);
  }
}

/** Sends the due pushes in batches. No transaction is open while a batch is in flight. */
export async function deliverPushes(context: ServerContext, signal?: AbortSignal): Promise<void> {
  const { database, clock } = context;
  while (!signal?.aborted) {
    const attempts = await runTransaction(database, (transaction) =>
      claimAttempts(transaction, clock.now()),
    );
    if (attempts === null) return;
    const results = await sendPushes(context, attempts);
    // A result that is lost in a database restart would make its push go out twice.
    await retryOperation(() =>
      runTransaction(database, (transaction) => saveResults(transaction, results, clock.now())),
    );
  }
}
