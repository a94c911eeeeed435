import { and, eq, exists, inArray, lte, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { MAX_FORECAST_AGE_MS, type Forecast } from '../../core/forecast/forecast';
import { needsGustForecast, type GustForecast } from '../../core/forecast/gusts';
import { MINUTE_MS, toIsoString, type Timestamp } from '../../core/time/duration';
import type { Database, QueryRunner } from './connection';
import type { LocationRow } from './registrationRows';
import { DUE_IMMEDIATELY, forecastLocations, rules } from './schema';
import { equalsAny } from './sqlExpressions';

/** MET Norway's limit for polling on behalf of push notifications. */
const MIN_FORECAST_INTERVAL_MS = 10 * MINUTE_MS;
const REFRESH_RETRY_DELAY_MS = 2 * MINUTE_MS;
/** Amortises the scan past locations that no rule needs, and delays a new location by seconds. */
const DUE_LOCATIONS_PER_QUERY = 20;

export type ForecastLocation = typeof forecastLocations.$inferSelect;
export type CachedResource = 'forecast' | 'gusts';

/** Null when the gusts are missing or stale. They are refreshed only for an unpaused wind rule. */
export function getRecentGusts({ gusts }: ForecastLocation, now: Timestamp): GustForecast | null {
  return gusts && now - gusts.fetchedAt <= MAX_FORECAST_AGE_MS ? gusts : null;
}

/** Creates the missing locations, and locks all of `locationRows` in key order. */
export async function requestLocationEvaluations(
  transaction: QueryRunner,
  locationRows: readonly LocationRow[],
): Promise<void> {
  if (locationRows.length === 0) return;
  const dueAt = toIsoString(DUE_IMMEDIATELY);
  await transaction.execute(sql`
    insert into forecast_locations (key, lat, lon, forecast_due_at, evaluation_due_at)
    select key, lat, lon, ${dueAt}, ${dueAt}
    from json_to_recordset(${JSON.stringify(locationRows)})
      as location(key text, lat float8, lon float8)
    order by key
    on conflict (key) do update set evaluation_due_at = excluded.evaluation_due_at`);
}

/** The locations whose `resource` has been due the longest and that a rule needs. */
export async function findDueLocationKeys(
  database: Database,
  resource: CachedResource,
  now: Timestamp,
): Promise<string[]> {
  const dueAt = forecastLocations[`${resource}DueAt`];
  const needsResource = resource === 'gusts' ? eq(rules.type, 'wind') : undefined;
  const dependentRules = database
    .select({ key: rules.key })
    .from(rules)
    .where(and(eq(rules.locationKey, forecastLocations.key), needsResource));
  const locations = await database
    .select({ key: forecastLocations.key })
    .from(forecastLocations)
    .where(and(lte(dueAt, now), exists(dependentRules)))
    .orderBy(dueAt)
    .limit(DUE_LOCATIONS_PER_QUERY);
  return locations.map((location) => location.key);
}

/**
 * Null when another instance has claimed the location first. The claim postpones the due time,
 * which also schedules the retry of a request that fails.
 */
export async function claimLocationRefresh(
  database: Database,
  locationKey: string,
  resource: CachedResource,
  now: Timestamp,
): Promise<ForecastLocation | null> {
  const dueField = `${resource}DueAt` as const;
  const [location] = await database
    .update(forecastLocations)
    .set({ [dueField]: now + REFRESH_RETRY_DELAY_MS })
    .where(and(eq(forecastLocations.key, locationKey), lte(forecastLocations[dueField], now)))
    .returning();
  return location ?? null;
}

async function saveWeather(
  database: Database,
  locationKey: string,
  values: PgUpdateSetSource<typeof forecastLocations>,
): Promise<void> {
  await database
    .update(forecastLocations)
    .set({ ...values, evaluationDueAt: DUE_IMMEDIATELY })
    .where(eq(forecastLocations.key, locationKey));
}

export function saveForecast(
  database: Database,
  locationKey: string,
  forecast: Forecast,
): Promise<void> {
  const { fetchedAt, expiresAt } = forecast;
  return saveWeather(database, locationKey, {
    forecast,
    forecastDueAt: Math.max(expiresAt, fetchedAt + MIN_FORECAST_INTERVAL_MS),
    gustsDueAt: needsGustForecast(forecast, fetchedAt)
      ? sql`coalesce(${forecastLocations.gustsDueAt}, ${toIsoString(DUE_IMMEDIATELY)})`
      : null,
  });
}

export function saveGusts(
  database: Database,
  locationKey: string,
  gusts: GustForecast,
): Promise<void> {
  const gustsDueAt = Math.max(gusts.expiresAt, gusts.fetchedAt + REFRESH_RETRY_DELAY_MS);
  return saveWeather(database, locationKey, { gusts, gustsDueAt });
}

/** The claim lasts until `transaction` ends, and is undone if it rolls back. */
export async function claimLocationEvaluations(
  transaction: QueryRunner,
  { now, nextDueAt, limit }: { now: Timestamp; nextDueAt: Timestamp; limit: number },
): Promise<ForecastLocation[]> {
  const locations = await transaction
    .select()
    .from(forecastLocations)
    .where(lte(forecastLocations.evaluationDueAt, now))
    .orderBy(forecastLocations.evaluationDueAt)
    .limit(limit)
    .for('no key update', { skipLocked: true });
  const locationKeys = locations.map((location) => location.key);
  await transaction
    .update(forecastLocations)
    .set({ evaluationDueAt: nextDueAt })
    .where(equalsAny(forecastLocations.key, locationKeys));
  return locations;
}

/** Makes every evaluation due, and the refresh of every forecast that is missing or expired. */
export async function expediteLocations(database: Database, now: Timestamp): Promise<void> {
  const { key, forecast, forecastDueAt } = forecastLocations;
  // A locked location is being evaluated or is about to become due.
  const unlockedKeys = database
    .select({ key })
    .from(forecastLocations)
    .for('no key update', { skipLocked: true });
  await database
    .update(forecastLocations)
    .set({
      evaluationDueAt: DUE_IMMEDIATELY,
      forecastDueAt: sql`case when (${forecast} ->> 'expiresAt')::numeric > ${now}
        then ${forecastDueAt} else least(${forecastDueAt}, ${toIsoString(now)}) end`,
    })
    .where(inArray(key, unlockedKeys));
}
