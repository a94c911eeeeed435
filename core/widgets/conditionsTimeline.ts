import { formatCondition } from '../forecast/condition';
import { findDayAt, groupByDay, type ForecastDay } from '../forecast/days';
import { findHourAt, type ForecastHour } from '../forecast/forecast';
import type { Formatter } from '../i18n/formatter';
import { HOUR_MS } from '../time/duration';
import type { PlaceContext } from './placeContext';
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

export function buildConditionsTimeline({
  place,
  weather,
  formatter,
  interval,
}: PlaceContext): Timeline<WidgetConditions> {
  const hours = weather.forecast?.hours ?? [];
  const days = groupByDay(hours, place.timeZone);
  // In zones with a half-hour offset, a day starts within a forecast hour.
  const changeTimes = [...getStepTimes(interval, HOUR_MS), ...days.map((day) => day.start)];
  return buildTimeline(interval, changeTimes, (now) => {
    const hour = findHourAt(hours, now);
    const day = findDayAt(days, now);
    return hour && day ? formatConditions(hour, day, formatter) : null;
  });
}
