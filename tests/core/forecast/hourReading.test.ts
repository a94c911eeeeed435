import { describe, expect, it } from 'vitest';
import {
  describeHour,
  formatHourReading,
  formatPeriod,
  formatPrecipitationLabel,
} from '../../../core/forecast/hourReading';
import {
  BERLIN_ZONE,
  createHour,
  createTestFormatter,
  IMPERIAL_UNITS,
  normalizeSpaces,
} from '../../support/factories';

const formatter = createTestFormatter();

describe('formatHourReading', () => {
  it.each([
    [-0.4, '0°'],
    [-0.6, '−1°'],
  ])('shows %d °C as %s', (tempC, expected) => {
    expect(formatHourReading(createHour({ tempC }), formatter).temperature).toBe(expected);
  });

  it.each([
    [0, 'N'],
    [270, 'W'],
    [359, 'N'],
  ])('names a wind from %d° %s', (windDirDeg, expected) => {
    expect(formatHourReading(createHour({ windDirDeg }), formatter).windDirection).toBe(expected);
  });

  it.each([
    [2, '0.08 in'],
    [0.1, '<0.01 in'],
  ])('shows %d mm as %s', (precipMm, expected) => {
    const reading = formatHourReading(
      createHour({ precipMm }),
      createTestFormatter({ units: IMPERIAL_UNITS }),
    );

    expect(normalizeSpaces(reading.precipitation.text)).toBe(expected);
  });

  it('marks an estimated gust', () => {
    expect(formatHourReading(createHour({ windMs: 10 }), formatter).gust).toBe('~61');
  });

  it('does not mark a gust from a provider', () => {
    expect(formatHourReading(createHour({ gustMs: 17 }), formatter).gust).toBe('61');
  });
});

describe('formatPeriod', () => {
  it.each([
    [1, '14:00'],
    [6, '14:00–20:00'],
  ])('names a period of %d h %s', (durationHours, expected) => {
    expect(formatPeriod(createHour({ durationHours }), BERLIN_ZONE, formatter)).toBe(expected);
  });
});

describe('formatPrecipitationLabel', () => {
  it.each([
    [{ symbol: 'cloudy' }, 'Rain'],
    [{ symbol: 'lightsnow' }, 'Snow'],
    [{ durationHours: 6 }, 'Rain 6 h'],
  ])('labels %o as %s', (overrides, expected) => {
    expect(normalizeSpaces(formatPrecipitationLabel(createHour(overrides), formatter))).toBe(
      expected,
    );
  });
});

describe('describeHour', () => {
  it('names the period and all its values', () => {
    const hour = createHour({ durationHours: 6, precipMm: 6, symbol: 'rain' });

    expect(normalizeSpaces(describeHour(hour, BERLIN_ZONE, formatter))).toBe(
      'Sunday 14:00–20:00: Rain, 10 °C, precipitation 6.0 mm, wind SW 11 km/h, gusts 18 km/h (estimated), cloud 50 %',
    );
  });
});
