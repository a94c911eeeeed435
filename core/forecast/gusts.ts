import { z } from 'zod';
import { roundToDecimals } from '../math';
import { HOUR_MS, type Timestamp } from '../time/duration';
import { selectHours, type Forecast, type ForecastHour } from './forecast';

const GUST_FACTOR = 1.7;

/** DWD's gust forecast. `gusts` is empty where DWD has no station nearby. */
export const gustForecastSchema = z.object({
  fetchedAt: z.number(),
  expiresAt: z.number(),
  /** `gustMs` is the maximum of the hour that starts at `time`. */
  gusts: z.array(z.object({ time: z.number(), gustMs: z.number() })),
});

export type GustForecast = z.infer<typeof gustForecastSchema>;

export function estimateGust(windMs: number): number {
  return roundToDecimals(windMs * GUST_FACTOR, 1);
}

/** Whether MET Norway left out a gust of the next 24 hours, so that DWD is worth a request. */
export function needsGustForecast(forecast: Forecast, now: Timestamp): boolean {
  return selectHours(forecast.hours, now, now + 24 * HOUR_MS).some((hour) => hour.isGustEstimated);
}

/** Replaces estimated gusts with DWD's wherever DWD covers the whole period. */
export function applyGustForecast(forecast: Forecast, { gusts }: GustForecast): Forecast {
  const gustsByTime = new Map(gusts.map(({ time, gustMs }) => [time, gustMs]));

  function applyToHour(hour: ForecastHour): ForecastHour {
    if (!hour.isGustEstimated) return hour;
    // The two providers use different models; a gust is never below the mean wind.
    let gustMs = hour.windMs;
    for (let offset = 0; offset < hour.durationHours; offset++) {
      const hourlyGustMs = gustsByTime.get(hour.time + offset * HOUR_MS);
      if (hourlyGustMs === undefined) return hour;
      gustMs = Math.max(gustMs, hourlyGustMs);
    }
    return { ...hour, gustMs, isGustEstimated: false };
  }

  return { ...forecast, hours: forecast.hours.map(applyToHour) };
}
