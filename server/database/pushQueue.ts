import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import type { AlertEvent } from '../../core/alerts/firingPush';
import { SECOND_MS, toIsoString, type Timestamp } from '../../core/time/duration';
import type { QueryRunner } from './connection';
import { alertEvents, devices, rules } from './schema';
import { equalsAny } from './sqlExpressions';

export interface QueuedEvent extends AlertEvent {
  ruleKey: number;
  activityToken: string | null;
  attemptCount: number;
  device: { key: number; pushToken: string | null; pushToStartToken: string | null };
}

export interface DeliveryProgress {
  eventId: string;
  countdownTo: Timestamp | null;
  pushDueAt: Timestamp | null;
  attemptCount: number;
}

export const mayNeedPush = sql`(${alertEvents.state} = 'pending'
  or ${alertEvents.countdownTo} is not null)`;

/** A change queues its event, but neither repeats a push in flight nor shortens a backoff. */
export function getPushDueAtAfterChange(now: Timestamp): SQL {
  return sql`case when ${mayNeedPush} and ${alertEvents.attemptCount} = 0
    then least(${alertEvents.pushDueAt}, ${toIsoString(now)}) else ${alertEvents.pushDueAt} end`;
}

/** The events that have been due the longest, with their devices locked. Skips locked devices. */
export async function lockDueEvents(
  transaction: QueryRunner,
  now: Timestamp,
  limit: number,
): Promise<QueuedEvent[]> {
  const isDue = lte(alertEvents.pushDueAt, now);
  const candidates = await transaction
    .select({ id: alertEvents.id })
    .from(alertEvents)
    .innerJoin(rules, eq(rules.key, alertEvents.ruleKey))
    .innerJoin(devices, eq(devices.key, rules.deviceKey))
    .where(isDue)
    .orderBy(alertEvents.pushDueAt)
    .limit(limit)
    .for('no key update', { of: devices, skipLocked: true });
  const candidateIds = candidates.map(({ id }) => id);

  // Only a second statement sees what the previous holder of a device's lock committed.
  const rows = await transaction
    .select({ event: alertEvents, rule: rules, device: devices })
    .from(alertEvents)
    .innerJoin(rules, eq(rules.key, alertEvents.ruleKey))
    .innerJoin(devices, eq(devices.key, rules.deviceKey))
    .where(and(equalsAny(alertEvents.id, candidateIds), isDue));
  return rows.map(({ event, rule, device }) => ({ ...event, rule, device }));
}

export async function saveDeliveryProgress(
  transaction: QueryRunner,
  progress: readonly DeliveryProgress[],
): Promise<void> {
  await transaction.execute(sql`
    update alert_events
    set countdown_to = to_timestamp("countdownTo" / ${SECOND_MS}),
      push_due_at = to_timestamp("pushDueAt" / ${SECOND_MS}),
      attempt_count = "attemptCount"
    from json_to_recordset(${JSON.stringify(progress)})
      as progress("eventId" uuid, "countdownTo" float8, "pushDueAt" float8, "attemptCount" integer)
    where id = "eventId"`);
}

export async function markEventsSent(
  transaction: QueryRunner,
  events: readonly QueuedEvent[],
  now: Timestamp,
): Promise<void> {
  const eventIds = events.map((event) => event.id);
  const ruleKeys = events.map((event) => event.ruleKey);
  // An event that was resolved while its push was in flight stays resolved.
  const state = sql`case when ${alertEvents.state} = 'pending'
    then 'sent' else ${alertEvents.state} end`;
  await transaction
    .update(alertEvents)
    .set({ state, sentAt: now })
    .where(equalsAny(alertEvents.id, eventIds));
  await transaction.update(rules).set({ lastFiredAt: now }).where(equalsAny(rules.key, ruleKeys));
}

export async function removeActivityToken(
  transaction: QueryRunner,
  eventId: string,
  token: string,
): Promise<void> {
  await transaction
    .update(alertEvents)
    .set({ activityToken: null })
    .where(and(eq(alertEvents.id, eventId), eq(alertEvents.activityToken, token)));
}

/** A token that was registered while a push was in flight has not queued the event itself. */
export async function requeueIfPushTokenChanged(
  transaction: QueryRunner,
  { id, device }: QueuedEvent,
  now: Timestamp,
): Promise<void> {
  const hasNewToken = sql`${devices.pushToken} <> ${device.pushToken}`;
  await transaction
    .update(alertEvents)
    .set({ pushDueAt: now })
    .from(devices)
    .where(and(eq(alertEvents.id, id), eq(devices.key, device.key), hasNewToken));
}
