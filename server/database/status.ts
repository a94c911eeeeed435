import { and, gt, isNotNull, lte, or } from 'drizzle-orm';
import { SECOND_MS, type Timestamp } from '../../core/time/duration';
import type { Database } from './connection';
import { alertEvents, forecastLocations, radarState } from './schema';

export interface DatabaseStatus {
  /** Since the last rain evaluation, which runs at least every 5 min. Null before the first. */
  lastEvaluationAgeSeconds: number | null;
  /** Events that are due for delivery, in flight or waiting for a retry. */
  queueDepth: number;
  /** Forecasts that are due for a refresh. It grows when the request budget is too small. */
  forecastBacklog: number;
}

export async function readDatabaseStatus(
  database: Database,
  now: Timestamp,
): Promise<DatabaseStatus> {
  const { pushDueAt, attemptCount } = alertEvents;
  const isQueued = and(isNotNull(pushDueAt), or(lte(pushDueAt, now), gt(attemptCount, 0)));
  const isRefreshDue = lte(forecastLocations.forecastDueAt, now);
  const [radar] = await database.select({ evaluatedAt: radarState.evaluatedAt }).from(radarState);
  const evaluatedAt = radar?.evaluatedAt;
  return {
    lastEvaluationAgeSeconds: evaluatedAt ? Math.round((now - evaluatedAt) / SECOND_MS) : null,
    queueDepth: await database.$count(alertEvents, isQueued),
    forecastBacklog: await database.$count(forecastLocations, isRefreshDue),
  };
}
