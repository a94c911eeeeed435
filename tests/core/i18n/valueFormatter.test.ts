import { describe, expect, it } from 'vitest';
import {
  createTestFormatter,
  GERMAN_LOCALE,
  IMPERIAL_UNITS,
  METRIC_UNITS,
  normalizeSpaces,
} from '../../support/factories';

const metric = createTestFormatter();
const imperial = createTestFormatter({ units: IMPERIAL_UNITS });
const german = createTestFormatter({ locale: GERMAN_LOCALE });

describe('formatDegrees', () => {
  it('never writes a negative zero', () => {
    expect(metric.formatDegrees(-0.4)).toBe('0°');
  });

  it('writes a true minus sign', () => {
    expect(metric.formatDegrees(-0.6)).toBe('−1°');
  });

  it('converts to Fahrenheit', () => {
    expect(imperial.formatDegrees(10)).toBe('50°');
  });
});

describe('formatTemperature', () => {
  it('joins value and unit with a no-break space', () => {
    expect(metric.formatTemperature(-3)).toEqual({ value: '−3', unit: '°C', text: '−3\u00a0°C' });
  });
});

describe('formatPrecipitation', () => {
  it.each([
    [6, '6.0 mm', metric],
    [0.04, '<0.1 mm', metric],
    [2.4, '2,4 mm', german],
    [2, '0.08 in', imperial],
    [0.1, '<0.01 in', imperial],
    [0, '0.00 in', imperial],
  ])('writes %d mm as "%s"', (precipMm, expected, formatter) => {
    expect(normalizeSpaces(formatter.formatPrecipitation(precipMm).text)).toBe(expected);
  });
});

describe('formatPrecipitationRate', () => {
  it('writes the unit per hour', () => {
    expect(normalizeSpaces(imperial.formatPrecipitationRate(10).text)).toBe('0.39 in/h');
  });
});

describe('formatWindSpeed', () => {
  it.each([
    ['17 m/s', 'ms'],
    ['61 km/h', 'kmh'],
    ['33 kn', 'kn'],
    ['38 mph', 'mph'],
  ])('writes 17 m/s as "%s"', (expected, windUnit) => {
    const formatter = createTestFormatter({ units: { ...METRIC_UNITS, windUnit } });

    expect(normalizeSpaces(formatter.formatWindSpeed(17).text)).toBe(expected);
  });
});

describe('formatWindDirection', () => {
  it.each([
    [0, 'N'],
    [22, 'N'],
    [23, 'NE'],
    [270, 'W'],
    [359, 'N'],
  ])('names %i° %s', (windDirDeg, expected) => {
    expect(metric.formatWindDirection(windDirDeg)).toBe(expected);
  });

  it('names east "O" in German', () => {
    expect(german.formatWindDirection(90)).toBe('O');
  });
});
