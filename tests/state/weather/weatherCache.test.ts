import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { HOUR_MS } from '../../../core/time/duration';
import { getCachedPlaceWeather, prefetchPlaceWeather } from '../../../state/weather/placeWeather';
import { saveWeatherCache } from '../../../state/weather/weatherCache';
import { WEATHER_CACHE_KEY } from '../../../state/weather/weatherPersister';
import { MUNICH, MY_LOCATION, NOW } from '../../support/factories';
import { startTestRuntime } from '../../support/startTestRuntime';

async function startWithCachedWeather(place = MUNICH) {
  const app = await startTestRuntime({ places: [place] });
  await prefetchPlaceWeather(app.runtime, place);
  return app;
}

async function relaunchRuntime(runtime, options = {}) {
  await saveWeatherCache(runtime);
  return startTestRuntime({ ...options, serviceOverrides: { storage: runtime.services.storage } });
}

it('restores the weather after a relaunch 50 hours later', async () => {
  const { runtime } = await startWithCachedWeather();
  const relaunched = await relaunchRuntime(runtime, { clockOffsetMs: 50 * HOUR_MS });
  expect(getCachedPlaceWeather(relaunched.runtime, MUNICH)).toEqual(
    getCachedPlaceWeather(runtime, MUNICH),
  );
});

it('sends no request for restored weather that has not expired', async () => {
  const { runtime, services } = await relaunchRuntime((await startWithCachedWeather()).runtime);
  await prefetchPlaceWeather(runtime, MUNICH);
  expect(services.requestedUrls).toEqual([]);
});

it('keeps the stored forecast after a malformed response', async () => {
  const { runtime, updateEnvironment } = await startWithCachedWeather();
  updateEnvironment({ clockOffsetMs: HOUR_MS, scenario: { forecastFault: 'malformed' } });
  await prefetchPlaceWeather(runtime, MUNICH);

  const relaunched = await relaunchRuntime(runtime);

  expect(getCachedPlaceWeather(relaunched.runtime, MUNICH).forecast.fetchedAt).toBe(NOW);
});

it('drops a stored forecast that fails validation', async () => {
  const { runtime, services } = await startWithCachedWeather();
  await saveWeatherCache(runtime);
  const text = await services.storage.getItem(WEATHER_CACHE_KEY);

  const relaunched = await startTestRuntime({
    storedItems: { [WEATHER_CACHE_KEY]: text.replace('"tempC"', '"temp"') },
  });

  expect(getCachedPlaceWeather(relaunched.runtime, MUNICH)).toMatchObject({
    forecast: null,
    nowcast: { fetchedAt: NOW },
  });
});

it('loads the places whatever the stored cache contains', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.json(), fc.string()), async (text) => {
      const { runtime } = await startTestRuntime({ storedItems: { [WEATHER_CACHE_KEY]: text } });
      expect(runtime.userData.getState().places).toEqual([MUNICH]);
    }),
    { seed: 1, numRuns: 30 },
  );
});

it('removes the weather of a removed place', async () => {
  const { runtime } = await startWithCachedWeather();
  runtime.userData.setState({ places: [] });
  expect(getCachedPlaceWeather(runtime, MUNICH)).toEqual({ forecast: null, nowcast: null });
});

it('keeps the forecast of My location as expired data after a move of 2 km', async () => {
  const { runtime } = await startWithCachedWeather(MY_LOCATION);
  const movedPlace = { ...MY_LOCATION, lat: 48.168 };
  runtime.userData.setState({ places: [movedPlace] });
  expect(getCachedPlaceWeather(runtime, movedPlace).forecast).toMatchObject({
    fetchedAt: NOW,
    expiresAt: 0,
  });
});

it('drops the forecast of My location after a move of 100 km', async () => {
  const { runtime } = await startWithCachedWeather(MY_LOCATION);
  const movedPlace = { ...MY_LOCATION, lat: 49.05 };
  runtime.userData.setState({ places: [movedPlace] });
  expect(getCachedPlaceWeather(runtime, movedPlace).forecast).toBeNull();
});
