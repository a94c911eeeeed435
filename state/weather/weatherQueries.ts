import type { QueryKey } from '@tanstack/react-query';
import type { Forecast } from '../../core/forecast/forecast';
import type { GustForecast } from '../../core/forecast/gusts';
import {
  FORECAST_COORDINATE_DECIMALS,
  roundCoordinates,
  type Coordinates,
} from '../../core/places/coordinates';
import type { Nowcast } from '../../core/radar/nowcast';
import type { Timestamp } from '../../core/time/duration';
import type { BaseRuntime } from '../baseRuntime';

/** The first element of every weather query key. The second is the kind of data. */
export const WEATHER_QUERY_SCOPE = 'weather';

interface ExpiringData {
  expiresAt: Timestamp;
}

export interface WeatherQuery<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
  staleTime: () => number;
  gcTime: number;
}

export function isQueryExpired(
  { queryClient, services }: BaseRuntime,
  queryKey: QueryKey,
): boolean {
  const data = queryClient.getQueryData<ExpiringData>(queryKey);
  return !data || services.clock.now() >= data.expiresAt;
}

function createWeatherQuery<Data extends ExpiringData>(
  runtime: BaseRuntime,
  keyParts: [kind: string, coordinates: Coordinates],
  fetchData: (cached: Data | undefined) => Promise<Data>,
): WeatherQuery<Data> {
  const queryKey = [WEATHER_QUERY_SCOPE, ...keyParts];
  return {
    queryKey,
    queryFn: () => fetchData(runtime.queryClient.getQueryData<Data>(queryKey)),
    staleTime: () => (isQueryExpired(runtime, queryKey) ? 0 : Infinity),
    // Data stays for offline use as long as its place does; see `startWeatherCache`.
    gcTime: Infinity,
  };
}

export function getForecastQuery(
  runtime: BaseRuntime,
  location: Coordinates,
): WeatherQuery<Forecast> {
  const coordinates = roundCoordinates(location, FORECAST_COORDINATE_DECIMALS);
  return createWeatherQuery<Forecast>(runtime, ['forecast', coordinates], (cached) =>
    runtime.providers.metNorway.fetchForecast(coordinates, cached),
  );
}

export function getGustQuery(
  runtime: BaseRuntime,
  location: Coordinates,
): WeatherQuery<GustForecast> {
  const coordinates = roundCoordinates(location, FORECAST_COORDINATE_DECIMALS);
  return createWeatherQuery(runtime, ['gusts', coordinates], () =>
    runtime.providers.brightSky.fetchGustForecast(coordinates),
  );
}

export function getNowcastQuery(
  runtime: BaseRuntime,
  { lat, lon }: Coordinates,
): WeatherQuery<Nowcast> {
  return createWeatherQuery(runtime, ['nowcast', { lat, lon }], () =>
    runtime.providers.brightSky.fetchNowcast({ lat, lon }),
  );
}
