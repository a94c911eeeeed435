import { describe, expect, it } from 'vitest';
import { createCrosshair, findNearestHour } from '../../../core/meteogram/crosshair';
import { createEntries, createTestMeteogram } from '../../support/meteogram';

describe('findNearestHour', () => {
  const { context } = createTestMeteogram(createEntries(60));

  it.each([
    [-40, 0],
    [25, 4],
    [31, 4],
    [32, 5],
    [900, 47],
  ])('at x=%d finds hour %d', (x, expectedIndex) => {
    expect(context.hours.indexOf(findNearestHour(context, x))).toBe(expectedIndex);
  });
});

describe('createCrosshair', () => {
  const geometry = createTestMeteogram([{}, { durationHours: 6 }]);
  const [firstHour, sixHourPeriod] = geometry.context.hours;

  it('spans the period of its hour', () => {
    expect(createCrosshair(geometry, sixHourPeriod).period).toEqual({ x: 7, width: 42 });
  });

  it('keeps its badge inside the chart', () => {
    expect(createCrosshair(geometry, firstHour).badge).toMatchObject({ text: '14:00', x: 0 });
  });
});
