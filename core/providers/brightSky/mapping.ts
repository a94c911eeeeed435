import type { GustForecast } from '../../forecast/gusts';
import { RequestError } from '../../http/requestError';
import { clamp } from '../../math';
import type { GridCrop, GridPosition } from '../../radar/grid';
import { RADAR_CACHE_MS, RADAR_UNITS_PER_MM, type Nowcast } from '../../radar/nowcast';
import type { RadarRun } from '../../radar/radarRun';
import { HOUR_MS, type Timestamp } from '../../time/duration';
import type { CompressedRadarResponse, PointRadarResponse, WeatherResponse } from './wire';

export function getNewestRunTime(frames: readonly { source: Timestamp }[]): Timestamp {
  return Math.max(...frames.map((frame) => frame.source));
}

/** Integer positions are cell centres. A position on the crop's outer edge selects the edge cell. */
function readCell(rows: readonly number[][], { x, y }: GridPosition): number {
  const row = rows[clamp(Math.round(y), 0, rows.length - 1)] ?? [];
  const value = row[clamp(Math.round(x), 0, row.length - 1)];
  if (value === undefined) {
    throw new RequestError('malformed', `Bright Sky radar frame has no cell at x=${x}, y=${y}`);
  }
  return value;
}

export function mapNowcast(response: PointRadarResponse, fetchedAt: Timestamp): Nowcast {
  return {
    fetchedAt,
    expiresAt: fetchedAt + RADAR_CACHE_MS,
    runTime: getNewestRunTime(response.radar),
    steps: response.radar.map((frame) => ({
      time: frame.timestamp,
      precipMm: readCell(frame.precipitation_5, response.latlon_position) / RADAR_UNITS_PER_MM,
    })),
  };
}

export function mapRadarRun(response: CompressedRadarResponse, crop: GridCrop): RadarRun {
  return {
    runTime: getNewestRunTime(response.radar),
    crop,
    frames: response.radar.map((frame) => ({
      time: frame.timestamp,
      isNowcast: frame.timestamp > frame.source,
      compressedCells: frame.precipitation_5,
    })),
  };
}

/** `wind_gust_speed` is the maximum of the hour before `timestamp`. */
export function mapGusts(response: WeatherResponse): GustForecast['gusts'] {
  return response.weather.flatMap(({ timestamp, wind_gust_speed: gustMs }) =>
    typeof gustMs === 'number' ? { time: timestamp - HOUR_MS, gustMs } : [],
  );
}
