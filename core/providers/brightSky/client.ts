import type { GustForecast } from '../../forecast/gusts';
import { createHttpClient, type HttpClientOptions } from '../../http/httpClient';
import {
  FORECAST_COORDINATE_DECIMALS,
  roundCoordinates,
  type Coordinates,
} from '../../places/coordinates';
import type { GridCrop } from '../../radar/grid';
import {
  getCurrentStepTime,
  RADAR_FUTURE_MS,
  RADAR_PAST_MS,
  type Nowcast,
} from '../../radar/nowcast';
import type { RadarRun } from '../../radar/radarRun';
import {
  DAY_MS,
  floorToInterval,
  HOUR_MS,
  SECOND_MS,
  toIsoString,
  type Timestamp,
} from '../../time/duration';
import { getNewestRunTime, mapGusts, mapNowcast, mapRadarRun } from './mapping';
import { compressedRadarSchema, pointRadarSchema, weatherSchema } from './wire';

export const BRIGHT_SKY_URL = 'https://api.brightsky.dev';
/** A run for the full grid reaches 11 MB. */
const RADAR_RUN_TIMEOUT_MS = 45 * SECOND_MS;
/** DWD issues its station forecast hourly. */
const GUST_CACHE_MS = HOUR_MS;
const GUST_HORIZON_MS = 7 * DAY_MS;

export interface RadarRunRequest {
  crop: GridCrop;
  /** Times of the first and the last frame, inclusive. */
  from: Timestamp;
  to: Timestamp;
  signal?: AbortSignal;
}

export interface BrightSkyClient {
  /** `coordinates` must be within radar coverage; elsewhere Bright Sky answers zeros or 404. */
  fetchNowcast(coordinates: Coordinates): Promise<Nowcast>;
  fetchRadarRun(request: RadarRunRequest): Promise<RadarRun>;
  /** Requests a single cell. */
  fetchNewestRunTime(): Promise<Timestamp>;
  fetchGustForecast(coordinates: Coordinates): Promise<GustForecast>;
}

function formatDateRange(from: Timestamp, to: Timestamp): { date: string; last_date: string } {
  return { date: toIsoString(from), last_date: toIsoString(to) };
}

export function createBrightSkyClient(options: HttpClientOptions): BrightSkyClient {
  const { clock } = options;
  const http = createHttpClient('Bright Sky', options);

  async function fetchNowcast({ lat, lon }: Coordinates): Promise<Nowcast> {
    const stepTime = getCurrentStepTime(clock.now());
    // Without explicit dates the response ends at +60 min.
    const dateRange = formatDateRange(stepTime - RADAR_PAST_MS, stepTime + RADAR_FUTURE_MS);
    const response = await http.sendRequest({
      path: '/radar',
      query: { lat, lon, distance: 1000, format: 'plain', ...dateRange },
    });
    return mapNowcast(response.parseJson(pointRadarSchema), clock.now());
  }

  async function fetchRadarRun({ crop, from, to, signal }: RadarRunRequest): Promise<RadarRun> {
    const response = await http.sendRequest({
      path: '/radar',
      query: {
        bbox: [crop.top, crop.left, crop.bottom, crop.right].join(','),
        ...formatDateRange(from, to),
      },
      timeoutMs: options.timeoutMs ?? RADAR_RUN_TIMEOUT_MS,
      signal,
    });
    return mapRadarRun(response.parseJson(compressedRadarSchema), crop);
  }

  async function fetchNewestRunTime(): Promise<Timestamp> {
    const response = await http.sendRequest({ path: '/radar', query: { bbox: '0,0,0,0' } });
    return getNewestRunTime(response.parseJson(compressedRadarSchema).radar);
  }

  async function fetchGustForecast(coordinates: Coordinates): Promise<GustForecast> {
    const hourStart = floorToInterval(clock.now(), HOUR_MS);
    const response = await http.sendRequest({
      path: '/weather',
      query: {
        ...roundCoordinates(coordinates, FORECAST_COORDINATE_DECIMALS),
        ...formatDateRange(hourStart, hourStart + GUST_HORIZON_MS),
        units: 'si',
      },
      // 404: DWD has no station within 50 km.
      acceptedStatuses: [404],
    });
    const gusts = response.status === 404 ? [] : mapGusts(response.parseJson(weatherSchema));
    const fetchedAt = clock.now();
    return { fetchedAt, expiresAt: fetchedAt + GUST_CACHE_MS, gusts };
  }

  return { fetchNowcast, fetchRadarRun, fetchNewestRunTime, fetchGustForecast };
}
