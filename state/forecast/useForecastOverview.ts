import { useMemo } from 'react';
import type { Forecast } from '../../core/forecast/forecast';
import { createForecastOverview, type ForecastOverview } from '../../core/forecast/overview';
import type { Place } from '../../core/places/place';
import { floorToInterval, MINUTE_MS } from '../../core/time/duration';
import { useSession } from '../hooks';

/** In every time zone, hours and days begin at a multiple of this interval. */
const OVERVIEW_INTERVAL_MS = 15 * MINUTE_MS;

/** Keeps its identity between clock ticks, so that chart and list are not redrawn every minute. */
export function useForecastOverview(
  place: Place,
  forecast: Forecast | null,
): ForecastOverview | null {
  const now = useSession((session) => floorToInterval(session.now, OVERVIEW_INTERVAL_MS));
  return useMemo(
    () => forecast && createForecastOverview(place, forecast, now),
    [place, forecast, now],
  );
}
