import { scaleLinear } from 'd3-scale';
import { getTemperatureSeries } from '../forecast/temperatureSeries';
import type { ChartRange } from '../settings/settings';
import type { ChartContext } from './chartContext';
import {
  clipToPlot,
  createAreaPath,
  createLinePath,
  getValues,
  interpolateValue,
  simplifySeries,
  type ValueScale,
} from './curves';
import type { ChartColor, ChartLabel } from './labels';
import { findTemperatureExtremes } from './temperatureExtremes';
import { createTemperatureLabels, TEMPERATURE_LABEL_HEIGHT } from './temperatureLabels';
import { createThresholdLabel, selectThresholds } from './valueAxis';

/** Keeps a small change from filling the lane, and a week of days from looking like spikes. */
const MIN_DOMAIN_SPANS_C: Record<ChartRange, number> = { '12h': 6, '48h': 10, '7d': 15 };
const MAX_THRESHOLD_DISTANCE_C = 3;
/** The part of the lane that the curve and its labels leave to light precipitation. */
const PRECIPITATION_FRACTION = 0.1;
const THRESHOLD_COLORS = [
  { type: 'frost', color: 'temperatureLow' },
  { type: 'heat', color: 'temperatureHigh' },
] as const;

export interface TemperatureLayer {
  linePath: string;
  areaPath: string;
  /** The position of 0 °C within the lane; the lane's bottom when the curve never falls below. */
  freezingY: number;
  labels: ChartLabel[];
  thresholds: ChartLabel[];
  getCurveY(x: number): number;
}

function selectNearThresholds(
  context: ChartContext,
  valuesC: readonly number[],
): { tempC: number; color: ChartColor }[] {
  const minC = Math.min(...valuesC) - MAX_THRESHOLD_DISTANCE_C;
  const maxC = Math.max(...valuesC) + MAX_THRESHOLD_DISTANCE_C;
  return THRESHOLD_COLORS.flatMap(({ type, color }) =>
    selectThresholds(context, type).map((tempC) => ({ tempC, color })),
  ).filter(({ tempC }) => tempC >= minC && tempC <= maxC);
}

function createScale(
  { lanes, range, textScale }: ChartContext,
  valuesC: readonly number[],
): ValueScale {
  const minC = Math.min(...valuesC);
  const maxC = Math.max(...valuesC);
  const paddingC = Math.max(0, MIN_DOMAIN_SPANS_C[range] - (maxC - minC)) / 2;
  const { top, bottom, height } = lanes.temperature;
  const labelHeight = TEMPERATURE_LABEL_HEIGHT * textScale;
  return scaleLinear(
    [minC - paddingC, maxC + paddingC],
    [bottom - height * PRECIPITATION_FRACTION - labelHeight, top + labelHeight],
  );
}

export function createTemperatureLayer(context: ChartContext): TemperatureLayer {
  const samples = getTemperatureSeries(context.hours);
  const points = clipToPlot(
    context,
    samples.map(({ time, tempC }) => ({ x: context.toX(time), value: tempC })),
  );
  const extremes = findTemperatureExtremes(context, points);
  const series = simplifySeries(context, points, extremes);
  const { top, bottom } = context.lanes.temperature;
  const valuesC = getValues(series);
  const thresholds = selectNearThresholds(context, valuesC);
  const toY = createScale(context, [...valuesC, ...thresholds.map(({ tempC }) => tempC)]);
  return {
    linePath: createLinePath(series, toY),
    areaPath: createAreaPath(series, toY, () => bottom),
    freezingY: Math.min(...valuesC) < 0 ? Math.max(top, toY(0)) : bottom,
    labels: createTemperatureLabels(
      context,
      series,
      extremes.filter(({ isProminent }) => isProminent),
      toY,
    ),
    thresholds: thresholds.map(({ tempC, color }) => {
      const text = context.formatter.formatDegrees(tempC);
      return createThresholdLabel(context, { text, centerY: toY(tempC), color });
    }),
    getCurveY: (x) => toY(interpolateValue(series, x)),
  };
}
