import { isForecastStale, MAX_FORECAST_AGE_MS, type Forecast } from '../forecast/forecast';
import type { Timestamp } from '../time/duration';
import { getDayNumber, getDayStart } from '../time/zonedTime';
import { formatNearbyTime, type PlaceContext } from './placeContext';
import type { WidgetDataAge } from './snapshot';
import { buildTimeline, getExpiryTime, type Timeline } from './timeline';

/** A clock time, because a relative age would be wrong until the system redraws the widget. */
export function formatForecastAge(
  forecast: Forecast,
  now: Timestamp,
  context: PlaceContext,
): string {
  const time = formatNearbyTime(forecast.fetchedAt, now, context);
  return context.formatter.t('widgets.updatedAt', { time });
}

export function buildDataAgeTimeline(context: PlaceContext): Timeline<WidgetDataAge> {
  const { timeZone } = context.place;
  const { forecast } = context.weather;
  const changeTimes = forecast
    ? [
        getDayStart(getDayNumber(forecast.fetchedAt, timeZone) + 1, timeZone),
        getExpiryTime(forecast.fetchedAt, MAX_FORECAST_AGE_MS),
      ]
    : [];
  return buildTimeline(
    context.interval,
    changeTimes,
    (now) =>
      forecast && {
        text: formatForecastAge(forecast, now, context),
        isStale: isForecastStale(forecast, now),
      },
  );
}
