import type { AlertRule } from '../alerts/rule';
import { selectHours, type ForecastHour } from '../forecast/forecast';
import type { TimeInterval } from '../forecast/sun';
import type { Formatter } from '../i18n/formatter';
import { clamp } from '../math';
import type { Place } from '../places/place';
import type { ChartRange } from '../settings/settings';
import { HOUR_MS, type Timestamp } from '../time/duration';
import { getChartInterval } from './chartInterval';
import { estimateTextWidth } from './labels';
import { createLanes, type ChartLanes } from './lanes';

const AXIS_FONT_SIZE = 11;
export const VALUE_AXIS_WIDTH = 34;
const MIN_HOUR_LABEL_GAP = 8;
const MAX_HOUR_LABEL_COUNT = 17;
/** Larger labels would leave no room for the data; the readout and the list scale further. */
const MAX_CHART_TEXT_SCALE = 1.3;
const HOUR_LABEL_STEPS = [1, 2, 3, 6, 12];

export interface MeteogramInput {
  place: Place;
  /** The whole forecast; periods outside the range shape the curves at the plot's edges. */
  hours: readonly ForecastHour[];
  rules: readonly AlertRule[];
  range: ChartRange;
  now: Timestamp;
  formatter: Formatter;
  width: number;
  height: number;
  fontScale: number;
}

/** The scales and dimensions that all layers share. */
export interface ChartContext extends MeteogramInput {
  interval: TimeInterval;
  visibleHours: ForecastHour[];
  /** The plot starts at x=0. The value axes take the rest of `width`. */
  plotWidth: number;
  hourWidth: number;
  /** Hours between two hour labels; undefined where none fit. */
  hourLabelStep: number | undefined;
  textScale: number;
  axisFontSize: number;
  lanes: ChartLanes;
  /** Linear, and not limited to the plot. */
  toX(time: Timestamp): number;
}

export interface HorizontalSpan {
  x: number;
  width: number;
}

export function createChartContext(input: MeteogramInput): ChartContext {
  const interval = getChartInterval(input.range, input.now);
  const textScale = clamp(input.fontScale, 1, MAX_CHART_TEXT_SCALE);
  const axisFontSize = AXIS_FONT_SIZE * textScale;
  const plotWidth = input.width - VALUE_AXIS_WIDTH * textScale;
  const toX = (time: Timestamp): number =>
    ((time - interval.start) / (interval.end - interval.start)) * plotWidth;
  const hourWidth = toX(interval.start + HOUR_MS);

  const widestHourLabel = input.formatter.locale.uses24HourClock ? '00' : '10 AM';
  const minLabelDistance = Math.max(
    estimateTextWidth(widestHourLabel, axisFontSize) + MIN_HOUR_LABEL_GAP,
    plotWidth / MAX_HOUR_LABEL_COUNT,
  );
  const hourLabelStep = HOUR_LABEL_STEPS.find((step) => step * hourWidth >= minLabelDistance);
  return {
    ...input,
    interval,
    visibleHours: selectHours(input.hours, interval.start, interval.end),
    plotWidth,
    hourWidth,
    hourLabelStep,
    textScale,
    axisFontSize,
    lanes: createLanes(input.height, textScale, hourLabelStep !== undefined),
    toX,
  };
}

/** The part of the plot that `interval` covers. */
export function getVisibleSpan(
  { toX, plotWidth }: ChartContext,
  interval: TimeInterval,
): HorizontalSpan {
  const x = clamp(toX(interval.start), 0, plotWidth);
  return { x, width: clamp(toX(interval.end), 0, plotWidth) - x };
}
