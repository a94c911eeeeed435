import { and, eq, gt, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import type { RainProfile } from '../../core/alerts/firingPush';
import type { FiringRule, FiringState, FiringTransition } from '../../core/alerts/firingState';
import { SECOND_MS, toIsoString, type Timestamp } from '../../core/time/duration';
import type { QueryRunner } from './connection';
import { lockDevices } from './devices';
import { getPushDueAtAfterChange } from './pushQueue';
import { alertEvents, rules } from './schema';
import { equalsAny } from './sqlExpressions';

/** An unpaused rule with its unresolved event. */
export interface WatchedRule extends FiringRule {
  key: number;
  deviceKey: number;
  event: (FiringState & { id: string }) | null;
}

export interface FiringChange extends FiringTransition {
  rule: WatchedRule;
  rainProfile: RainProfile | null;
}

const watchedRuleColumns = {
  key: rules.key,
  deviceKey: rules.deviceKey,
  type: rules.type,
  threshold: rules.threshold,
  leadMinutes: rules.leadMinutes,
  delivery: rules.delivery,
  event: {
    id: alertEvents.id,
    triggeredFor: alertEvents.triggeredFor,
    endsAt: alertEvents.endsAt,
    value: alertEvents.value,
    isEstimated: alertEvents.isEstimated,
    isInWindow: alertEvents.isInWindow,
    isDataMissing: alertEvents.isDataMissing,
  },
};

const isUnresolvedEventOfRule = and(
  eq(alertEvents.ruleKey, rules.key),
  sql`${alertEvents.state} <> 'resolved'`,
);

export function selectForecastRules(
  transaction: QueryRunner,
  locationKeys: readonly string[],
): Promise<(WatchedRule & { locationKey: string | null })[]> {
  return transaction
    .select({ ...watchedRuleColumns, locationKey: rules.locationKey })
    .from(rules)
    .leftJoin(alertEvents, isUnresolvedEventOfRule)
    .where(equalsAny(rules.locationKey, locationKeys));
}

export async function hasRainRules(database: QueryRunner): Promise<boolean> {
  const rainRules = await database
    .select({ key: rules.key })
    .from(rules)
    .where(isNotNull(rules.radarCellIndex))
    .limit(1);
  return rainRules.length > 0;
}

/**
 * One page, in key order, of the rain rules whose state can change: those with an event, and
 * those whose cell has its bit set in `rainMask`.
 */
export function selectRainRules(
  database: QueryRunner,
  { rainMask, afterKey, limit }: { rainMask: Buffer; afterKey: number; limit: number },
): Promise<(WatchedRule & { cellIndex: number })[]> {
  // The planner does not infer the bound on the events' side, and would scan them from the start.
  const isEventInPage = and(isUnresolvedEventOfRule, gt(alertEvents.ruleKey, afterKey));
  const isCellRainy = sql`get_bit(${rainMask}::bytea, ${rules.radarCellIndex}) > 0`;
  const canChange = or(isNotNull(alertEvents.id), isCellRainy);
  return database
    .select({ ...watchedRuleColumns, cellIndex: sql<number>`${rules.radarCellIndex}` })
    .from(rules)
    .leftJoin(alertEvents, isEventInPage)
    .where(and(isNotNull(rules.radarCellIndex), gt(rules.key, afterKey), canChange))
    .orderBy(rules.key)
    .limit(limit);
}

/** `changes` as a table named "change", so that one statement writes all of them. */
function toChangeTable(changes: readonly FiringChange[]): SQL {
  const records = changes.map(({ rule, state, rainProfile }) => ({
    eventId: rule.event?.id,
    ruleKey: rule.key,
    type: rule.type,
    threshold: rule.threshold,
    rainProfile,
    ...state,
  }));
  return sql`json_to_recordset(${JSON.stringify(records)}) as change(
    "triggeredFor" float8, "endsAt" float8, value float8, "isEstimated" boolean,
    "isInWindow" boolean, "isDataMissing" boolean, "rainProfile" json,
    "eventId" uuid, "ruleKey" bigint, type alert_type, threshold float8)`;
}

const stateColumns = sql`triggered_for, ends_at, value, is_estimated, is_in_window, is_data_missing`;
const stateValues = sql`to_timestamp("triggeredFor" / ${SECOND_MS}),
  to_timestamp("endsAt" / ${SECOND_MS}), change.value, "isEstimated", "isInWindow",
  "isDataMissing"`;
/** Excludes a rule that was deleted, paused or reset after the evaluation read it. */
const joinUnchangedRule = sql`join rules on rules.key = "ruleKey" and not rules.paused
  and rules.type = change.type and rules.threshold = change.threshold`;

async function resolveEvents(
  transaction: QueryRunner,
  eventIds: readonly string[],
  now: Timestamp,
): Promise<void> {
  if (eventIds.length === 0) return;
  await transaction
    .update(alertEvents)
    .set({ state: 'resolved', pushDueAt: getPushDueAtAfterChange(now) })
    .where(equalsAny(alertEvents.id, eventIds));
}

async function updateEvents(
  transaction: QueryRunner,
  changes: readonly FiringChange[],
  now: Timestamp,
): Promise<void> {
  if (changes.length === 0) return;
  await transaction.execute(sql`
    update alert_events
    set (${stateColumns}) = (${stateValues}),
      rain_profile = coalesce("rainProfile", rain_profile),
      push_due_at = ${getPushDueAtAfterChange(now)}
    from ${toChangeTable(changes)} ${joinUnchangedRule}
    where alert_events.id = "eventId"`);
}

/** The unique index on unresolved events makes a second firing for the same event a no-op. */
async function insertEvents(
  transaction: QueryRunner,
  changes: readonly FiringChange[],
  now: Timestamp,
): Promise<void> {
  if (changes.length === 0) return;
  await transaction.execute(sql`
    insert into alert_events (${stateColumns}, rain_profile, rule_key, push_due_at)
    select ${stateValues}, "rainProfile", "ruleKey", ${toIsoString(now)}
    from ${toChangeTable(changes)} ${joinUnchangedRule}
    on conflict (rule_key) where state <> 'resolved' do nothing`);
}

/** Writes the new firing states and queues their pushes, atomically with `transaction`. */
export async function saveFiringChanges(
  transaction: QueryRunner,
  changes: readonly FiringChange[],
  now: Timestamp,
): Promise<void> {
  if (changes.length === 0) return;
  const deviceKeys = changes.map(({ rule }) => rule.deviceKey);
  const resolvedEventIds = changes.flatMap(({ rule, state, hasFired }) =>
    rule.event && (hasFired || !state) ? rule.event.id : [],
  );
  const updates = changes.filter(({ state, hasFired }) => state && !hasFired);
  const firings = changes.filter(({ hasFired }) => hasFired);

  await lockDevices(transaction, deviceKeys);
  await resolveEvents(transaction, resolvedEventIds, now);
  await updateEvents(transaction, updates, now);
  await insertEvents(transaction, firings, now);
}
