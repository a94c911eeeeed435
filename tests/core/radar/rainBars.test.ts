import { describe, expect, it } from 'vitest';
import { getRainBars } from '../../../core/radar/rainBars';
import { MINUTE_MS } from '../../../core/time/duration';
import { createNowcast, NOW } from '../../support/factories';

function getFirstBars(stepsMm) {
  return getRainBars(createNowcast(stepsMm), NOW).slice(0, stepsMm.length);
}

describe('getRainBars', () => {
  it('tells rain from drizzle and dry steps', () => {
    expect(getFirstBars([0, 0.09, 0.1]).map((bar) => bar.kind)).toEqual(['dry', 'drizzle', 'rain']);
  });

  it('keeps light rain low', () => {
    expect(getFirstBars([0.1, 0.2]).map((bar) => bar.height)).toEqual([0.25, 0.5]);
  });

  it('scales heavy rain to its highest step', () => {
    expect(getFirstBars([1, 4]).map((bar) => bar.height)).toEqual([0.25, 1]);
  });

  it('marks the steps beyond an older run as unknown', () => {
    const bars = getRainBars(createNowcast([]), NOW + 10 * MINUTE_MS);

    expect(bars.slice(22).map((bar) => bar.kind)).toEqual(['dry', 'unknown', 'unknown']);
  });
});
