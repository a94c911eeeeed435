import { and, eq, ne, notInArray, sql } from 'drizzle-orm';
import { resetsFiringState } from '../../core/alerts/firingState';
import type { Registration } from '../../core/registration/registration';
import type { Timestamp } from '../../core/time/duration';
import { runTransaction, type Database, type QueryRunner } from './connection';
import { requestLocationEvaluations } from './forecastLocations';
import { getPushDueAtAfterChange, mayNeedPush } from './pushQueue';
import { createRegistrationRows, type PlaceRow, type RuleRow } from './registrationRows';
import { alertEvents, devices, places, rules } from './schema';
import { equalsAny } from './sqlExpressions';

type StoredRule = typeof rules.$inferSelect;

/** Also locks the device. Returns its key. */
async function upsertDevice(
  transaction: QueryRunner,
  idHash: string,
  { pushToken, pushToStartToken }: Registration,
  now: Timestamp,
): Promise<number> {
  const values = { pushToken, pushToStartToken: pushToStartToken ?? null, lastContactAt: now };
  const [device] = await transaction
    .insert(devices)
    .values({ idHash, ...values })
    .onConflictDoUpdate({ target: devices.idHash, set: values })
    .returning({ key: devices.key });
  if (!device) throw new Error('device upsert returned 0 rows, expected 1');
  return device.key;
}

async function upsertPlaces(
  transaction: QueryRunner,
  deviceKey: number,
  placeRows: readonly PlaceRow[],
): Promise<void> {
  if (placeRows.length === 0) return;
  await transaction
    .insert(places)
    .values(placeRows.map((row) => ({ deviceKey, ...row })))
    .onConflictDoUpdate({
      target: [places.deviceKey, places.id],
      set: { lat: sql`excluded.lat`, lon: sql`excluded.lon` },
    });
}

async function upsertRules(
  transaction: QueryRunner,
  deviceKey: number,
  ruleRows: readonly RuleRow[],
): Promise<StoredRule[]> {
  if (ruleRows.length === 0) return [];
  return transaction
    .insert(rules)
    .values(ruleRows.map((row) => ({ deviceKey, ...row })))
    .onConflictDoUpdate({
      target: [rules.deviceKey, rules.id],
      set: {
        placeId: sql`excluded.place_id`,
        type: sql`excluded.type`,
        threshold: sql`excluded.threshold`,
        leadMinutes: sql`excluded.lead_minutes`,
        delivery: sql`excluded.delivery`,
        paused: sql`excluded.paused`,
        locationKey: sql`excluded.location_key`,
        radarCellIndex: sql`excluded.radar_cell_index`,
      },
    })
    .returning();
}

async function deleteRowsExcept(
  transaction: QueryRunner,
  table: typeof places | typeof rules,
  deviceKey: number,
  keptRows: readonly { id: string }[],
): Promise<void> {
  const keptIds = keptRows.map((row) => row.id);
  await transaction
    .delete(table)
    .where(and(eq(table.deviceKey, deviceKey), notInArray(table.id, keptIds)));
}

async function resetEditedRules(
  transaction: QueryRunner,
  previousRules: readonly StoredRule[],
  nextRules: readonly StoredRule[],
): Promise<void> {
  const resetRuleKeys = previousRules
    .filter((previous) =>
      nextRules.some((next) => next.key === previous.key && resetsFiringState(previous, next)),
    )
    .map((rule) => rule.key);
  if (resetRuleKeys.length === 0) return;
  await transaction
    .update(alertEvents)
    .set({ state: 'resolved' })
    .where(and(equalsAny(alertEvents.ruleKey, resetRuleKeys), ne(alertEvents.state, 'resolved')));
}

/** A new token can make a push possible; a pause or a reset ends a countdown. */
async function requeueEvents(
  transaction: QueryRunner,
  deviceKey: number,
  { activityTokens = [] }: Registration,
  now: Timestamp,
): Promise<void> {
  const tokensByEventId = Object.fromEntries(
    activityTokens.map(({ eventId, token }) => [eventId.toLowerCase(), token]),
  );
  await transaction
    .update(alertEvents)
    .set({
      activityToken: sql`${JSON.stringify(tokensByEventId)}::json ->> ${alertEvents.id}::text`,
      // After a pause, an undelivered event waits for an evaluation to confirm it.
      isInWindow: sql`${alertEvents.isInWindow} and not ${rules.paused}`,
      pushDueAt: getPushDueAtAfterChange(now),
    })
    .from(rules)
    .where(and(eq(rules.key, alertEvents.ruleKey), eq(rules.deviceKey, deviceKey), mayNeedPush));
}

/** Replaces the device's tokens, places and rules, and keeps the firing state of its rules. */
export function replaceRegistration(
  database: Database,
  deviceIdHash: string,
  registration: Registration,
  now: Timestamp,
): Promise<StoredRule[]> {
  const { placeRows, ruleRows, locationRows } = createRegistrationRows(registration);
  return runTransaction(database, async (transaction) => {
    await requestLocationEvaluations(transaction, locationRows);
    const deviceKey = await upsertDevice(transaction, deviceIdHash, registration, now);
    const previousRules = await transaction
      .select()
      .from(rules)
      .where(eq(rules.deviceKey, deviceKey));

    await upsertPlaces(transaction, deviceKey, placeRows);
    const nextRules = await upsertRules(transaction, deviceKey, ruleRows);
    await deleteRowsExcept(transaction, rules, deviceKey, ruleRows);
    await deleteRowsExcept(transaction, places, deviceKey, placeRows);

    await resetEditedRules(transaction, previousRules, nextRules);
    await requeueEvents(transaction, deviceKey, registration, now);
    return nextRules;
  });
}
