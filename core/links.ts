import { toIsoString, type Timestamp } from './time/duration';

export const URL_SCHEME = 'nieselo';

/** The route that selects a place and opens its forecast, optionally highlighting the hour at `time`. */
export function getForecastPath(placeId: string, time?: Timestamp): string {
  const query = time === undefined ? '' : `?time=${encodeURIComponent(toIsoString(time))}`;
  return `/forecast/${placeId}${query}`;
}

/** `getForecastPath` as a URL that opens the app from a widget or a live activity. */
export function getForecastUrl(placeId: string, time?: Timestamp): string {
  return `${URL_SCHEME}:/${getForecastPath(placeId, time)}`;
}
