import { describe, expect, it } from 'vitest';
import { getCurrentSymbol } from '../../../core/forecast/currentSymbol';
import { MINUTE_MS } from '../../../core/time/duration';
import { createForecast, createNowcast, NOW } from '../../support/factories';

function getSymbol(hourOverrides, nowcast) {
  const forecast = createForecast([hourOverrides, hourOverrides]);
  return getCurrentSymbol(forecast.hours[0], { forecast, nowcast }, NOW);
}

describe('getCurrentSymbol', () => {
  it('is cloudy until steady rain begins', () => {
    expect(getSymbol({ symbol: 'rain' }, createNowcast([0, 0, 0.3]))).toBe('cloudy');
  });

  it('is partly cloudy between showers', () => {
    expect(getSymbol({ symbol: 'rainshowers_night' }, createNowcast([]))).toBe(
      'partlycloudy_night',
    );
  });

  it('shows rain that only the radar knows of', () => {
    expect(getSymbol({ symbol: 'fair_day' }, createNowcast([0.3]))).toBe('rain');
  });

  it('keeps snow while the radar shows precipitation', () => {
    expect(getSymbol({ symbol: 'snow' }, createNowcast([0.3]))).toBe('snow');
  });

  it('keeps light rain while the radar shows drizzle', () => {
    expect(getSymbol({ symbol: 'lightrain' }, createNowcast([0.04]))).toBe('lightrain');
  });

  it('keeps the forecast during a likely radar outage', () => {
    expect(getSymbol({ symbol: 'rain', precipMm: 2 }, createNowcast([]))).toBe('rain');
  });

  it('keeps the forecast when the radar run is stale', () => {
    expect(getSymbol({ symbol: 'rain' }, createNowcast([], NOW - 25 * MINUTE_MS))).toBe('rain');
  });
});
