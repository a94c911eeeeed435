import { describe, expect, it } from 'vitest';
import { roundToDecimals } from '../../core/math';

describe('roundToDecimals', () => {
  it('rounds halves away from zero', () => {
    expect([roundToDecimals(2.5, 0), roundToDecimals(-2.5, 0)]).toEqual([3, -3]);
  });

  it('never returns negative zero', () => {
    expect(roundToDecimals(-0.04, 1)).toBe(0);
  });
});
