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

interface LabeledPoint extends SeriesPoint {
  kind: keyof typeof LABEL_STYLES;
}

/** The shortest range has room for a value every two hours between the extremes. */
function selectIntermediatePoints(
  { hourWidth, range }: ChartContext,
  series: readonly SeriesPoint[],
  extremes: readonly SeriesPoint[],
): LabeledPoint[] {
  if (range !== '12h') return [];
  return series
    .filter((_, index) => index % 2 === 0)
    .filter((point) => extremes.every(({ x }) => Math.abs(x - point.x) > 1.5 * hourWidth))
    .map((point) => ({ ...point, kind: 'intermediate' }));
}

/** Labels that stay inside the plot and clear of the curve and of each other. */
export function createTemperatureLabels(
  context: ChartContext,
  series: readonly SeriesPoint[],
  extremes: readonly LabeledPoint[],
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

  const points = [...extremes, ...selectIntermediatePoints(context, series, extremes)];
  return removeOverlappingLabels(points.map(createLabel));
}
