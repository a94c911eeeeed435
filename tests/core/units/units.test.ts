import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { roundToDecimals } from '../../../core/math';
import { convertFromSi, convertToSi, UNIT_DEFINITIONS } from '../../../core/units/units';

describe('convertFromSi', () => {
  it.each([
    [10, 50, 'F'],
    [-40, -40, 'F'],
    [25.4, 1, 'in'],
    [10, 36, 'kmh'],
    [10, 19.4384, 'kn'],
    [10, 22.3694, 'mph'],
  ])('converts %d to %d %s', (siValue, expected, unit) => {
    expect(convertFromSi(siValue, UNIT_DEFINITIONS[unit])).toBeCloseTo(expected, 6);
  });
});

describe('convertToSi', () => {
  it.each(Object.entries(UNIT_DEFINITIONS))('round-trips displayed values in %s', (_, unit) => {
    const displayedValues = fc
      .integer({ min: -2000, max: 2000 })
      .map((digits) => digits / 10 ** unit.decimals);

    fc.assert(
      fc.property(displayedValues, (value) => {
        const converted = convertFromSi(convertToSi(value, unit), unit);
        expect(roundToDecimals(converted, unit.decimals)).toBe(value);
      }),
      { seed: 1 },
    );
  });
});
