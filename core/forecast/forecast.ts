import { z } from 'zod';
import { HOUR_MS, type Timestamp } from '../time/duration';

/** An older forecast is drawn in grey and counts as unknown for alerts. */
export const MAX_FORECAST_AGE_MS = 12 * HOUR_MS;
const LONGEST_DAY_MS = 25 * HOUR_MS;

const forecastHourSchema = z.object({
  /** Start of the period. Temperature, wind and cloud are the values at this instant. */
  time: z.number(),
  durationHours: z.literal([1, 6]),
  tempC: z.number(),
  /** Extremes of a 6-hour period; equal to `tempC` in a 1-hour period. */
  minTempC: z.number(),
  maxTempC: z.number(),
  /** Total of the period. */
  precipMm: z.number(),
  windMs: z.number(),
  gustMs: z.number(),
  isGustEstimated: z.boolean(),
  /** The direction that the wind comes from. */
  windDirDeg: z.number(),
  cloudPct: z.number(),
  /** A MET Norway symbol code; see `parseSymbolCode`. */
  symbol: z.string(),
});

export const forecastSchema = z.object({
  /** When the provider last sent or confirmed this forecast. */
  fetchedAt: z.number(),
  expiresAt: z.number(),
  lastModified: z.string().nullable(),
  /** Ascending, and may begin in the past. */
  hours: z.array(forecastHourSchema),
});

export type ForecastHour = z.infer<typeof forecastHourSchema>;
export type Forecast = z.infer<typeof forecastSchema>;

export function getHourEnd(hour: ForecastHour): Timestamp {
  return hour.time + hour.durationHours * HOUR_MS;
}

/** In mm/h. */
export function getPrecipitationRate(hour: ForecastHour): number {
  return hour.precipMm / hour.durationHours;
}

export function findHourAt(
  hours: readonly ForecastHour[],
  time: Timestamp,
): ForecastHour | undefined {
  return hours.find((hour) => hour.time <= time && time < getHourEnd(hour));
}

/** The periods that overlap the interval from `start` (inclusive) to `end` (exclusive). */
export function selectHours(
  hours: readonly ForecastHour[],
  start: Timestamp,
  end: Timestamp,
): ForecastHour[] {
  return hours.filter((hour) => getHourEnd(hour) > start && hour.time < end);
}

export function isForecastStale(forecast: Forecast, now: Timestamp): boolean {
  return now - forecast.fetchedAt > MAX_FORECAST_AGE_MS;
}

/** Keeps the last day of `previousHours`, so that today's high does not shrink in the evening. */
export function prependElapsedHours(
  hours: readonly ForecastHour[],
  previousHours: readonly ForecastHour[],
): ForecastHour[] {
  const firstTime = hours[0]?.time ?? Infinity;
  const elapsedHours = previousHours.filter(
    (hour) => hour.time >= firstTime - LONGEST_DAY_MS && getHourEnd(hour) <= firstTime,
  );
  return [...elapsedHours, ...hours];
}
