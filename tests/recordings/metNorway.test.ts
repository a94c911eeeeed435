import { describe, expect, it } from 'vitest';
import { formatCondition, parseSymbolCode } from '../../core/forecast/condition';
import { getHourEnd } from '../../core/forecast/forecast';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../core/time/duration';
import { readRecording } from '../../dev/recordings';
import { createTestFormatter, MUNICH, NOW } from '../support/factories';
import { createRecordedClients } from './recordedClients';

function fetchRecordedForecast(name, responseInit = {}) {
  return createRecordedClients(`met-norway/${name}.json`, responseInit).metNorway.fetchForecast(
    MUNICH,
  );
}

describe.each([
  ['compact-cerdanyola-dst-20261020', { tempC: 18, isGustEstimated: true }],
  ['compact-edinburgh-wind-20261012', { tempC: 15.6, isGustEstimated: true }],
  ['compact-new-york-20200720', { tempC: 26.5, isGustEstimated: true }],
  ['compact-oslo-frost-20260206', { tempC: -5.8, isGustEstimated: true }],
  ['complete-arendal-gust-rain-20260817', { tempC: 18.8, isGustEstimated: false }],
  ['complete-berlin-20260930', { tempC: 18.3, isGustEstimated: true }],
  ['complete-freiburg-frost-trimmed-20261206', { tempC: -3.9, isGustEstimated: true }],
  ['complete-mecklenburg-heat-gust-20220802', { tempC: 25.4, isGustEstimated: false }],
])('%s', (name, expectedFirstHour) => {
  it('starts with the first recorded hour', async () => {
    expect((await fetchRecordedForecast(name)).hours[0]).toMatchObject(expectedFirstHour);
  });

  it('has no gap or overlap between periods', async () => {
    const { hours } = await fetchRecordedForecast(name);

    expect(hours.slice(1).map((hour) => hour.time)).toEqual(hours.slice(0, -1).map(getHourEnd));
  });

  it('covers more than seven days', async () => {
    const { hours } = await fetchRecordedForecast(name);

    expect(hours.at(-1).time - hours[0].time).toBeGreaterThan(7 * DAY_MS);
  });
});

describe('recorded response headers', () => {
  it('set the expiry and the validator', async () => {
    const responseInit = JSON.parse(
      readRecording('met-norway/compact-new-york-20200720.headers.json'),
    );

    expect(await fetchRecordedForecast('compact-new-york-20200720', responseInit)).toMatchObject({
      expiresAt: NOW + 30 * MINUTE_MS + 22 * SECOND_MS,
      lastModified: 'Mon, 20 Jul 2020 11:44:31 GMT',
    });
  });
});

describe('the 83 symbol codes', () => {
  const codes = JSON.parse(readRecording('met-norway/symbol-codes.json'));

  it('are all recognised', () => {
    expect(codes.filter((code) => parseSymbolCode(code).sky === 'unknown')).toEqual([]);
  });

  it('give 83 distinct conditions', () => {
    expect(new Set(codes.map((code) => JSON.stringify(parseSymbolCode(code)))).size).toBe(83);
  });

  it('give 41 distinct descriptions, one for each code without its daylight suffix', () => {
    const formatter = createTestFormatter();

    expect(new Set(codes.map((code) => formatCondition(code, formatter))).size).toBe(41);
  });
});
