import { area, curveMonotoneX, line } from 'd3-shape';
import { getHourEnd, type ForecastHour } from '../forecast/forecast';
import type { ChartContext } from './chartContext';

/** A data value at a horizontal position. A series of them is strictly ascending in `x`. */
export interface SeriesPoint {
  x: number;
  value: number;
}

export type ValueScale = (value: number) => number;

const MIN_WEEK_POINT_DISTANCE = 8;

/** Linear between the points of `series`, and constant beyond its ends. */
export function interpolateValue(series: readonly SeriesPoint[], x: number): number {
  const nextIndex = series.findIndex((point) => point.x >= x);
  const next = series[nextIndex];
  const previous = series[nextIndex - 1];
  if (!next) return series.at(-1)?.value ?? 0;
  if (!previous || next.x === x) return next.value;
  return (
    previous.value + ((next.value - previous.value) * (x - previous.x)) / (next.x - previous.x)
  );
}

/** The part of `series` from `left` to `right`, with a point at each of the two. */
export function sliceSeries(
  series: readonly SeriesPoint[],
  left: number,
  right: number,
): SeriesPoint[] {
  return [
    { x: left, value: interpolateValue(series, left) },
    ...series.filter(({ x }) => x > left && x < right),
    { x: right, value: interpolateValue(series, right) },
  ];
}

/** Ends `series` with the plot, or earlier where an old forecast ends. */
export function clipToPlot(context: ChartContext, series: readonly SeriesPoint[]): SeriesPoint[] {
  const forecastEnd = Math.max(...context.visibleHours.map(getHourEnd));
  return sliceSeries(series, 0, Math.min(context.toX(forecastEnd), context.plotWidth));
}

/**
 * Hourly values are too dense for a legible curve across a week. Keeps both ends and `keyPoints`,
 * then the highest of the other points that lie far enough apart.
 */
export function simplifySeries(
  { range }: ChartContext,
  series: SeriesPoint[],
  keyPoints: readonly SeriesPoint[],
): SeriesPoint[] {
  if (range !== '7d') return series;
  const retainedXs = [...series.slice(0, 1), ...series.slice(-1), ...keyPoints].map(({ x }) => x);
  for (const { x } of [...series].sort((left, right) => right.value - left.value)) {
    if (retainedXs.every((other) => Math.abs(other - x) >= MIN_WEEK_POINT_DISTANCE))
      retainedXs.push(x);
  }
  return series.filter(({ x }) => retainedXs.includes(x));
}

/** The curve of one quantity across the plot. It always reaches the highest value. */
export function createSeries(
  context: ChartContext,
  getValue: (hour: ForecastHour) => number,
): SeriesPoint[] {
  const points = context.hours.map((hour) => ({
    x: context.toX(hour.time),
    value: getValue(hour),
  }));
  const series = clipToPlot(context, points);
  const peak = series.reduce((highest, point) => (point.value > highest.value ? point : highest));
  return simplifySeries(context, series, [peak]);
}

export function getValues(series: readonly SeriesPoint[]): number[] {
  return series.map((point) => point.value);
}

/** Monotone interpolation, so the curve never overshoots its data. */
export function createLinePath(series: readonly SeriesPoint[], toY: ValueScale): string {
  const generatePath = line<SeriesPoint>()
    .x((point) => point.x)
    .y((point) => toY(point.value))
    .curve(curveMonotoneX);
  return generatePath(series) ?? '';
}

export function createAreaPath(
  series: readonly SeriesPoint[],
  toTopY: ValueScale,
  toBottomY: ValueScale,
): string {
  const generatePath = area<SeriesPoint>()
    .x((point) => point.x)
    .y1((point) => toTopY(point.value))
    .y0((point) => toBottomY(point.value))
    .curve(curveMonotoneX);
  return generatePath(series) ?? '';
}
