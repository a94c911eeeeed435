import { advanceFiringState } from '../../../core/alerts/firingState';
import { HOUR_MS } from '../../../core/time/duration';
import { createRule } from '../../support/factories';

// Times are hours since the first midnight, so hour 26 is 02:00 on the second day.

export const FROST_RULE = createRule({ type: 'frost', threshold: -2 });
export const NO_DATA = [];

export function createHourlySamples(values) {
  return values.map((value, hour) => ({
    time: hour * HOUR_MS,
    endTime: (hour + 1) * HOUR_MS,
    value,
    isEstimated: false,
  }));
}

/** A week of 5 °C, with frost in each `[startHour, endHour, tempC?]`. */
export function createFrostSamples(...periods) {
  return createHourlySamples(
    Array.from({ length: 168 }, (_, hour) => {
      const period = periods.find(([startHour, endHour]) => startHour <= hour && hour < endHour);
      return period ? (period[2] ?? -3) : 5;
    }),
  );
}

/** Evaluates `rule` on every hour, with the data that `getSamples(hour)` gives at that time. */
export function simulateFiring({ rule = FROST_RULE, firstHour = 0, lastHour = 120, getSamples }) {
  const firingHours = [];
  let state = null;
  for (let hour = firstHour; hour <= lastHour; hour++) {
    const transition = advanceFiringState(rule, state, getSamples(hour), hour * HOUR_MS);
    state = transition.state;
    if (transition.hasFired) firingHours.push(hour);
  }
  return { firingHours, state };
}
