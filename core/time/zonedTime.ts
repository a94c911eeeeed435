import { DAY_MS, floorToInterval, HOUR_MS, MINUTE_MS, type Timestamp } from './duration';

export interface ZonedTime {
  year: number;
  /** 0 is January. */
  monthIndex: number;
  day: number;
  /** 0 is Sunday. */
  weekdayIndex: number;
  hour: number;
  minute: number;
}

// Intl calls are slow on Hermes, so formats and the offset at each UTC midnight are cached.
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();
const midnightOffsets = new Map<string, number>();

function getFormat(timeZone: string): Intl.DateTimeFormat {
  const cachedFormat = formatsByTimeZone.get(timeZone);
  if (cachedFormat) return cachedFormat;
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  formatsByTimeZone.set(timeZone, format);
  return format;
}

function computeUtcOffsetMs(time: Timestamp, timeZone: string): number {
  const fields = getFormat(timeZone).format(time).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = fields.map(Number);
  // With hour12=false, some ICU versions write midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - floorToInterval(time, MINUTE_MS);
}

function getMidnightOffsetMs(utcMidnight: Timestamp, timeZone: string): number {
  const key = `${timeZone} ${utcMidnight}`;
  const offsetMs = midnightOffsets.get(key) ?? computeUtcOffsetMs(utcMidnight, timeZone);
  midnightOffsets.set(key, offsetMs);
  return offsetMs;
}

export function getUtcOffsetMs(time: Timestamp, timeZone: string): number {
  const utcMidnight = floorToInterval(time, DAY_MS);
  const offsetMs = getMidnightOffsetMs(utcMidnight, timeZone);
  const hasTransition = offsetMs !== getMidnightOffsetMs(utcMidnight + DAY_MS, timeZone);
  return hasTransition ? computeUtcOffsetMs(time, timeZone) : offsetMs;
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    getFormat(timeZone);
    return true;
  } catch {
    return false;
  }
}

export function getZonedTime(time: Timestamp, timeZone: string): ZonedTime {
  const date = new Date(time + getUtcOffsetMs(time, timeZone));
  return {
    year: date.getUTCFullYear(),
    monthIndex: date.getUTCMonth(),
    day: date.getUTCDate(),
    weekdayIndex: date.getUTCDay(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
  };
}

/** The calendar day of `time` in `timeZone`, counted from 1970-01-01. */
export function getDayNumber(time: Timestamp, timeZone: string): number {
  return Math.floor((time + getUtcOffsetMs(time, timeZone)) / DAY_MS);
}

/** The first instant of the calendar day `dayNumber`. A day lasts 23 to 25 hours. */
export function getDayStart(dayNumber: number, timeZone: string): Timestamp {
  const localMidnight = dayNumber * DAY_MS;
  // Offsets reach 14 h, so these two samples lie on both sides of a transition near midnight.
  const candidates = [-15 * HOUR_MS, 15 * HOUR_MS]
    .map((shiftMs) => localMidnight - getUtcOffsetMs(localMidnight + shiftMs, timeZone))
    .filter((candidate) => getDayNumber(candidate, timeZone) === dayNumber);
  return Math.min(...candidates);
}
