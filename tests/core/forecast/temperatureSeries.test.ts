import { describe, expect, it } from 'vitest';
import { getTemperatureSeries } from '../../../core/forecast/temperatureSeries';
import { HOUR_MS } from '../../../core/time/duration';
import { createForecast } from '../../support/factories';

/** Pairs of the hours since the first period and the temperature. */
function getSamples(entries) {
  const { hours } = createForecast(entries, 0);
  return getTemperatureSeries(hours).map(({ time, tempC }) => [time / HOUR_MS, tempC]);
}

describe('getTemperatureSeries', () => {
  it('has one sample for each hourly period', () => {
    expect(getSamples([{ tempC: 4 }, { tempC: 5 }])).toEqual([
      [0, 4],
      [1, 5],
    ]);
  });

  it('puts a 6-hour maximum nearer to the warmer end of its period', () => {
    expect(getSamples([{ durationHours: 6, tempC: 16, maxTempC: 17 }, { tempC: 13 }])).toEqual([
      [0, 16],
      [2, 17],
      [6, 13],
    ]);
  });

  it('adds no extreme that the next period starts with', () => {
    expect(getSamples([{ durationHours: 6, tempC: 8, minTempC: 3 }, { tempC: 3 }])).toHaveLength(2);
  });

  it('gives the minimum and the maximum of one period different times', () => {
    const samples = getSamples([{ durationHours: 6, tempC: 5, minTempC: 4, maxTempC: 6 }]);

    expect(samples.map(([hour]) => hour)).toEqual([0, 3, 4]);
  });
});
