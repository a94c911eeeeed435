import { getHourEnd } from '../forecast/forecast';
import { UNIT_DEFINITIONS } from '../units/units';
import { getVisibleSpan, type ChartContext } from './chartContext';
import {
  createAreaPath,
  createLinePath,
  createSeries,
  getValues,
  interpolateValue,
  sliceSeries,
  type SeriesPoint,
  type ValueScale,
} from './curves';
import { estimateTextWidth, type ChartLabel } from './labels';
import { createThresholdLabel, createValueAxis, selectThresholds } from './valueAxis';

/** Keeps a light breeze from looking like a storm. */
const MIN_FULL_SCALE_MS = 9;
/** A threshold is near the data up to this multiple of the strongest gust. */
const MAX_THRESHOLD_RATIO = 1.5;
const NOTE_FONT_SIZE = 10;

export interface WindLayer {
  linePath: string;
  /** The areas below the gusts and below the mean wind; the even-odd rule fills the band between. */
  gustBandPath: string;
  /** The upper edge of the band where gusts are estimated, and the note that explains it. */
  estimatedGusts: { path: string; note: ChartLabel } | null;
  ticks: ChartLabel[];
  thresholds: ChartLabel[];
  getCurveY(x: number): number;
}

/** The parts of `gusts` that belong to consecutive periods with an estimated gust. */
function sliceEstimatedParts(context: ChartContext, gusts: SeriesPoint[]): SeriesPoint[][] {
  const hours = context.visibleHours.filter((hour) => hour.isGustEstimated);
  const starts = hours.map((hour) => hour.time);
  const ends = hours.map(getHourEnd);
  const partEnds = ends.filter((end) => !starts.includes(end));
  return starts
    .filter((start) => !ends.includes(start))
    .map((start, index) => {
      const { x, width } = getVisibleSpan(context, { start, end: partEnds[index] ?? start });
      return sliceSeries(gusts, x, x + width);
    });
}

function createEstimatedGusts(
  context: ChartContext,
  gusts: SeriesPoint[],
  toY: ValueScale,
): WindLayer['estimatedGusts'] {
  const parts = sliceEstimatedParts(context, gusts);
  const firstPoint = parts[0]?.[0];
  if (!firstPoint) return null;
  const text = context.formatter.t('forecast.chart.estimatedGusts');
  const fontSize = NOTE_FONT_SIZE * context.textScale;
  const x = Math.min(firstPoint.x, context.plotWidth - estimateTextWidth(text, fontSize));
  const centerY = context.lanes.windNote.center;
  return {
    path: parts.map((part) => createLinePath(part, toY)).join(''),
    note: { text, x, centerY, anchor: 'start', fontSize, color: 'textSecondary' },
  };
}

export function createWindLayer(context: ChartContext): WindLayer {
  const { formatter, lanes } = context;
  const winds = createSeries(context, (hour) => hour.windMs);
  const gusts = createSeries(context, (hour) => hour.gustMs);
  const maxGustMs = Math.max(...getValues(gusts));
  const thresholds = selectThresholds(context, 'wind').filter(
    (gustMs) => gustMs <= maxGustMs * MAX_THRESHOLD_RATIO,
  );
  const { toY, ticks } = createValueAxis(context, {
    lane: lanes.wind,
    maxValue: Math.max(MIN_FULL_SCALE_MS, maxGustMs, ...thresholds),
    unit: UNIT_DEFINITIONS[formatter.units.windUnit],
    color: 'textSecondary',
  });
  return {
    linePath: createLinePath(winds, toY),
    gustBandPath: [gusts, winds]
      .map((series) => createAreaPath(series, toY, () => toY(0)))
      .join(''),
    estimatedGusts: createEstimatedGusts(context, gusts, toY),
    ticks,
    thresholds: thresholds.map((gustMs) => {
      const text = formatter.formatWindSpeed(gustMs).value;
      return createThresholdLabel(context, { text, centerY: toY(gustMs), color: 'danger' });
    }),
    getCurveY: (x) => toY(interpolateValue(winds, x)),
  };
}
