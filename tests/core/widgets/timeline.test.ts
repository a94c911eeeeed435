import { describe, expect, it } from 'vitest';
import { buildTimeline, getStepTimes, getTimelineValue } from '../../../core/widgets/timeline';

const INTERVAL = { start: 15, end: 50 };

describe('getStepTimes', () => {
  it('returns the multiples of the step inside the interval', () => {
    expect(getStepTimes(INTERVAL, 10)).toEqual([20, 30, 40]);
  });
});

describe('buildTimeline', () => {
  it('sorts the change times and ignores those outside the interval', () => {
    const timeline = buildTimeline(INTERVAL, [60, 30, 5, 20], (time) => time);
    expect(timeline.map((entry) => entry.time)).toEqual([15, 20, 30, 50]);
  });

  it('omits an entry that repeats the previous value', () => {
    const timeline = buildTimeline(INTERVAL, [20, 30, 40], (time) => ({ isLate: time >= 30 }));
    expect(timeline.map((entry) => entry.time)).toEqual([15, 30, 50]);
  });

  it('ends with null', () => {
    expect(buildTimeline(INTERVAL, [], () => 'dry').at(-1)).toEqual({ time: 50, value: null });
  });
});

describe('getTimelineValue', () => {
  const timeline = [
    { time: 10, value: 'first' },
    { time: 20, value: 'second' },
    { time: 30, value: null },
  ];

  it.each([
    [5, 'first'],
    [19, 'first'],
    [20, 'second'],
    [30, null],
  ])('at %d returns %s', (now, expected) => {
    expect(getTimelineValue(timeline, now)).toBe(expected);
  });
});
