import { prependElapsedHours, type Forecast } from '../../forecast/forecast';
import { createHttpClient, type HttpClientOptions } from '../../http/httpClient';
import {
  FORECAST_COORDINATE_DECIMALS,
  roundCoordinates,
  type Coordinates,
} from '../../places/coordinates';
import type { Logger } from '../../services/system';
import { MINUTE_MS, type Timestamp } from '../../time/duration';
import { mapTimeSeries } from './mapping';
import { locationForecastSchema } from './wire';

export const MET_NORWAY_URL = 'https://api.met.no';
const DEFAULT_LIFETIME_MS = 30 * MINUTE_MS;

export interface MetNorwayClient {
  /** Returns `cached` without a request until it expires, as MET Norway's terms require. */
  fetchForecast(coordinates: Coordinates, cached?: Forecast): Promise<Forecast>;
}

/** Measures `Expires` against the response's `Date`, so that a wrong phone clock has no effect. */
function getExpiry(headers: Headers, now: Timestamp): Timestamp {
  const serverNow = Date.parse(headers.get('Date') ?? '') || now;
  const lifetimeMs = Date.parse(headers.get('Expires') ?? '') - serverNow;
  return now + (lifetimeMs > 0 ? lifetimeMs : DEFAULT_LIFETIME_MS);
}

export function createMetNorwayClient(options: HttpClientOptions, logger: Logger): MetNorwayClient {
  const http = createHttpClient('MET Norway', options);

  async function fetchForecast(coordinates: Coordinates, cached?: Forecast): Promise<Forecast> {
    if (cached && options.clock.now() < cached.expiresAt) return cached;

    const response = await http.sendRequest({
      // "compact" has no gusts and no 6-hour temperature extremes.
      path: '/weatherapi/locationforecast/2.0/complete',
      query: roundCoordinates(coordinates, FORECAST_COORDINATE_DECIMALS),
      headers: cached?.lastModified ? { 'If-Modified-Since': cached.lastModified } : {},
      acceptedStatuses: cached ? [304] : [],
    });
    const fetchedAt = options.clock.now();
    const expiresAt = getExpiry(response.headers, fetchedAt);
    if (cached && response.status === 304) return { ...cached, fetchedAt, expiresAt };
    if (response.status === 203)
      logger.warn('MET Norway marks Locationforecast 2.0 as deprecated (HTTP 203)');

    const hours = mapTimeSeries(response.parseJson(locationForecastSchema).properties.timeseries);
    return {
      fetchedAt,
      expiresAt,
      lastModified: response.headers.get('Last-Modified'),
      hours: prependElapsedHours(hours, cached?.hours ?? []),
    };
  }

  return { fetchForecast };
}
