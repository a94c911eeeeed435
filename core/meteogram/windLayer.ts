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
} from './curves';
import type { ChartLabel } from './labels';
import { createThresholdLabel, createValueAxis, selectThresholds } from './valueAxis';

/** Keeps a light breeze from looking like a storm. */
const MIN_FULL_SCALE_MS = 9;
/** A threshold is near the data up to this multiple of the strongest gust. */
const MAX_THRESHOLD_RATIO = 1.5;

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

function createEstimateNote({
  formatter,
  lanes,
  plotWidth,
  axisFontSize,
}: ChartContext): ChartLabel {
  return {
    text: formatter.t('forecast.chart.estimatedGusts'),
    x: plotWidth,
    centerY: lanes.windNote.center,
    anchor: 'end',
    fontSize: axisFontSize - 1,
    color: 'textSecondary',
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
  const estimatedPath = sliceEstimatedParts(context, gusts)
    .map((part) => createLinePath(part, toY))
    .join('');
  return {
    linePath: createLinePath(winds, toY),
    gustBandPath: [gusts, winds]
      .map((series) => createAreaPath(series, toY, () => toY(0)))
      .join(''),
    estimatedGusts: estimatedPath
      ? { path: estimatedPath, note: createEstimateNote(context) }
      : null,
    ticks,
    thresholds: thresholds.map((gustMs) => {
      const text = formatter.formatWindSpeed(gustMs).value;
      return createThresholdLabel(context, { text, centerY: toY(gustMs), color: 'danger' });
    }),
    getCurveY: (x) => toY(interpolateValue(winds, x)),
  };
}
