import {
  getHourEnd,
  getPrecipitationRate,
  selectHours,
  type Forecast,
  type ForecastHour,
} from '../forecast/forecast';
import { getPrecipitationType } from '../radar/rainOutlook';
import { DAY_MS, floorToInterval, HOUR_MS, type Timestamp } from '../time/duration';
import { formatForecastAge } from './dataAgeTimeline';
import { formatNearbyTime, type PlaceContext } from './placeContext';
import type { WidgetRain } from './snapshot';

/** A lower rate rounds to the "no rain" of the app's forecast sentence. */
const MIN_WET_MM_PER_HOUR = 0.05;

type RainTexts = Pick<WidgetRain, 'text' | 'shortText' | 'headline'>;

function isWetHour(hour: ForecastHour): boolean {
  return getPrecipitationRate(hour) >= MIN_WET_MM_PER_HOUR;
}

function formatWetTexts(hour: ForecastHour, now: Timestamp, context: PlaceContext): RainTexts {
  const { t, formatPrecipitation, formatTime } = context.formatter;
  const type = t(`rain.type.${getPrecipitationType(context.weather.forecast, now)}`);
  const amount = formatPrecipitation(hour.precipMm).text;
  const time = formatTime(getHourEnd(hour), context.place.timeZone);
  return {
    text: t('widgets.rain.forecastWet', { amount, time }),
    shortText: t('widgets.rain.forecastWetShort', { type }),
    headline: amount,
  };
}

function formatDryTexts(
  hours: readonly ForecastHour[],
  now: Timestamp,
  context: PlaceContext,
): RainTexts {
  const { t } = context.formatter;
  const headline = t('widgets.rain.dry');
  const dryUntil = hours.find(isWetHour)?.time ?? Math.max(...hours.map(getHourEnd));
  if (dryUntil > floorToInterval(now, HOUR_MS) + DAY_MS) {
    return {
      text: t('widgets.rain.forecastDry'),
      shortText: t('widgets.rain.forecastDryShort'),
      headline,
    };
  }
  const time = formatNearbyTime(dryUntil, now, context);
  return {
    text: t('widgets.rain.forecastDryUntil', { time }),
    shortText: t('widgets.rain.forecastDryUntilShort', { time }),
    headline,
  };
}

/** Stays true until the hour of `now` ends. Null when `forecast` has ended. */
export function getForecastRain(
  forecast: Forecast,
  now: Timestamp,
  context: PlaceContext,
): WidgetRain | null {
  const hours = selectHours(forecast.hours, now, Infinity);
  const [currentHour] = hours;
  if (!currentHour) return null;
  const isWet = isWetHour(currentHour);
  return {
    isWet,
    ...(isWet ? formatWetTexts(currentHour, now, context) : formatDryTexts(hours, now, context)),
    countdown: null,
    bars: [],
    ageText: formatForecastAge(forecast, now, context),
  };
}
