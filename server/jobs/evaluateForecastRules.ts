import { getRuleSamples } from '../../core/alerts/samples';
import type { Forecast } from '../../core/forecast/forecast';
import { applyGustForecast } from '../../core/forecast/gusts';
import { floorToInterval, HOUR_MS, type Timestamp } from '../../core/time/duration';
import type { ServerContext } from '../context';
import { runTransaction, type QueryRunner } from '../database/connection';
import {
  saveFiringChanges,
  selectForecastRules,
  type FiringChange,
  type WatchedRule,
} from '../database/firingStates';
import {
  claimLocationEvaluations,
  getRecentGusts,
  type ForecastLocation,
} from '../database/forecastLocations';
import { findFiringChange } from './firingChange';

const LOCATIONS_PER_BATCH = 100;

function getForecastWithGusts(location: ForecastLocation, now: Timestamp): Forecast | null {
  const { forecast } = location;
  const gusts = getRecentGusts(location, now);
  return forecast && gusts ? applyGustForecast(forecast, gusts) : forecast;
}

/**
 * A forecast that has yet to arrive for the first time is no outage. Wind rules also wait for the
 * gust request, so that they fire on an estimate only when that request has failed.
 */
function isAwaitingData(rule: WatchedRule, location: ForecastLocation, now: Timestamp): boolean {
  const isAwaitingGusts = location.gustsDueAt !== null && !getRecentGusts(location, now);
  return location.forecast === null || (rule.type === 'wind' && isAwaitingGusts);
}

function evaluateLocation(
  location: ForecastLocation,
  rules: readonly WatchedRule[],
  now: Timestamp,
): FiringChange[] {
  const weather = { forecast: getForecastWithGusts(location, now), nowcast: null };
  return rules
    .filter((rule) => !isAwaitingData(rule, location, now))
    .flatMap((rule) => findFiringChange(rule, getRuleSamples(rule.type, weather, now), now) ?? []);
}

/** Returns the number of evaluated locations. */
async function evaluateBatch(transaction: QueryRunner, now: Timestamp): Promise<number> {
  const locations = await claimLocationEvaluations(transaction, {
    now,
    // The 24-hour window moves on the hour.
    nextDueAt: floorToInterval(now, HOUR_MS) + HOUR_MS,
    limit: LOCATIONS_PER_BATCH,
  });
  const locationKeys = locations.map((location) => location.key);
  const rules = await selectForecastRules(transaction, locationKeys);
  const changes = locations.flatMap((location) => {
    const locationRules = rules.filter((rule) => rule.locationKey === location.key);
    return evaluateLocation(location, locationRules, now);
  });
  await saveFiringChanges(transaction, changes, now);
  return locations.length;
}

/** Evaluates the rules of every location that has new data, a new registration or a new hour. */
export async function evaluateForecastRules(
  { database, clock }: ServerContext,
  signal?: AbortSignal,
): Promise<void> {
  while (!signal?.aborted) {
    const locationCount = await runTransaction(database, (transaction) =>
      evaluateBatch(transaction, clock.now()),
    );
    if (locationCount < LOCATIONS_PER_BATCH) return;
  }
}
