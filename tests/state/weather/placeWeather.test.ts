import { expect, it } from 'vitest';
import {
  getCachedPlaceWeather,
  prefetchPlaceWeather,
  refreshPlaceWeather,
} from '../../../state/weather/placeWeather';
import { MUNICH, OSLO } from '../../support/factories';
import { startTestRuntime } from '../../support/startTestRuntime';

function getRequestedEndpoints(services) {
  return services.requestedUrls.map((url) => new URL(url).pathname.split('/').at(-1)).sort();
}

it('requests the forecast, the radar and gusts for Munich', async () => {
  const { runtime, services } = await startTestRuntime();
  await prefetchPlaceWeather(runtime, MUNICH);
  expect(getRequestedEndpoints(services)).toEqual(['complete', 'radar', 'weather']);
});

it('requests only the forecast for Oslo', async () => {
  const { runtime, services } = await startTestRuntime({ places: [OSLO] });
  await prefetchPlaceWeather(runtime, OSLO);
  expect(getRequestedEndpoints(services)).toEqual(['complete']);
});

it('keeps estimated gusts when the gust request fails', async () => {
  const { runtime } = await startTestRuntime({ scenario: { gustFault: 'serverError' } });
  await prefetchPlaceWeather(runtime, MUNICH);
  expect(getCachedPlaceWeather(runtime, MUNICH).forecast.hours[0].isGustEstimated).toBe(true);
});

it('requests only the radar on a manual refresh before the forecast expires', async () => {
  const { runtime, services } = await startTestRuntime();
  await prefetchPlaceWeather(runtime, MUNICH);
  services.requestedUrls.length = 0;

  await refreshPlaceWeather(runtime, MUNICH);

  expect(getRequestedEndpoints(services)).toEqual(['radar']);
});
