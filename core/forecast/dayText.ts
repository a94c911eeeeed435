import type { Formatter } from '../i18n/formatter';
import { MINUTE_MS } from '../time/duration';
import { formatCondition } from './condition';
import type { ForecastDay } from './days';
import type { ForecastOverview } from './overview';
import type { SunTimes } from './sun';

/** "Today, 11 April" or "Monday, 12 April" */
export function formatDayTitle(
  day: ForecastDay,
  { place, today }: ForecastOverview,
  { t, formatDate, formatWeekday }: Formatter,
): string {
  const isToday = day.start === today?.start;
  const name = isToday ? t('calendar.today') : formatWeekday(day.start, place.timeZone);
  return `${name}, ${formatDate(day.start, place.timeZone)}`;
}

/** "Monday, 12 April: Rain, high 17 °C, low 8 °C, precipitation 2.4 mm", for screen readers. */
export function describeDay(
  day: ForecastDay,
  overview: ForecastOverview,
  formatter: Formatter,
): string {
  return formatter.t('forecast.dayValues', {
    day: formatDayTitle(day, overview, formatter),
    condition: formatCondition(day.symbol, formatter),
    high: formatter.formatTemperature(day.highC).text,
    low: formatter.formatTemperature(day.lowC).text,
    precipitation: formatter.formatPrecipitation(day.precipMm).text,
  });
}

/** "Sunrise 06:32 · Sunset 19:58" and "13 h 26 min of daylight" */
export function formatSunTimes(
  sunTimes: SunTimes,
  timeZone: string,
  { t, formatTime }: Formatter,
): { title: string; message: string } {
  if (sunTimes.kind !== 'regular') {
    const { kind } = sunTimes;
    return { title: t(`forecast.sun.${kind}.title`), message: t(`forecast.sun.${kind}.message`) };
  }
  // Rounded first, so that the duration is the difference of the two displayed times.
  const sunriseMinute = Math.round(sunTimes.sunrise / MINUTE_MS);
  const sunsetMinute = Math.round(sunTimes.sunset / MINUTE_MS);
  const minuteCount = sunsetMinute - sunriseMinute;
  return {
    title: t('forecast.sun.times', {
      sunrise: formatTime(sunriseMinute * MINUTE_MS, timeZone),
      sunset: formatTime(sunsetMinute * MINUTE_MS, timeZone),
    }),
    message: t('forecast.sun.daylight', {
      hours: Math.floor(minuteCount / 60),
      minutes: minuteCount % 60,
    }),
  };
}
