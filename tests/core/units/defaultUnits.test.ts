import { describe, expect, it } from 'vitest';
import { getDefaultUnits } from '../../../core/units/defaultUnits';
import { ENGLISH_LOCALE, US_LOCALE } from '../../support/factories';

describe('getDefaultUnits', () => {
  it.each([
    ['DE', { tempUnit: 'C', precipUnit: 'mm', windUnit: 'kmh' }],
    ['US', { tempUnit: 'F', precipUnit: 'in', windUnit: 'mph' }],
    ['GB', { tempUnit: 'C', precipUnit: 'mm', windUnit: 'mph' }],
    ['NO', { tempUnit: 'C', precipUnit: 'mm', windUnit: 'ms' }],
    [null, { tempUnit: 'C', precipUnit: 'mm', windUnit: 'kmh' }],
  ])('follows the region %s', (regionCode, expected) => {
    expect(getDefaultUnits({ ...ENGLISH_LOCALE, regionCode })).toEqual(expected);
  });

  it("prefers the system's temperature unit to the region's", () => {
    expect(getDefaultUnits({ ...US_LOCALE, tempUnit: 'C' }).tempUnit).toBe('C');
  });
});
