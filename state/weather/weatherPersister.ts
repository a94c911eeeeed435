import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import type { z } from 'zod';
import { forecastSchema } from '../../core/forecast/forecast';
import { gustForecastSchema } from '../../core/forecast/gusts';
import { nowcastSchema } from '../../core/radar/nowcast';
import type { KeyValueStorage } from '../../core/services/system';

export const WEATHER_CACHE_KEY = 'nieselo.weatherCache';

const SCHEMAS_BY_KIND = new Map<unknown, z.ZodType>([
  ['forecast', forecastSchema],
  ['gusts', gustForecastSchema],
  ['nowcast', nowcastSchema],
]);

/** Drops entries with invalid data, and forgets request errors of the previous launch. */
function deserializeCache(text: string): PersistedClient {
  const client = JSON.parse(text) as PersistedClient;
  const queries = client.clientState.queries
    .filter(
      ({ queryKey, state }) => SCHEMAS_BY_KIND.get(queryKey[1])?.safeParse(state.data).success,
    )
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success' as const, error: null },
    }));
  return { ...client, clientState: { queries, mutations: [] } };
}

export function createWeatherPersister(storage: KeyValueStorage): Persister {
  return createAsyncStoragePersister({
    storage,
    key: WEATHER_CACHE_KEY,
    deserialize: deserializeCache,
  });
}
