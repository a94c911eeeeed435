import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useContext, useMemo } from 'react';
import { needsGustForecast } from '../../core/forecast/gusts';
import type { PlaceWeather } from '../../core/forecast/placeWeather';
import type { Coordinates } from '../../core/places/coordinates';
import { isInRadarCoverage } from '../../core/radar/coverage';
import { isRadarRunStale, RADAR_CACHE_MS, type Nowcast } from '../../core/radar/nowcast';
import type { Timestamp } from '../../core/time/duration';
import { useSession } from '../hooks';
import { useRuntime } from '../RuntimeProvider';
import { ScreenFocusContext } from '../screenFocus';
import { combineForecasts } from './placeWeather';
import { getForecastQuery, getGustQuery, getNowcastQuery } from './weatherQueries';

export interface PlaceWeatherState {
  /** Keeps its identity until the data changes. */
  weather: PlaceWeather;
  /** The latest request failed; `weather` may still hold cached data. */
  hasForecastFailed: boolean;
  /** The place is within radar coverage, and a usable nowcast has neither arrived nor failed. */
  isNowcastPending: boolean;
}

/** Retries after a failure do not count, so that the fallback text stays in place meanwhile. */
function isAwaitingNowcast(
  { data, isFetched, isFetching, isError }: UseQueryResult<Nowcast>,
  now: Timestamp,
): boolean {
  if (!data) return !isFetched;
  const isSuperseded = now - data.expiresAt > RADAR_CACHE_MS && isRadarRunStale(data.runTime, now);
  return isSuperseded && isFetching && !isError;
}

export function usePlaceWeather(location: Coordinates): PlaceWeatherState {
  const runtime = useRuntime();
  // iOS mounts the screens for a background task too, and MET Norway forbids requests then.
  const isForeground = useSession((session) => session.isForeground);
  const isScreenFocused = useContext(ScreenFocusContext);
  const isCovered = isInRadarCoverage(location);

  const { data: baseForecast, isError } = useQuery({
    ...getForecastQuery(runtime, location),
    subscribed: isScreenFocused,
    enabled: isForeground,
  });
  const needsGusts =
    baseForecast !== undefined && needsGustForecast(baseForecast, baseForecast.fetchedAt);
  const { data: gustForecast } = useQuery({
    ...getGustQuery(runtime, location),
    subscribed: isScreenFocused,
    enabled: isForeground && needsGusts,
  });
  const nowcastQuery = useQuery({
    ...getNowcastQuery(runtime, location),
    subscribed: isScreenFocused,
    enabled: isForeground && isCovered,
  });
  const nowcast = nowcastQuery.data ?? null;
  const isNowcastPending =
    isCovered && isAwaitingNowcast(nowcastQuery, runtime.services.clock.now());

  const forecast = useMemo(
    () => combineForecasts(baseForecast, gustForecast),
    [baseForecast, gustForecast],
  );
  const weather = useMemo(() => ({ forecast, nowcast }), [forecast, nowcast]);
  return { weather, hasForecastFailed: isError, isNowcastPending };
}
