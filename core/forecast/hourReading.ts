import type { Formatter } from '../i18n/formatter';
import type { FormattedQuantity } from '../i18n/valueFormatter';
import { formatCondition, parseSymbolCode } from './condition';
import { getHourEnd, type ForecastHour } from './forecast';

/** The values of one period as the readout and the list show them. */
export interface HourReading {
  temperature: string;
  precipitation: FormattedQuantity;
  wind: FormattedQuantity;
  windDirection: string;
  /** In the unit of `wind`; "~31" when estimated. */
  gust: string;
  /** "31 km/h (estimated)" */
  gustDescription: string;
  /** In percent. */
  cloud: string;
}

export function formatHourReading(hour: ForecastHour, formatter: Formatter): HourReading {
  const gust = formatter.formatWindSpeed(hour.gustMs);
  return {
    temperature: formatter.formatDegrees(hour.tempC),
    precipitation: formatter.formatPrecipitation(hour.precipMm),
    wind: formatter.formatWindSpeed(hour.windMs),
    windDirection: formatter.formatWindDirection(hour.windDirDeg),
    gust: hour.isGustEstimated ? `~${gust.value}` : gust.value,
    gustDescription: hour.isGustEstimated
      ? formatter.t('forecast.estimatedValue', { value: gust.text })
      : gust.text,
    cloud: formatter.formatNumber(hour.cloudPct, 0),
  };
}

/** "18:00" for an hour, "14:00–20:00" for a longer period. */
export function formatPeriod(
  hour: ForecastHour,
  timeZone: string,
  { formatTime }: Formatter,
): string {
  const start = formatTime(hour.time, timeZone);
  return hour.durationHours === 1 ? start : `${start}–${formatTime(getHourEnd(hour), timeZone)}`;
}

/** "Rain" for an hour, "Rain 6 h" for a longer period. */
export function formatPrecipitationLabel(hour: ForecastHour, { t }: Formatter): string {
  const isSnow = parseSymbolCode(hour.symbol).precipitation?.type === 'snow';
  const type = t(isSnow ? 'rain.type.snow' : 'rain.type.rain');
  if (hour.durationHours === 1) return type;
  return t('forecast.readout.periodTotal', { type, hours: hour.durationHours });
}

/** All values of `hour` in words, for screen readers and large text. */
export function describeHourValues(hour: ForecastHour, formatter: Formatter): string {
  const { t, formatTemperature } = formatter;
  const { precipitation, wind, windDirection, gustDescription, cloud } = formatHourReading(
    hour,
    formatter,
  );
  return t('forecast.hourValues', {
    condition: formatCondition(hour.symbol, formatter),
    temperature: formatTemperature(hour.tempC).text,
    precipitation: precipitation.text,
    wind: wind.text,
    windDirection,
    gust: gustDescription,
    cloud,
  });
}

/** "Monday 18:00: Rain, 14 °C, precipitation 2.8 mm, …" */
export function describeHour(hour: ForecastHour, timeZone: string, formatter: Formatter): string {
  const weekday = formatter.formatWeekday(hour.time, timeZone);
  return `${weekday} ${formatPeriod(hour, timeZone, formatter)}: ${describeHourValues(hour, formatter)}`;
}
