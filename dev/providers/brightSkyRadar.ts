import { strFromU8, zlibSync } from 'fflate';
import { roundToDecimals } from '../../core/math';
import type { Coordinates } from '../../core/places/coordinates';
import {
  findGridCell,
  FULL_GRID,
  getCropSize,
  projectToGrid,
  unprojectFromGrid,
  type GridCrop,
} from '../../core/radar/grid';
import { getCurrentStepTime, RADAR_FUTURE_MS, RADAR_STEP_MS } from '../../core/radar/nowcast';
import { HOUR_MS, MINUTE_MS, type Timestamp } from '../../core/time/duration';
import { simulateRadarFrames } from '../weather/radarFrames';
import {
  createJsonResponse,
  formatUtcTime,
  parseCoordinates,
  type EndpointRequest,
} from './endpoint';

const DEFAULT_DISTANCE_M = 200_000;
const RETENTION_MS = 6 * HOUR_MS;

interface Selection {
  crop: GridCrop;
  /** Response fields that only a request by `lat` and `lon` receives. */
  positionFields?: object;
}

function clipToGrid({ top, left, bottom, right }: GridCrop): GridCrop {
  return {
    top: Math.max(top, 0),
    left: Math.max(left, 0),
    bottom: Math.min(bottom, FULL_GRID.bottom),
    right: Math.min(right, FULL_GRID.right),
  };
}

function selectAround(coordinates: Coordinates, distanceM: number): Selection | null {
  const cell = findGridCell(coordinates);
  if (!cell) return null;
  const radius = Math.floor(distanceM / 1000);
  const crop = clipToGrid({
    top: cell.row - radius,
    left: cell.column - radius,
    bottom: cell.row + radius,
    right: cell.column + radius,
  });
  const { x, y } = projectToGrid(coordinates);
  const positionFields = {
    bbox: [crop.top, crop.left, crop.bottom, crop.right],
    latlon_position: { x: roundToDecimals(x - crop.left, 3), y: roundToDecimals(y - crop.top, 3) },
  };
  return { crop, positionFields };
}

/** Null when `lat` and `lon` lie outside the grid. */
function parseSelection(query: URLSearchParams): Selection | null {
  const coordinates = parseCoordinates(query);
  if (coordinates) {
    return selectAround(coordinates, Number(query.get('distance') ?? DEFAULT_DISTANCE_M));
  }
  const indices = query.get('bbox')?.split(',').map(Number) ?? [];
  const [top = 0, left = 0, bottom = Infinity, right = Infinity] = indices;
  return { crop: clipToGrid({ top, left, bottom, right }) };
}

function parseFrameRange(
  { query, now }: EndpointRequest,
  runTime: Timestamp,
): { startTime: Timestamp; frameCount: number } {
  const from = Date.parse(query.get('date') ?? '') || runTime - HOUR_MS;
  const to = Date.parse(query.get('last_date') ?? '') || from + 2 * HOUR_MS;
  const startTime = Math.ceil(Math.max(from, now - RETENTION_MS) / RADAR_STEP_MS) * RADAR_STEP_MS;
  const endTime = Math.min(to, runTime + RADAR_FUTURE_MS);
  return {
    startTime,
    frameCount: Math.max(Math.floor((endTime - startTime) / RADAR_STEP_MS) + 1, 0),
  };
}

function encodeCells(
  cells: Uint16Array,
  crop: GridCrop,
  format: string | null,
): string | number[][] {
  if (format === 'plain') {
    const { width, height } = getCropSize(crop);
    return Array.from({ length: height }, (_, row) =>
      Array.from(cells.subarray(row * width, (row + 1) * width)),
    );
  }
  // Typed arrays are little-endian on every supported platform.
  const bytes = new Uint8Array(cells.buffer);
  const payload = format === 'bytes' ? bytes : zlibSync(bytes, { level: 1 });
  return btoa(strFromU8(payload, true));
}

/** The outer corners NW, SW, SE and NE, as the flat, unclosed list that Bright Sky sends. */
function buildGeometry({ top, left, bottom, right }: GridCrop): object {
  const corners = [
    { x: left - 0.5, y: top - 0.5 },
    { x: left - 0.5, y: bottom + 0.5 },
    { x: right + 0.5, y: bottom + 0.5 },
    { x: right + 0.5, y: top - 0.5 },
  ].map(unprojectFromGrid);
  return {
    type: 'Polygon',
    coordinates: corners.map(({ lat, lon }) => [roundToDecimals(lon, 5), roundToDecimals(lat, 5)]),
  };
}

export function handleRadarRequest(request: EndpointRequest): Response {
  const { query, now, scenario } = request;
  const selection = parseSelection(query);
  if (!selection) {
    return createJsonResponse({ detail: 'lat/lon lies outside the radar data range' }, 404);
  }

  const { crop, positionFields } = selection;
  const runTime = getCurrentStepTime(
    getCurrentStepTime(now) - scenario.radarDelayMinutes * MINUTE_MS,
  );
  const { startTime, frameCount } = parseFrameRange(request, runTime);
  const radar = simulateRadarFrames(scenario, crop, startTime, frameCount).map((cells, index) => {
    const time = startTime + index * RADAR_STEP_MS;
    return {
      timestamp: formatUtcTime(time, '+00:00'),
      source: `RADARCOMP::RV::${formatUtcTime(Math.min(time, runTime), '+00:00')}`,
      precipitation_5: encodeCells(cells, crop, query.get('format')),
    };
  });
  return createJsonResponse({ radar, geometry: buildGeometry(crop), ...positionFields });
}
