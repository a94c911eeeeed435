import { buildWidgetSnapshot } from '../../core/widgets/buildSnapshot';
import { getTimelineValue } from '../../core/widgets/timeline';
import { createForecast, createTestFormatter, MUNICH, normalizeSpaces, NOW } from './factories';

export const MARKUP_NAME = '<b>{{time}} & "Oma"</b> 🌧';
/** At `NOW`: rain from 14:35 to 14:50, 2.4 mm in total. */
export const SHOWER_STEPS_MM = [0, 0, 0, 0.05, 0.6, 1.2, 0.6];

/** 80 mild, dry hours from the hour of `now`. At `NOW`, index 15 is Monday 05:00 in Berlin. */
export function createHourlyForecast(overridesByIndex = {}, now = NOW) {
  return createForecast(
    Array.from({ length: 80 }, (_, index) => overridesByIndex[index] ?? {}),
    now,
  );
}

/** A snapshot of one place, written at `now`. */
export function createSnapshot({
  now = NOW,
  place = MUNICH,
  rules = [],
  forecast = createHourlyForecast({}, now),
  nowcast = null,
  ...formatterOptions
} = {}) {
  const placeData = { place, rules, weather: { forecast, nowcast } };
  return buildWidgetSnapshot([placeData], createTestFormatter(formatterOptions), now);
}

export function createWidgetPlace(options) {
  return createSnapshot(options).places[0];
}

/** The value at `time`, a timestamp or an ISO string, with ordinary spaces. */
export function readTimeline(timeline, time = NOW) {
  const value = getTimelineValue(timeline, new Date(time).getTime());
  return JSON.parse(normalizeSpaces(JSON.stringify(value)));
}
