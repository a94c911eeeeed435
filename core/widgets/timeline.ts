import type { TimeInterval } from '../forecast/sun';
import { floorToInterval, SECOND_MS, type Timestamp } from '../time/duration';

/** `value` applies from `time` until the time of the next entry. Null means no data. */
interface TimelineEntry<Value> {
  time: Timestamp;
  value: Value | null;
}

/** Ascending by time and never empty. */
export type Timeline<Value> = TimelineEntry<Value>[];

/** The multiples of `stepMs` after `start` and before `end`. */
export function getStepTimes({ start, end }: TimeInterval, stepMs: number): Timestamp[] {
  const times: Timestamp[] = [];
  for (let time = floorToInterval(start, stepMs) + stepMs; time < end; time += stepMs) {
    times.push(time);
  }
  return times;
}

/** Data is still valid at exactly `maxAgeMs`, so its expiry shows a second later. */
export function getExpiryTime(createdAt: Timestamp, maxAgeMs: number): Timestamp {
  return createdAt + maxAgeMs + SECOND_MS;
}

/**
 * Evaluates `getValue` at `start` and at the `changeTimes` before `end`, omits repeated values, and
 * is null from `end` on.
 */
export function buildTimeline<Value>(
  { start, end }: TimeInterval,
  changeTimes: readonly Timestamp[],
  getValue: (time: Timestamp) => Value | null,
): Timeline<Value> {
  const times = new Set([start, ...changeTimes.filter((time) => time > start && time < end), end]);
  const timeline: Timeline<Value> = [];
  let previousJson: string | undefined;
  for (const time of [...times].sort((left, right) => left - right)) {
    const value = time === end ? null : getValue(time);
    const json = JSON.stringify(value);
    if (json !== previousJson) timeline.push({ time, value });
    previousJson = json;
  }
  return timeline;
}

/** The first entry also applies before its time, because the clock may have been set back. */
export function getTimelineValue<Value>(timeline: Timeline<Value>, now: Timestamp): Value | null {
  const entry = timeline.filter(({ time }) => time <= now).at(-1) ?? timeline[0];
  return entry?.value ?? null;
}
