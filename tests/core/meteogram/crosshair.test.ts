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

  it('hides both hour labels that its badge partly covers', () => {
    const twoDays = createTestMeteogram(createEntries(48));
    // 03:00 lies between the labels "00" and "06".
    const hour = twoDays.context.hours[13];

    expect(createCrosshair(twoDays, hour).labelsUnderBadge).toHaveLength(2);
  });

  it.each([
    [15, 1],
    [20, 0],
  ])('at hour %d has %d gaps for the label of a low at hour 15', (hourIndex, expectedCount) => {
    const frost = createTestMeteogram(
      createEntries(48, (index) => ({ tempC: Math.abs(index - 15) - 3 })),
    );
    const hour = frost.context.hours[hourIndex];

    expect(createCrosshair(frost, hour).labelsOnLine).toHaveLength(expectedCount);
  });
});
