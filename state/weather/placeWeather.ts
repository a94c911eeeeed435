import type { Forecast } from '../../core/forecast/forecast';
import { applyGustForecast, needsGustForecast, type GustForecast } from '../../core/forecast/gusts';
import type { PlaceWeather } from '../../core/forecast/placeWeather';
import type { Coordinates } from '../../core/places/coordinates';
import { isInRadarCoverage } from '../../core/radar/coverage';
import type { BaseRuntime } from '../baseRuntime';
import {
  getForecastQuery,
  getGustQuery,
  getNowcastQuery,
  type WeatherQuery,
} from './weatherQueries';

export function combineForecasts(
  forecast: Forecast | undefined,
  gustForecast: GustForecast | undefined,
): Forecast | null {
  if (!forecast) return null;
  return gustForecast ? applyGustForecast(forecast, gustForecast) : forecast;
}

export function getCachedData<Data>(
  { queryClient }: BaseRuntime,
  query: WeatherQuery<Data>,
): Data | undefined {
  return queryClient.getQueryData<Data>(query.queryKey);
}

export function getCachedPlaceWeather(runtime: BaseRuntime, location: Coordinates): PlaceWeather {
  return {
    forecast: combineForecasts(
      getCachedData(runtime, getForecastQuery(runtime, location)),
      getCachedData(runtime, getGustQuery(runtime, location)),
    ),
    nowcast: getCachedData(runtime, getNowcastQuery(runtime, location)) ?? null,
  };
}

async function prefetchForecast(runtime: BaseRuntime, location: Coordinates): Promise<void> {
  const forecastQuery = getForecastQuery(runtime, location);
  await runtime.queryClient.prefetchQuery(forecastQuery);
  const forecast = getCachedData(runtime, forecastQuery);
  if (forecast && needsGustForecast(forecast, runtime.services.clock.now())) {
    await runtime.queryClient.prefetchQuery(getGustQuery(runtime, location));
  }
}

async function prefetchNowcast(runtime: BaseRuntime, location: Coordinates): Promise<void> {
  if (isInRadarCoverage(location))
    await runtime.queryClient.prefetchQuery(getNowcastQuery(runtime, location));
}

/** Fetches the data that has expired. Never rejects: a failure leaves the cached data in place. */
export async function prefetchPlaceWeather(
  runtime: BaseRuntime,
  location: Coordinates,
): Promise<void> {
  await Promise.all([prefetchForecast(runtime, location), prefetchNowcast(runtime, location)]);
}

/** A refresh that the user asked for: also fetches a nowcast that has not expired. */
export async function refreshPlaceWeather(
  runtime: BaseRuntime,
  location: Coordinates,
): Promise<void> {
  const { queryKey } = getNowcastQuery(runtime, location);
  await runtime.queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  await prefetchPlaceWeather(runtime, location);
  runtime.session.setState({ now: runtime.services.clock.now() });
}
