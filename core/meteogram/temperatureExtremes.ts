import type { ChartContext } from './chartContext';
import type { SeriesPoint } from './curves';

/** An extreme is unsurpassed this long on both sides, which leaves one high and low a day. */
const EXTREME_RADIUS_HOURS = 9.5;
const MIN_PROMINENCE_C = 1.5;

export interface TemperatureExtreme extends SeriesPoint {
  kind: 'high' | 'low';
  /** False for a rise or dip that is too small for a label. */
  isProminent: boolean;
}

/** The overall extreme, then the local ones. Of equal values the earliest counts. */
function findExtremes(
  series: readonly SeriesPoint[],
  kind: TemperatureExtreme['kind'],
  radius: number,
): TemperatureExtreme[] {
  const sign = kind === 'high' ? 1 : -1;
  const rankedPoints = [...series].sort(
    (left, right) => sign * (right.value - left.value) || left.x - right.x,
  );
  return rankedPoints.flatMap((point, rank) => {
    if (rank === 0) return { ...point, kind, isProminent: true };
    const isNear = ({ x }: SeriesPoint): boolean => Math.abs(x - point.x) <= radius;
    // The curve continues beyond its last point, so that is no turning point.
    if (point === series.at(-1) || rankedPoints.find(isNear) !== point) return [];
    const isProminent = series
      .filter(isNear)
      .some(({ value }) => Math.abs(value - point.value) >= MIN_PROMINENCE_C);
    return { ...point, kind, isProminent };
  });
}

export function findTemperatureExtremes(
  { hourWidth, plotWidth }: ChartContext,
  series: readonly SeriesPoint[],
): TemperatureExtreme[] {
  const radius = Math.min(EXTREME_RADIUS_HOURS * hourWidth, plotWidth / 5);
  const highs = findExtremes(series, 'high', radius);
  // At a constant temperature the same point is both.
  const lows = findExtremes(series, 'low', radius).filter((low) =>
    highs.every((high) => high.x !== low.x),
  );
  return [...highs, ...lows];
}
