import { expect, it } from 'vitest';
import { createThresholdChartLayout } from '../../../core/alerts/thresholdChart';
import { getThresholdPreview } from '../../../core/alerts/thresholdPreview';
import { createAlertContext } from './alertContext';

function createLayout(type, threshold, hours) {
  const preview = getThresholdPreview(type, createAlertContext({ hours }));
  return createThresholdChartLayout(preview, threshold, { width: 308, height: 100 });
}

it('draws a threshold far above the data at the top of the plot', () => {
  expect(createLayout('wind', 40, [{ gustMs: 5 }]).toY(40)).toBe(8);
});

it('draws a threshold far below the data clear of the axis', () => {
  expect(createLayout('frost', -20, [{ tempC: 10 }]).toY(-20)).toBeCloseTo(88);
});

it('starts the gust axis at zero', () => {
  expect(createLayout('wind', 17, [{ gustMs: 15 }]).toY(0)).toBe(100);
});

it('scales a constant temperature without a threshold', () => {
  expect(createLayout('frost', undefined, [{ tempC: 5 }, { tempC: 5 }]).toY(5)).toBe(8);
});

it('ends the curve where a short forecast ends', () => {
  expect(createLayout('frost', 0, Array(10).fill({})).series.at(-1).x).toBeCloseTo(20);
});
