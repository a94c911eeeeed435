import type { ChartContext } from './chartContext';
import type { SeriesPoint } from './curves';

/** An extreme is unsurpassed for just over half a day on both sides: one high and low a day. */
const EXTREME_RADIUS_HOURS = 12.5;
/** A smaller rise or dip is not worth a label. */
const MIN_PROMINENCE_C = 1;

export interface TemperatureExtreme extends SeriesPoint {
  kind: 'high' | 'low';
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

  function isLocalExtreme(point: SeriesPoint): boolean {
    const isNear = ({ x }: SeriesPoint): boolean => Math.abs(x - point.x) <= radius;
    // The curve continues beyond its last point.
    if (point === series.at(-1) || rankedPoints.find(isNear) !== point) return false;
    return series
      .filter(isNear)
      .some(({ value }) => Math.abs(value - point.value) >= MIN_PROMINENCE_C);
  }

  return rankedPoints
    .filter((point, rank) => rank === 0 || isLocalExtreme(point))
    .map((point) => ({ ...point, kind }));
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
