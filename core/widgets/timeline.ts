import { floorToInterval, type Timestamp } from '../time/duration';

/** `value` applies from `time` until the time of the next entry. Null means no data. */
interface TimelineEntry<Value> {
  time: Timestamp;
  value: Value | null;
}

/** Ascending by time and never empty. */
export type Timeline<Value> = TimelineEntry<Value>[];

/** From `start` (inclusive) to `end` (exclusive). */
export interface TimeSpan {
  start: Timestamp;
  end: Timestamp;
}

/** The multiples of `intervalMs` after the start of `span` and before its end. */
export function getIntervalBoundaries({ start, end }: TimeSpan, intervalMs: number): Timestamp[] {
  const times: Timestamp[] = [];
  for (let time = floorToInterval(start, intervalMs) + intervalMs; time < end; time += intervalMs) {
    times.push(time);
  }
  return times;
}

/**
 * Evaluates `getValue` at the start of `span` and at the `changeTimes` within it, omits repeated
 * values, and ends with null.
 */
export function buildTimeline<Value>(
  { start, end }: TimeSpan,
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
