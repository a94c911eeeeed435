import { z } from 'zod';
import { DAY_MS, type Timestamp } from '../time/duration';
import { alertPushSchema, type AlertPush } from './alertPush';

/** An "end" expires before the "start" that it overtook, so a record outlives its push. */
const RECORD_RETENTION_MS = DAY_MS;

export const pushRecordSchema = alertPushSchema.pick({
  eventId: true,
  action: true,
  sentAt: true,
  expiresAt: true,
});

/** The last push of an event that the phone has presented. */
export type PushRecord = z.infer<typeof pushRecordSchema>;

/** False for a push that has expired, repeats a notification, or was overtaken by a later one. */
export function isPushCurrent(
  push: AlertPush,
  records: readonly PushRecord[],
  now: Timestamp,
): boolean {
  // A late "end" still removes a countdown.
  if (push.action !== 'end' && Date.parse(push.expiresAt) <= now) return false;
  const previous = records.find(({ eventId }) => eventId === push.eventId);
  if (!previous) return true;
  // The server's retry of a notification has a new `sentAt`.
  if (previous.action === 'notify' && push.action === 'notify') return false;
  return Date.parse(push.sentAt) > Date.parse(previous.sentAt);
}

/** An "update" that overtook its "start" has to start the countdown. */
export function resolvePushAction(
  { action, eventId }: AlertPush,
  records: readonly PushRecord[],
): AlertPush['action'] {
  const isFirstOfEvent = !records.some((record) => record.eventId === eventId);
  return action === 'update' && isFirstOfEvent ? 'start' : action;
}

export function recordPush(
  { eventId, action, sentAt, expiresAt }: AlertPush,
  records: readonly PushRecord[],
  now: Timestamp,
): PushRecord[] {
  const keptRecords = records.filter(
    (record) =>
      record.eventId !== eventId && now < Date.parse(record.expiresAt) + RECORD_RETENTION_MS,
  );
  return [...keptRecords, { eventId, action, sentAt, expiresAt }];
}
