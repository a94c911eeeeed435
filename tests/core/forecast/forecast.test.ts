import { describe, expect, it } from 'vitest';
import {
  findHourAt,
  getPrecipitationRate,
  isForecastStale,
  prependElapsedHours,
  selectHours,
} from '../../../core/forecast/forecast';
import { HOUR_MS, MINUTE_MS } from '../../../core/time/duration';
import { createForecast, createHour, NOW } from '../../support/factories';

const forecast = createForecast([{ tempC: 1 }, { tempC: 2 }, { tempC: 3, durationHours: 6 }]);
const { hours } = forecast;

describe('findHourAt', () => {
  it('finds the 6-hour period that contains the time', () => {
    expect(findHourAt(hours, Date.parse('2027-04-11T19:59Z')).tempC).toBe(3);
  });

  it('finds nothing at the end of the last period', () => {
    expect(findHourAt(hours, Date.parse('2027-04-11T20:00Z'))).toBeUndefined();
  });
});

describe('selectHours', () => {
  it('includes the running period and excludes the one that starts at the end', () => {
    expect(selectHours(hours, NOW, Date.parse('2027-04-11T14:00Z'))).toMatchObject([
      { tempC: 1 },
      { tempC: 2 },
    ]);
  });
});

describe('getPrecipitationRate', () => {
  it('is equal for 1 mm in 1 h and 6 mm in 6 h', () => {
    const periods = [createHour({ precipMm: 1 }), createHour({ precipMm: 6, durationHours: 6 })];

    expect(periods.map(getPrecipitationRate)).toEqual([1, 1]);
  });
});

describe('isForecastStale', () => {
  it('is false at an age of 12 h', () => {
    expect(isForecastStale(forecast, NOW + 12 * HOUR_MS)).toBe(false);
  });

  it('is true at an age of 12 h 1 min', () => {
    expect(isForecastStale(forecast, NOW + 12 * HOUR_MS + MINUTE_MS)).toBe(true);
  });
});

describe('prependElapsedHours', () => {
  it.each([
    ['keeps the periods before the new forecast', 1, [1, 9]],
    ['drops a period that overlaps the new forecast', 4, [1, 2, 9]],
    ['drops periods older than the longest day', 27, [3, 9]],
  ])('%s', (_, elapsedHours, expectedTemperatures) => {
    const newer = createForecast([{ tempC: 9 }], NOW + elapsedHours * HOUR_MS);

    expect(prependElapsedHours(newer.hours, hours).map((hour) => hour.tempC)).toEqual(
      expectedTemperatures,
    );
  });
});
