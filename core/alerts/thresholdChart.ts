import { scaleLinear } from 'd3-scale';
import { sliceSeries, type SeriesPoint, type ValueScale } from '../meteogram/curves';
import type { Timestamp } from '../time/duration';
import type { AlertType } from './rule';
import type { RuleSample } from './samples';
import type { ThresholdPreview } from './thresholdPreview';

/** Room for the peak's marker above the highest value, in points. */
const TOP_PADDING = 8;
/** The share of a temperature range that is added below it, so the curve stays off the axis. */
const BOTTOM_MARGIN_FRACTION = 0.15;

/** The least height of the value axis in SI units, so that calm weather looks calm. */
const MIN_VALUE_RANGES: Record<AlertType, number> = {
  rainSoon: 0.3,
  frost: 6,
  heat: 6,
  wind: 8,
  heavyRain: 2,
};

export interface ThresholdChartLayout {
  width: number;
  height: number;
  toX: (time: Timestamp) => number;
  toY: ValueScale;
  /** One point per sample, extended to both ends of the data. */
  series: SeriesPoint[];
}

export function getSampleMidpoint({ time, endTime }: RuleSample): Timestamp {
  return (time + endTime) / 2;
}

function getValueDomain(type: AlertType, values: readonly number[]): [number, number] {
  const highest = Math.max(...values);
  if (type !== 'frost' && type !== 'heat') return [0, Math.max(highest, MIN_VALUE_RANGES[type])];
  const range = Math.max(highest - Math.min(...values), MIN_VALUE_RANGES[type]);
  return [highest - range * (1 + BOTTOM_MARGIN_FRACTION), highest];
}

/** The value axis always includes `threshold`. `preview` needs at least one sample. */
export function createThresholdChartLayout(
  { type, start, end, samples }: ThresholdPreview,
  threshold: number | undefined,
  { width, height }: { width: number; height: number },
): ThresholdChartLayout {
  const values = samples.map((sample) => sample.value).concat(threshold ?? []);
  const toX = scaleLinear([start, end], [0, width]).clamp(true);
  const toY = scaleLinear(getValueDomain(type, values), [height, TOP_PADDING]);
  const points = samples.map((sample) => ({
    x: toX(getSampleMidpoint(sample)),
    value: sample.value,
  }));
  return {
    width,
    height,
    toX,
    toY,
    series: sliceSeries(points, 0, toX(samples.at(-1)?.endTime ?? end)),
  };
}
