import { describe, expect, it } from 'vitest';
import { getRainOutlook } from '../../../core/radar/rainOutlook';
import { HOUR_MS, MINUTE_MS } from '../../../core/time/duration';
import { createForecast, createNowcast, NOW } from '../../support/factories';

const WET_FORECAST = createForecast([{ precipMm: 2 }, { precipMm: 2 }, { precipMm: 2 }]);

function getOutlook(stepsMm, { forecast = null, elapsedMinutes = 0 } = {}) {
  return getRainOutlook(
    { forecast, nowcast: createNowcast(stepsMm) },
    NOW + elapsedMinutes * MINUTE_MS,
  );
}

describe('rain that starts later', () => {
  it('starts at the first step of 0.1 mm', () => {
    expect(getOutlook([0, 0.09, 0.1])).toMatchObject({
      kind: 'starting',
      startsAt: NOW + 10 * MINUTE_MS,
    });
  });

  it('totals the 12 steps from its start', () => {
    expect(getOutlook([0.05, ...Array(13).fill(0.2)]).totalMm).toBe(2.4);
  });

  it('is a lower bound when it outlasts the nowcast', () => {
    expect(getOutlook([...Array(23).fill(0), 0.2, 0.2]).isLowerBound).toBe(true);
  });

  it('is no lower bound when it ends within the last steps', () => {
    expect(getOutlook([...Array(22).fill(0), 0.2, 0, 0]).isLowerBound).toBe(false);
  });

  it('takes its type from the forecast for its start', () => {
    const forecast = createForecast([{ symbol: 'rain' }, { symbol: 'lightsnow' }]);

    expect(getOutlook([...Array(9).fill(0), 0.2], { forecast }).type).toBe('snow');
  });

  it('is under way once the clock reaches its step', () => {
    expect(getOutlook([0, 0, 0.2], { elapsedMinutes: 10 }).kind).toBe('raining');
  });
});

describe('rain under way', () => {
  it('ends at the first of two steps that are not rainy', () => {
    expect(getOutlook([0.2, 0, 0.2, 0.09, 0, 0.2]).endsAt).toBe(NOW + 15 * MINUTE_MS);
  });

  it('continues while the current step is a one-step pause', () => {
    expect(getOutlook([0.2, 0, 0.2], { elapsedMinutes: 5 }).kind).toBe('raining');
  });

  it('has no end when only the last step is dry', () => {
    expect(getOutlook(Array(24).fill(0.2)).endsAt).toBeNull();
  });
});

describe('no rainy step', () => {
  it('finds drizzle at three consecutive steps of 0.03 mm', () => {
    expect(getOutlook([0.05, 0.05, 0, 0.03, 0.03, 0.03]).drizzleAt).toBe(NOW + 15 * MINUTE_MS);
  });

  it('adds a forecast that contradicts an all-zero nowcast', () => {
    expect(getOutlook([], { forecast: WET_FORECAST }).forecastMm).toBe(2);
  });

  it('trusts a radar that reports any echo', () => {
    expect(getOutlook([0.01], { forecast: WET_FORECAST }).forecastMm).toBeNull();
  });

  it('ignores a forecast below 1 mm', () => {
    const forecast = createForecast([{ precipMm: 0.9 }, { precipMm: 0.9 }]);

    expect(getOutlook([], { forecast }).forecastMm).toBeNull();
  });
});

describe('fallback to the forecast', () => {
  it.each([
    [20, 'dry'],
    [21, 'forecast'],
    [65, 'forecast'],
  ])('with a run that is %i min old, the outlook is "%s"', (elapsedMinutes, expectedKind) => {
    expect(getOutlook([], { forecast: WET_FORECAST, elapsedMinutes }).kind).toBe(expectedKind);
  });

  it('weights each period by its share of the next 60 minutes', () => {
    const forecast = createForecast([{ precipMm: 4 }, { precipMm: 12, durationHours: 6 }]);

    expect(getRainOutlook({ forecast, nowcast: null }, NOW)).toEqual({
      kind: 'forecast',
      forecastMm: 3.5,
    });
  });

  it('makes no statement once the forecast has run out', () => {
    expect(getRainOutlook({ forecast: WET_FORECAST, nowcast: null }, NOW + 3 * HOUR_MS)).toBeNull();
  });
});
