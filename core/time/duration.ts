/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function floorToInterval(time: Timestamp, intervalMs: number): Timestamp {
  return Math.floor(time / intervalMs) * intervalMs;
}

export function toIsoString(time: Timestamp): string {
  return new Date(time).toISOString();
}
