import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerContext } from '../context';
import {
  claimLocationRefresh,
  findDueLocationKeys,
  getRecentGusts,
  saveForecast,
  saveGusts,
  type CachedResource,
  type ForecastLocation,
} from '../database/forecastLocations';
import { waitForRequestSlot, type Provider } from '../database/requestBudgets';
import { reportProviderFailure } from './providerFailure';

/** How often newly due locations are looked for while only slow requests remain. */
const CLAIM_INTERVAL_MS = 250;

interface ResourceSource {
  provider: Provider;
  refreshLocation(context: ServerContext, location: ForecastLocation): Promise<void>;
}

async function refreshForecast(
  { database, metNorway }: ServerContext,
  location: ForecastLocation,
): Promise<void> {
  const forecast = await metNorway.fetchForecast(location, location.forecast ?? undefined);
  await saveForecast(database, location.key, forecast);
}

async function refreshGusts(
  { database, brightSky, clock }: ServerContext,
  location: ForecastLocation,
): Promise<void> {
  try {
    await saveGusts(database, location.key, await brightSky.fetchGustForecast(location));
  } catch (error) {
    // An empty gust forecast lets the waiting wind rules use estimates until a retry succeeds.
    const now = clock.now();
    const emptyGusts = { fetchedAt: now, expiresAt: now, gusts: [] };
    if (!getRecentGusts(location, now)) await saveGusts(database, location.key, emptyGusts);
    throw error;
  }
}

const SOURCES: Record<CachedResource, ResourceSource> = {
  forecast: { provider: 'MET_NORWAY', refreshLocation: refreshForecast },
  gusts: { provider: 'BRIGHT_SKY', refreshLocation: refreshGusts },
};

/**
 * Refreshes `resource` wherever it is due, oldest first. Requests start at the rate of the
 * provider's budget and overlap, so one that hangs delays no other location.
 */
export async function refreshLocations(
  context: ServerContext,
  resource: CachedResource,
  signal?: AbortSignal,
): Promise<void> {
  const { database, clock } = context;
  const { provider, refreshLocation } = SOURCES[resource];
  const pendingRefreshes = new Set<Promise<void>>();

  async function startRefresh(locationKey: string): Promise<void> {
    if (signal?.aborted) return;
    const location = await claimLocationRefresh(database, locationKey, resource, clock.now());
    if (!location) return;
    await waitForRequestSlot(context, provider);
    const refresh = refreshLocation(context, location)
      .catch((error) => reportProviderFailure(context, resource, error))
      .finally(() => pendingRefreshes.delete(refresh));
    pendingRefreshes.add(refresh);
  }

  while (!signal?.aborted) {
    const locationKeys = await findDueLocationKeys(database, resource, clock.now());
    if (locationKeys.length > 0) {
      for (const locationKey of locationKeys) await startRefresh(locationKey);
    } else if (pendingRefreshes.size > 0) {
      await Promise.race([Promise.all(pendingRefreshes), sleep(CLAIM_INTERVAL_MS)]);
    } else {
      return;
    }
  }
  await Promise.all(pendingRefreshes);
}
