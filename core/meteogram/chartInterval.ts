import type { TimeInterval } from '../forecast/sun';
import { CHART_RANGES, type ChartRange } from '../settings/settings';
import { floorToInterval, HOUR_MS, type Timestamp } from '../time/duration';

const RANGE_HOURS: Record<ChartRange, number> = { '12h': 12, '48h': 48, '7d': 168 };

/** Starts with the current hour. */
export function getChartInterval(range: ChartRange, now: Timestamp): TimeInterval {
  const start = floorToInterval(now, HOUR_MS);
  return { start, end: start + RANGE_HOURS[range] * HOUR_MS };
}

/** `preferredRange` if it contains `time`, else the shortest range that does. */
export function findRangeContaining(
  time: Timestamp,
  preferredRange: ChartRange,
  now: Timestamp,
): ChartRange | undefined {
  return [preferredRange, ...CHART_RANGES].find((range) => {
    const { start, end } = getChartInterval(range, now);
    return start <= time && time < end;
  });
}
