import { describe, expect, it } from 'vitest';
import {
  getThresholdScale,
  stepDisplayValue,
  toDisplayValue,
} from '../../../core/alerts/thresholdScale';
import { METRIC_UNITS } from '../../support/factories';

function createScale(type, units = {}) {
  return getThresholdScale(type, { ...METRIC_UNITS, ...units });
}

describe('getThresholdScale', () => {
  it.each([
    ['frost', { tempUnit: 'C' }, [-20, 0, 5]],
    ['frost', { tempUnit: 'F' }, [-4, 32, 41]],
    ['heat', { tempUnit: 'C' }, [25, 30, 45]],
    ['heat', { tempUnit: 'F' }, [77, 86, 113]],
    ['wind', { windUnit: 'ms' }, [8, 17, 40]],
    ['wind', { windUnit: 'kmh' }, [29, 61, 144]],
    ['wind', { windUnit: 'kn' }, [16, 33, 77]],
    ['wind', { windUnit: 'mph' }, [18, 38, 89]],
    ['heavyRain', { precipUnit: 'mm' }, [2, 10, 50]],
    ['heavyRain', { precipUnit: 'in' }, [0.08, 0.39, 1.96]],
    ['rainSoon', { precipUnit: 'mm' }, [0.1, 0.1, 2]],
    ['rainSoon', { precipUnit: 'in' }, [0.004, 0.004, 0.078]],
  ])('gives %s in %j the minimum, default and maximum %j', (type, units, expected) => {
    const scale = createScale(type, units);
    expect([scale.min, toDisplayValue(scale.siLimits.default, scale), scale.max]).toEqual(expected);
  });
});

describe('stepDisplayValue', () => {
  it.each([
    ['wind', 60, 1, 65],
    ['wind', 61, 1, 65],
    ['wind', 61, -1, 60],
    ['frost', 0, -1, -1],
    ['frost', -1, 1, 0],
    ['frost', -2.5, -1, -3],
    ['rainSoon', 0.3, 1, 0.4],
  ])('steps %s from %d in direction %d to the multiple %d', (type, value, direction, expected) => {
    expect(stepDisplayValue(value, direction, createScale(type))).toBe(expected);
  });

  it('stops at the minimum', () => {
    expect(stepDisplayValue(30, -1, createScale('wind'))).toBe(29);
  });

  it('returns from far above the range to the maximum', () => {
    expect(stepDisplayValue(900, -1, createScale('wind'))).toBe(144);
  });
});
