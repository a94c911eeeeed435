import { getHourEnd, getPrecipitationRate, type ForecastHour } from '../forecast/forecast';
import { roundToDecimals } from '../math';
import { convertFromSi, UNIT_DEFINITIONS } from '../units/units';
import { getVisibleSpan, type ChartContext } from './chartContext';
import type { ValueScale } from './curves';
import type { ChartLabel } from './labels';
import { createLaneAbove } from './lanes';
import { createThresholdLabel, createValueAxis, formatTick, selectThresholds } from './valueAxis';

/** The part of the temperature lane that the highest bar can reach. */
const LANE_FRACTION = 0.5;
/** Just over 0.1 in/h. Keeps drizzle from looking like heavy rain. */
const MIN_FULL_SCALE_MM_PER_HOUR = 2.6;
/** A threshold is near the data up to this multiple of the highest rate. */
const MAX_THRESHOLD_RATIO = 2;
const BAR_WIDTH_FRACTION = 0.82;
const MIN_BAR_HEIGHT = 2;

export interface PrecipitationBar {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PrecipitationLayer {
  bars: PrecipitationBar[];
  ticks: ChartLabel[];
  thresholds: ChartLabel[];
}

/** The height is the rate and the width the duration, so the area is the amount. */
function createBar(context: ChartContext, hour: ForecastHour, toY: ValueScale): PrecipitationBar {
  const span = getVisibleSpan(context, { start: hour.time, end: getHourEnd(hour) });
  const width = span.width * BAR_WIDTH_FRACTION;
  const height = Math.max(MIN_BAR_HEIGHT, toY(0) - toY(getPrecipitationRate(hour)));
  return { x: span.x + (span.width - width) / 2, y: toY(0) - height, width, height };
}

export function createPrecipitationLayer(context: ChartContext): PrecipitationLayer {
  const { formatter, lanes, visibleHours } = context;
  const unit = UNIT_DEFINITIONS[formatter.units.precipUnit];
  const maxRate = Math.max(...visibleHours.map(getPrecipitationRate));
  const thresholds = selectThresholds(context, 'heavyRain').filter(
    (rate) => rate <= maxRate * MAX_THRESHOLD_RATIO,
  );
  const { toY, ticks } = createValueAxis(context, {
    lane: createLaneAbove(lanes.temperature.bottom, lanes.temperature.height * LANE_FRACTION),
    maxValue: Math.max(MIN_FULL_SCALE_MM_PER_HOUR, maxRate, ...thresholds),
    unit: { ...unit, symbol: formatter.formatPrecipitationRate(0).unit },
    color: 'primary',
  });
  return {
    bars: visibleHours
      .filter((hour) => hour.precipMm > 0)
      .map((hour) => createBar(context, hour, toY)),
    // Without bars, a number beside the curve would be read as a temperature.
    ticks: maxRate > 0 ? ticks : ticks.slice(0, 1),
    thresholds: thresholds.map((rate) => {
      const text = formatTick(context, roundToDecimals(convertFromSi(rate, unit), unit.decimals));
      return createThresholdLabel(context, { text, centerY: toY(rate), color: 'primary' });
    }),
  };
}
