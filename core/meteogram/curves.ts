import { area, curveMonotoneX, line } from 'd3-shape';
import { getHourEnd, type ForecastHour } from '../forecast/forecast';
import type { ChartContext } from './chartContext';

/** A data value at a horizontal position. A series of them is strictly ascending in `x`. */
export interface SeriesPoint {
  x: number;
  value: number;
}

export type ValueScale = (value: number) => number;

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

export function createSeries(
  context: ChartContext,
  getValue: (hour: ForecastHour) => number,
): SeriesPoint[] {
  const series = context.hours.map((hour) => ({
    x: context.toX(hour.time),
    value: getValue(hour),
  }));
  return clipToPlot(context, series);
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
