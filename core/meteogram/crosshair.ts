import { getHourEnd, type ForecastHour } from '../forecast/forecast';
import { formatPeriod } from '../forecast/hourReading';
import { clamp } from '../math';
import { getVisibleSpan, type ChartContext, type HorizontalSpan } from './chartContext';
import { estimateTextWidth, findLabelBoundsNear, type LabelBounds } from './labels';
import type { MeteogramGeometry } from './meteogram';

const BADGE_PADDING = 7;

export interface CrosshairGeometry {
  /** The hour's period. The line is at its start, where the instant values apply. */
  period: HorizontalSpan;
  temperatureY: number;
  isFreezing: boolean;
  windY: number;
  /** Names the period on the time axis. */
  badge: HorizontalSpan & { text: string };
  /** The temperature labels that interrupt the line. */
  labelsOnLine: LabelBounds[];
  /** The hour labels that the badge replaces. */
  labelsUnderBadge: LabelBounds[];
}

/** The visible period whose start is nearest to `x`. */
export function findNearestHour({ visibleHours, toX }: ChartContext, x: number): ForecastHour {
  const getDistance = (hour: ForecastHour): number => Math.abs(Math.max(0, toX(hour.time)) - x);
  return visibleHours.reduce((nearest, hour) =>
    getDistance(hour) < getDistance(nearest) ? hour : nearest,
  );
}

export function createCrosshair(
  { context, temperature, wind, timeAxis }: MeteogramGeometry,
  hour: ForecastHour,
): CrosshairGeometry {
  const period = getVisibleSpan(context, { start: hour.time, end: getHourEnd(hour) });
  const text = formatPeriod(hour, context.place.timeZone, context.formatter);
  const width = estimateTextWidth(text, context.axisFontSize) + 2 * BADGE_PADDING;
  const x = clamp(period.x - width / 2, 0, context.width - width);
  return {
    period,
    temperatureY: temperature.getCurveY(period.x),
    isFreezing: hour.tempC < 0,
    windY: wind.getCurveY(period.x),
    badge: { text, x, width },
    labelsOnLine: findLabelBoundsNear(temperature.labels, period.x, period.x),
    labelsUnderBadge: findLabelBoundsNear(timeAxis.hourLabels, x, x + width),
  };
}
