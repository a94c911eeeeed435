import { hashKey } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { getDistanceKm } from '../../core/places/coordinates';
import type { Place } from '../../core/places/place';
import type { BaseRuntime } from '../baseRuntime';
import { getCachedData } from './placeWeather';
import { createWeatherPersister } from './weatherPersister';
import {
  getForecastQuery,
  getGustQuery,
  getNowcastQuery,
  WEATHER_QUERY_SCOPE,
} from './weatherQueries';

const WEATHER_CACHE_VERSION = '1';
const MAX_FORECAST_REUSE_DISTANCE_KM = 15;

function getPersistOptions({ queryClient, services }: BaseRuntime): PersistQueryClientOptions {
  return {
    queryClient,
    persister: createWeatherPersister(services.storage),
    buster: WEATHER_CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default would drop the cached data of a query whose latest request failed.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        queryKey[0] === WEATHER_QUERY_SCOPE && state.data !== undefined,
    },
  };
}

/** An unreadable cache is discarded, because all of it can be fetched again. */
export async function restoreWeatherCache(runtime: BaseRuntime): Promise<void> {
  try {
    await persistQueryClientRestore(getPersistOptions(runtime));
  } catch (error) {
    runtime.services.logger.warn(`weather cache discarded: ${String(error)}`);
  }
}

/** Writes the cache at once; the automatic writes are throttled. */
export function saveWeatherCache(runtime: BaseRuntime): Promise<void> {
  return persistQueryClientSave(getPersistOptions(runtime));
}

/** After a short move, My location shows its previous forecast until the new one arrives. */
function reuseForecastAfterMove(runtime: BaseRuntime, from: Place, to: Place): void {
  const forecast = getCachedData(runtime, getForecastQuery(runtime, from));
  const query = getForecastQuery(runtime, to);
  const isNearby = getDistanceKm(from, to) <= MAX_FORECAST_REUSE_DISTANCE_KM;
  if (forecast && isNearby && !getCachedData(runtime, query)) {
    runtime.queryClient.setQueryData(query.queryKey, {
      ...forecast,
      expiresAt: 0,
      lastModified: null,
    });
  }
}

function removeOtherQueries(runtime: BaseRuntime, places: readonly Place[]): void {
  const retainedHashes = new Set(
    places
      .flatMap((place) => [
        getForecastQuery(runtime, place),
        getGustQuery(runtime, place),
        getNowcastQuery(runtime, place),
      ])
      .map(({ queryKey }) => hashKey(queryKey)),
  );
  runtime.queryClient.removeQueries({
    queryKey: [WEATHER_QUERY_SCOPE],
    predicate: ({ queryHash }) => !retainedHashes.has(queryHash),
  });
}

/** Persists the weather cache and limits it to the saved places. */
export function startWeatherCache(runtime: BaseRuntime): void {
  persistQueryClientSubscribe(getPersistOptions(runtime));
  removeOtherQueries(runtime, runtime.userData.getState().places);

  runtime.userData.subscribe(({ places }, previous) => {
    if (places === previous.places) return;
    const from = previous.places.find((place) => place.isMyLocation);
    const to = places.find((place) => place.isMyLocation);
    if (from && to) reuseForecastAfterMove(runtime, from, to);

    const deletedPlace = runtime.session.getState().undoableDeletion?.place;
    removeOtherQueries(runtime, deletedPlace ? [...places, deletedPlace] : places);
  });
}
