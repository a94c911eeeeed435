import { and, eq, ne, sql } from 'drizzle-orm';
import { resetsFiringState } from '../../core/alerts/firingState';
import type { Registration } from '../../core/registration/registration';
import { toIsoString, type Timestamp } from '../../core/time/duration';
import { runTransaction, type Database, type QueryRunner } from './connection';
import { requestLocationEvaluations } from './forecastLocations';
import { getPushDueAtAfterChange, mayNeedPush } from './pushQueue';
import {
  createRegistrationRows,
  type PlaceRow,
  type RegistrationRows,
  type RuleRow,
} from './registrationRows';
import { diffRows } from './rowDiff';
import { alertEvents, places, rules } from './schema';
import { equalsAny } from './sqlExpressions';

type StoredRule = typeof rules.$inferSelect;

// The upserts are plain SQL, because the query builder costs more time than their execution.

/** Also locks the device. Returns its key. */
async function upsertDevice(
  transaction: QueryRunner,
  idHash: string,
  { pushToken, pushToStartToken }: Registration,
  now: Timestamp,
): Promise<number> {
  const { rows } = await transaction.execute<{ key: string }>(sql`
    insert into devices (id_hash, push_token, push_to_start_token, last_contact_at)
    values (${idHash}, ${pushToken}, ${pushToStartToken ?? null}, ${toIsoString(now)})
    on conflict (id_hash) do update
    set push_token = excluded.push_token, push_to_start_token = excluded.push_to_start_token,
      last_contact_at = excluded.last_contact_at
    returning key`);
  const [device] = rows;
  if (!device) throw new Error('device upsert returned 0 rows, expected 1');
  return Number(device.key);
}

async function upsertPlaces(
  transaction: QueryRunner,
  deviceKey: number,
  placeRows: readonly PlaceRow[],
): Promise<void> {
  if (placeRows.length === 0) return;
  await transaction.execute(sql`
    insert into places (device_key, id, lat, lon)
    select ${deviceKey}, place.*
    from json_to_recordset(${JSON.stringify(placeRows)}) as place(id text, lat float8, lon float8)
    on conflict (device_key, id) do update set lat = excluded.lat, lon = excluded.lon`);
}

async function upsertRules(
  transaction: QueryRunner,
  deviceKey: number,
  ruleRows: readonly RuleRow[],
): Promise<void> {
  if (ruleRows.length === 0) return;
  await transaction.execute(sql`
    insert into rules (device_key, id, place_id, type, threshold, lead_minutes,
      delivery, paused, location_key, radar_cell_index)
    select ${deviceKey}, rule.*
    from json_to_recordset(${JSON.stringify(ruleRows)}) as rule(
      id text, "placeId" text, type alert_type, threshold float8, "leadMinutes" integer,
      delivery delivery, paused boolean, "locationKey" text, "radarCellIndex" integer)
    on conflict (device_key, id) do update
    set place_id = excluded.place_id, type = excluded.type, threshold = excluded.threshold,
      lead_minutes = excluded.lead_minutes, delivery = excluded.delivery, paused = excluded.paused,
      location_key = excluded.location_key, radar_cell_index = excluded.radar_cell_index`);
}

async function deleteRows(
  transaction: QueryRunner,
  table: typeof places | typeof rules,
  deviceKey: number,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await transaction
    .delete(table)
    .where(and(eq(table.deviceKey, deviceKey), equalsAny(table.id, ids)));
}

async function resetEditedRules(
  transaction: QueryRunner,
  storedRules: readonly StoredRule[],
  changedRules: readonly RuleRow[],
): Promise<void> {
  const resetRuleKeys = storedRules
    .filter((stored) =>
      changedRules.some((next) => next.id === stored.id && resetsFiringState(stored, next)),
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
    activityTokens.map(({ eventId, token }) => [eventId, token]),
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

/** Writes only the differences, because the app sends everything after each edit. */
async function replacePlacesAndRules(
  transaction: QueryRunner,
  deviceKey: number,
  storedRules: readonly StoredRule[],
  { placeRows, ruleRows }: RegistrationRows,
): Promise<void> {
  const storedPlaces = await transaction
    .select()
    .from(places)
    .where(eq(places.deviceKey, deviceKey));
  const placeDiff = diffRows(storedPlaces, placeRows);
  const ruleDiff = diffRows(storedRules, ruleRows);

  await upsertPlaces(transaction, deviceKey, placeDiff.changedRows);
  await upsertRules(transaction, deviceKey, ruleDiff.changedRows);
  await deleteRows(transaction, rules, deviceKey, ruleDiff.removedIds);
  await deleteRows(transaction, places, deviceKey, placeDiff.removedIds);
  await resetEditedRules(transaction, storedRules, ruleDiff.changedRows);
}

/** Replaces the device's tokens, places and rules, and keeps the firing state of its rules. */
export function replaceRegistration(
  database: Database,
  deviceIdHash: string,
  registration: Registration,
  now: Timestamp,
): Promise<Pick<StoredRule, 'id' | 'lastFiredAt'>[]> {
  const rows = createRegistrationRows(registration);
  return runTransaction(database, async (transaction) => {
    await requestLocationEvaluations(transaction, rows.locationRows);
    const deviceKey = await upsertDevice(transaction, deviceIdHash, registration, now);
    const storedRules = await transaction
      .select()
      .from(rules)
      .where(eq(rules.deviceKey, deviceKey));
    await replacePlacesAndRules(transaction, deviceKey, storedRules, rows);
    if (storedRules.length > 0) await requeueEvents(transaction, deviceKey, registration, now);

    const lastFiredAtById = new Map(storedRules.map((rule) => [rule.id, rule.lastFiredAt]));
    return registration.rules.map(({ id }) => ({
      id,
      lastFiredAt: lastFiredAtById.get(id) ?? null,
    }));
  });
}
