import { describe, expect, it } from 'vitest';
import {
  formatDisplayValue,
  formatThresholdHint,
  parseThreshold,
} from '../../../core/alerts/thresholdInput';
import { getThresholdScale } from '../../../core/alerts/thresholdScale';
import {
  createTestFormatter,
  GERMAN_LOCALE,
  IMPERIAL_UNITS,
  METRIC_UNITS,
  normalizeSpaces,
} from '../../support/factories';

const FROST_SCALE = getThresholdScale('frost', METRIC_UNITS);
const WIND_SCALE = getThresholdScale('wind', METRIC_UNITS);

describe('parseThreshold', () => {
  it.each(['2,5', '2.5', ' 2,5 ', '+2.5', '2.50', '02,5', '\u00a02,5\n', '\u200e2.5', '２．５'])(
    'reads %j as 2.5',
    (text) => {
      expect(parseThreshold(text, FROST_SCALE).threshold).toBe(2.5);
    },
  );

  it.each(['-2', '−2', '–2', '- 2', '-2.', '-2,0'])('reads %j as −2', (text) => {
    expect(parseThreshold(text, FROST_SCALE).threshold).toBe(-2);
  });

  it('reads a fraction without its leading zero', () => {
    expect(parseThreshold('-,5', FROST_SCALE).threshold).toBe(-0.5);
  });

  it('reads a negative zero as zero', () => {
    expect(parseThreshold('-0', FROST_SCALE).threshold).toBe(0);
  });

  it.each(['−2\u00a0°C', '-2°', '-2c', '-2 ℃', '-2 ºC', '-2 Grad'])(
    'accepts the unit in %j',
    (text) => {
      expect(parseThreshold(text, FROST_SCALE).threshold).toBe(-2);
    },
  );

  it.each(['72', '72 km/h', '72kmh', '72 KPH'])('converts %j to 20 m/s', (text) => {
    expect(parseThreshold(text, WIND_SCALE).threshold).toBe(20);
  });

  it.each(['40 mph', '30 m/s', '50 %'])('rejects the other unit in %j', (text) => {
    expect(parseThreshold(text, WIND_SCALE).error).toBe('wrongUnit');
  });

  it.each(['', ' ', '-', ',', 'cold', '1,2,3', '1 2', '--2', '2-', '1e0', '0x1', 'Infinity'])(
    'rejects %j as not a number',
    (text) => {
      expect(parseThreshold(text, FROST_SCALE).error).toBe('notANumber');
    },
  );

  it.each(['5.1', '-20.1'])('rejects %j as out of range', (text) => {
    expect(parseThreshold(text, FROST_SCALE).error).toBe('outOfRange');
  });

  it('rejects more decimals than the threshold would reopen with', () => {
    expect(parseThreshold('2.25', FROST_SCALE).error).toBe('tooPrecise');
  });

  it('gives the exact 0.1 mm default for 0.004 in', () => {
    const scale = getThresholdScale('rainSoon', IMPERIAL_UNITS);
    expect(parseThreshold('0.004', scale).threshold).toBe(0.1);
  });
});

describe('formatDisplayValue', () => {
  it.each([
    [0, '0'],
    [-20, '−20'],
    [-2.5, '−2,5'],
  ])('formats %d °C as %j in German', (value, expected) => {
    const formatter = createTestFormatter({ locale: GERMAN_LOCALE });
    expect(formatDisplayValue(value, FROST_SCALE, formatter)).toBe(expected);
  });

  it('shows 3 decimals for rain soon in inches', () => {
    const scale = getThresholdScale('rainSoon', IMPERIAL_UNITS);
    expect(formatDisplayValue(0.02, scale, createTestFormatter())).toBe('0.020');
  });
});

describe('formatThresholdHint', () => {
  it.each([
    [null, '−20 to 5 °C'],
    ['notANumber', 'Enter a number from −20 to 5 °C.'],
    ['outOfRange', 'Choose a value from −20 to 5 °C.'],
    ['wrongUnit', 'Enter the value in °C.'],
    ['tooPrecise', 'Round to the nearest 0.1 °C.'],
  ])('formats the error %s as %j', (error, expected) => {
    expect(normalizeSpaces(formatThresholdHint(error, FROST_SCALE, createTestFormatter()))).toBe(
      expected,
    );
  });
});
