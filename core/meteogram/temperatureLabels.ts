import { clamp } from '../math';
import type { ChartContext } from './chartContext';
import { getValues, sliceSeries, type SeriesPoint, type ValueScale } from './curves';
import { estimateTextWidth, removeOverlappingLabels, type ChartLabel } from './labels';

const LABEL_STYLES = {
  high: { color: 'temperatureHigh', fontSize: 13, isBold: true },
  low: { color: 'temperatureLow', fontSize: 13, isBold: true },
  intermediate: { color: 'textSecondary', fontSize: 12, isBold: false },
} as const;
const CURVE_DISTANCE = 5.5;
/** The room that a label needs above or below the curve, at a text scale of 1. */
export const TEMPERATURE_LABEL_HEIGHT = 22;
/** An extreme is unsurpassed this long before and after, which leaves one high and low a day. */
const EXTREME_RADIUS_HOURS = 9;

type LabelKind = keyof typeof LABEL_STYLES;

interface LabeledPoint extends SeriesPoint {
  kind: LabelKind;
}

/** The local extremes of one kind, the most pronounced first. Of equal values the earliest counts. */
function findExtremes(
  series: readonly SeriesPoint[],
  kind: 'high' | 'low',
  radius: number,
): LabeledPoint[] {
  const sign = kind === 'high' ? 1 : -1;
  const rankedPoints = [...series].sort(
    (left, right) => sign * (right.value - left.value) || left.x - right.x,
  );
  return rankedPoints
    .filter((point) => rankedPoints.find(({ x }) => Math.abs(x - point.x) <= radius) === point)
    .filter((point, rank) => rank === 0 || point !== series.at(-1))
    .map((point) => ({ ...point, kind }));
}

/** In the order of their priority. */
function selectLabeledPoints(
  { hourWidth, plotWidth, range }: ChartContext,
  series: readonly SeriesPoint[],
): LabeledPoint[] {
  const radius = Math.min(EXTREME_RADIUS_HOURS * hourWidth, plotWidth / 3);
  const highs = findExtremes(series, 'high', radius);
  // On a flat stretch the same point is both.
  const lows = findExtremes(series, 'low', radius).filter((low) =>
    highs.every((high) => high.x !== low.x),
  );
  const extremes = [...highs, ...lows];
  if (range !== '12h') return extremes;

  const intermediates = series
    .filter((_, index) => index % 2 === 0)
    .filter((point) => extremes.every(({ x }) => Math.abs(x - point.x) > 1.5 * hourWidth))
    .map((point) => ({ ...point, kind: 'intermediate' as const }));
  return [...extremes, ...intermediates];
}

/** Labels that stay inside the plot and clear of the curve and of each other. */
export function createTemperatureLabels(
  context: ChartContext,
  series: readonly SeriesPoint[],
  toY: ValueScale,
): ChartLabel[] {
  function createLabel({ kind, ...point }: LabeledPoint): ChartLabel {
    const text = context.formatter.formatDegrees(point.value);
    const fontSize = LABEL_STYLES[kind].fontSize * context.textScale;
    const halfWidth = estimateTextWidth(text, fontSize) / 2;
    const x = clamp(point.x, halfWidth, context.plotWidth - halfWidth);
    const coveredValues = getValues(sliceSeries(series, x - halfWidth, x + halfWidth));
    const offset = CURVE_DISTANCE + fontSize / 2;
    const centerY =
      kind === 'low'
        ? toY(Math.min(...coveredValues)) + offset
        : toY(Math.max(...coveredValues)) - offset;
    return { ...LABEL_STYLES[kind], text, x, centerY, anchor: 'middle', fontSize };
  }

  return removeOverlappingLabels(selectLabeledPoints(context, series).map(createLabel));
}
