import { deflateSync } from 'node:zlib';
import { GRID_HEIGHT, GRID_WIDTH } from '../../../core/radar/grid';
import { getCurrentStepTime, RADAR_STEP_MS } from '../../../core/radar/nowcast';
import { floorToInterval, HOUR_MS, toIsoString } from '../../../core/time/duration';
import { createFaultResponse, waitForResponse } from '../../../dev/providers/faults';
import { isOneCellRequest } from '../../../dev/server/recordedRadarFetch';

const MUNICH_CELL_INDEX = 936 * GRID_WIDTH + 669;
const RESOURCES_BY_PATH = {
  '/weatherapi/locationforecast/2.0/complete': 'forecast',
  '/weather': 'gusts',
  '/radar': 'radar',
};

const encodedFramesByAmount = new Map();

/** A full-grid frame that is dry everywhere but in Munich. */
function encodeFrame(precipMm) {
  if (!encodedFramesByAmount.has(precipMm)) {
    const cells = new Uint16Array(GRID_WIDTH * GRID_HEIGHT);
    cells[MUNICH_CELL_INDEX] = Math.round(precipMm * 100);
    encodedFramesByAmount.set(precipMm, deflateSync(cells).toString('base64'));
  }
  return encodedFramesByAmount.get(precipMm);
}

function createTimes(firstTime, intervalMs, count) {
  return Array.from({ length: count }, (_, index) => firstTime + index * intervalMs);
}

function findPeriod(periods, time) {
  return periods.find(({ from, to }) => from <= time && time < to) ?? {};
}

function createForecastBody({ periods }, now) {
  const timeseries = createTimes(floorToInterval(now, HOUR_MS), HOUR_MS, 60).map((time) => {
    const { tempC = 10, windMs = 3 } = findPeriod(periods, time);
    const details = {
      air_temperature: tempC,
      wind_speed: windMs,
      wind_from_direction: 0,
      cloud_area_fraction: 0,
    };
    const period = { details: { precipitation_amount: 0 } };
    return { time: toIsoString(time), data: { instant: { details }, next_1_hours: period } };
  });
  return { properties: { timeseries } };
}

function createGustBody({ periods }, now) {
  const weather = createTimes(floorToInterval(now, HOUR_MS), HOUR_MS, 60).map((time) => ({
    timestamp: toIsoString(time + HOUR_MS),
    wind_gust_speed: findPeriod(periods, time).dwdGustMs ?? null,
  }));
  return { weather };
}

function createRadarBody({ periods, radarRunTime, radarFrame }, now) {
  const runTime = radarRunTime ?? getCurrentStepTime(now);
  const radar = createTimes(runTime, RADAR_STEP_MS, 25).map((time) => ({
    timestamp: toIsoString(time),
    source: `RADARCOMP::RV::${toIsoString(runTime)}`,
    precipitation_5: radarFrame ?? encodeFrame(findPeriod(periods, time).rainMm ?? 0),
  }));
  return { radar };
}

const BODY_FACTORIES = {
  forecast: createForecastBody,
  gusts: createGustBody,
  radar: createRadarBody,
};

/** MET Norway and Bright Sky in their wire formats, with exactly the weather that a test assigns. */
export function createScriptedProviders(clock) {
  const providers = {
    /** `{ from, to, tempC?, windMs?, dwdGustMs?, rainMm? }`. Otherwise it is mild, calm and dry. */
    periods: [],
    /** Null: a new run appears at every step. */
    radarRunTime: null,
    /** Replaces the base64 text of every frame. */
    radarFrame: null,
    /** Returns the `ServiceFault` of a request, if it has one. */
    getFault: (_request) => undefined,
    requests: [],

    async fetch(url, init) {
      const { pathname, searchParams } = new URL(url);
      const resource = RESOURCES_BY_PATH[pathname];
      const isFullGrid = resource === 'radar' && !isOneCellRequest(url);
      const request = { resource, isFullGrid, lat: searchParams.get('lat') };
      providers.requests.push(request);
      const fault = providers.getFault(request);
      await waitForResponse(fault, init?.signal);
      return (
        createFaultResponse(fault) ??
        Response.json(BODY_FACTORIES[resource](providers, clock.now()))
      );
    },
  };
  return providers;
}
