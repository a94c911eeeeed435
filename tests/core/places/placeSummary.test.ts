import { expect, it } from 'vitest';
import { getPlaceSummary, getUpcomingHours } from '../../../core/places/placeSummary';
import { HOUR_MS } from '../../../core/time/duration';
import {
  createForecast,
  createNowcast,
  createTestFormatter,
  MUNICH,
  NEW_YORK,
  NOW,
} from '../../support/factories';

function summarizeWeather({ forecast = null, nowcast = null }) {
  return getPlaceSummary(MUNICH, { forecast, nowcast }, NOW, createTestFormatter());
}

it('has the weather of the current hour and day', () => {
  const forecast = createForecast([{ tempC: 17.6, symbol: 'cloudy' }, { tempC: 12 }]);
  expect(summarizeWeather({ forecast }).current).toEqual({
    temperature: '18°',
    symbolCode: 'cloudy',
    condition: 'Cloudy',
    today: { high: '18°', low: '12°' },
  });
});

it('names the start of near rain without its amount', () => {
  const nowcast = createNowcast([0, 0, 0, 0, 0.4, 0.6]);
  expect(summarizeWeather({ nowcast })).toMatchObject({
    sentence: 'Rain from 14:35',
    isRainNear: true,
  });
});

it('shows no rain symbol before the radar sees rain', () => {
  const weather = {
    forecast: createForecast([{ symbol: 'rain' }]),
    nowcast: createNowcast([0, 0, 0.4]),
  };
  expect(summarizeWeather(weather).current.symbolCode).toBe('cloudy');
});

it('uses the forecast sentence without a nowcast', () => {
  expect(summarizeWeather({ forecast: createForecast([{}, {}]) })).toMatchObject({
    sentence: 'Forecast: no rain in the next hour',
    isRainNear: false,
  });
});

it('gives the age of a stale forecast instead of a claim about rain', () => {
  const forecast = createForecast(Array(24).fill({}), NOW - 14 * HOUR_MS);
  expect(summarizeWeather({ forecast })).toMatchObject({
    sentence: 'Updated 14\u00a0h ago',
    isStale: true,
  });
});

it('has no parts without data', () => {
  expect(summarizeWeather({})).toMatchObject({ current: null, sentence: null });
});

it('lists every third upcoming hour in the time zone of the place', () => {
  const forecast = createForecast(Array.from({ length: 24 }, (_, index) => ({ tempC: index })));
  const hours = getUpcomingHours(NEW_YORK, forecast, NOW, createTestFormatter());
  expect(hours.map(({ time, temperature }) => `${time} ${temperature}`)).toEqual([
    '11:00 3°',
    '14:00 6°',
    '17:00 9°',
    '20:00 12°',
  ]);
});
