import { scaleLinear } from 'd3-scale';
import { findHourAt, getPrecipitationRate, type ForecastHour } from '../forecast/forecast';
import { getNightIntervals, type TimeInterval } from '../forecast/sun';
import { getTemperatureSeries } from '../forecast/temperatureSeries';
import type { Formatter } from '../i18n/formatter';
import { roundToDecimals } from '../math';
import { floorToInterval, HOUR_MS, MINUTE_MS, type Timestamp } from '../time/duration';
import { getZonedTime } from '../time/zonedTime';
import type { PlaceContext } from './placeContext';
import {
  GEOMETRY_DECIMALS,
  type ChartLabel,
  type ChartViewport,
  type WidgetMeteogram,
} from './snapshot';
import { buildTimeline, getStepTimes } from './timeline';

const VIEWPORT_HOURS = 24;
const TICK_INTERVAL_HOURS = 6;
/** Keeps a small change of temperature from filling the plot. */
const MIN_TEMPERATURE_RANGE_C = 6;
/** The rate of a full bar unless an hour has more, so that light rain looks light. */
const MIN_FULL_SCALE_MM_PER_HOUR = 2.5;

function getChartX(time: Timestamp, chartInterval: TimeInterval): number {
  return roundToDecimals((time - chartInterval.start) / HOUR_MS, GEOMETRY_DECIMALS);
}

/** Interpolates within 6-hour periods. */
function getCurve(hours: readonly ForecastHour[], times: readonly Timestamp[]): number[] {
  const series = getTemperatureSeries(hours);
  const getTempC = scaleLinear(
    series.map((sample) => sample.time),
    series.map((sample) => sample.tempC),
  ).clamp(true);
  return times.map((time) => roundToDecimals(getTempC(time), GEOMETRY_DECIMALS));
}

function getBars(hours: readonly ForecastHour[], times: readonly Timestamp[]): number[] {
  const rates = times.map((time) => {
    const hour = findHourAt(hours, time);
    return hour ? getPrecipitationRate(hour) : 0;
  });
  const fullScale = Math.max(MIN_FULL_SCALE_MM_PER_HOUR, ...rates);
  return rates.map((rate) => roundToDecimals(rate / fullScale, GEOMETRY_DECIMALS));
}

function getTicks(chartInterval: TimeInterval, { place, formatter }: PlaceContext): ChartLabel[] {
  return getStepTimes(chartInterval, HOUR_MS).flatMap((time) => {
    const { hour, minute } = getZonedTime(time, place.timeZone);
    if (hour % TICK_INTERVAL_HOURS !== 0) return [];
    return {
      x: getChartX(time - minute * MINUTE_MS, chartInterval),
      text: formatter.formatHour(time, place.timeZone),
    };
  });
}

/** Null when `curve` ends within the viewport. */
function getViewport(
  curve: readonly number[],
  minX: number,
  formatter: Formatter,
): ChartViewport | null {
  const maxX = minX + VIEWPORT_HOURS;
  if (maxX >= curve.length) return null;
  const temperaturesC = curve.slice(minX, maxX + 1);
  const highC = Math.max(...temperaturesC);
  const lowC = Math.min(...temperaturesC);
  const paddingC = Math.max(0, MIN_TEMPERATURE_RANGE_C - (highC - lowC)) / 2;
  const high = { x: curve.indexOf(highC, minX), text: formatter.formatDegrees(highC) };
  const low = { x: curve.indexOf(lowC, minX), text: formatter.formatDegrees(lowC) };
  return {
    minX,
    maxX,
    minY: roundToDecimals(lowC - paddingC, GEOMETRY_DECIMALS),
    maxY: roundToDecimals(highC + paddingC, GEOMETRY_DECIMALS),
    high,
    low: low.text === high.text ? null : low,
  };
}

export function buildMeteogram(context: PlaceContext): WidgetMeteogram {
  const { place, weather, formatter, interval } = context;
  const hours = weather.forecast?.hours ?? [];
  const start = floorToInterval(interval.start, HOUR_MS);
  const chartInterval = { start, end: interval.end + VIEWPORT_HOURS * HOUR_MS };
  const lastTime = hours.at(-1)?.time ?? -Infinity;
  const times = [start, ...getStepTimes(chartInterval, HOUR_MS)].filter((time) => time <= lastTime);
  const curve = getCurve(hours, times);
  return {
    curve,
    bars: getBars(hours, times),
    nights: getNightIntervals(place, chartInterval).map((night) => ({
      startX: getChartX(night.start, chartInterval),
      endX: getChartX(night.end, chartInterval),
    })),
    ticks: getTicks(chartInterval, context),
    viewports: buildTimeline(interval, times, (now) =>
      getViewport(curve, Math.floor((now - start) / HOUR_MS), formatter),
    ),
  };
}
