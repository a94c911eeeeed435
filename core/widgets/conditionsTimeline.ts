import { formatCondition } from '../forecast/condition';
import { getCurrentSymbol } from '../forecast/currentSymbol';
import { findDayAt, groupByDay, type ForecastDay } from '../forecast/days';
import { findHourAt, type ForecastHour } from '../forecast/forecast';
import type { Formatter } from '../i18n/formatter';
import { HOUR_MS, type Timestamp } from '../time/duration';
import type { PlaceContext } from './placeContext';
import { getRadarChangeTimes, getValidNowcast } from './radarValidity';
import type { WidgetConditions } from './snapshot';
import { buildTimeline, getStepTimes, type Timeline } from './timeline';

function formatConditions(
  hour: ForecastHour,
  day: ForecastDay,
  formatter: Formatter,
): WidgetConditions {
  const { t, formatDegrees, formatWindDirection, formatWindSpeed } = formatter;
  return {
    temperature: formatDegrees(hour.tempC),
    symbol: hour.symbol,
    condition: formatCondition(hour.symbol, formatter),
    high: formatDegrees(day.highC),
    low: formatDegrees(day.lowC),
    wind: t('widgets.wind', {
      direction: formatWindDirection(hour.windDirDeg),
      speed: formatWindSpeed(hour.windMs).text,
    }),
  };
}

function getWidgetSymbol(hour: ForecastHour, now: Timestamp, context: PlaceContext): string {
  const validNowcast = getValidNowcast(context, now);
  // Replacing `runTime` lifts the app's shorter age limit, so the symbol agrees with the rain text.
  const nowcast = validNowcast && { ...validNowcast, runTime: now };
  return getCurrentSymbol(hour, { ...context.weather, nowcast }, now);
}

export function buildConditionsTimeline(context: PlaceContext): Timeline<WidgetConditions> {
  const { place, weather, formatter, interval } = context;
  const hours = weather.forecast?.hours ?? [];
  const days = groupByDay(hours, place.timeZone);
  const changeTimes = [
    ...getStepTimes(interval, HOUR_MS),
    ...getRadarChangeTimes(context),
    // In zones with a half-hour offset, a day starts within a forecast hour.
    ...days.map((day) => day.start),
  ];
  return buildTimeline(interval, changeTimes, (now) => {
    const hour = findHourAt(hours, now);
    const day = findDayAt(days, now);
    if (!hour || !day) return null;
    const symbol = getWidgetSymbol(hour, now, context);
    return formatConditions({ ...hour, symbol }, day, formatter);
  });
}
