import { describe, expect, it } from 'vitest';
import { applyGustForecast, estimateGust, needsGustForecast } from '../../../core/forecast/gusts';
import { HOUR_MS } from '../../../core/time/duration';
import { createForecast, NOW } from '../../support/factories';

function applyGusts(hourOverrides, hourlyGustsMs) {
  const forecast = createForecast([hourOverrides]);
  const gusts = hourlyGustsMs.map((gustMs, index) => ({
    time: forecast.hours[0].time + index * HOUR_MS,
    gustMs,
  }));
  return applyGustForecast(forecast, { fetchedAt: NOW, expiresAt: NOW + HOUR_MS, gusts }).hours[0];
}

describe('estimateGust', () => {
  it('is 1.7 times the mean wind', () => {
    expect(estimateGust(11)).toBe(18.7);
  });
});

describe('needsGustForecast', () => {
  it('is true when a gust of the next 24 hours is estimated', () => {
    expect(needsGustForecast(createForecast([{ gustMs: 8 }, {}]), NOW)).toBe(true);
  });

  it('is false when only later gusts are estimated', () => {
    expect(needsGustForecast(createForecast([...Array(25).fill({ gustMs: 8 }), {}]), NOW)).toBe(
      false,
    );
  });
});

describe('applyGustForecast', () => {
  it("replaces an estimate with DWD's gust", () => {
    expect(applyGusts({}, [12])).toMatchObject({ gustMs: 12, isGustEstimated: false });
  });

  it("prefers MET Norway's own gust", () => {
    expect(applyGusts({ gustMs: 8 }, [12]).gustMs).toBe(8);
  });

  it('takes the maximum within a 6-hour period', () => {
    expect(applyGusts({ durationHours: 6 }, [7, 9, 14, 8, 7, 6, 30]).gustMs).toBe(14);
  });

  it('keeps the estimate when DWD covers only part of a period', () => {
    expect(applyGusts({ durationHours: 6, windMs: 10 }, [12, 12])).toMatchObject({
      gustMs: 17,
      isGustEstimated: true,
    });
  });

  it('never puts a gust below the mean wind', () => {
    expect(applyGusts({ windMs: 10 }, [6]).gustMs).toBe(10);
  });
});
