import type { OverlayImage } from '../services/radarMap';
import { MINUTE_MS, type Timestamp } from '../time/duration';
import {
  getCurrentStepTime,
  RADAR_FUTURE_MS,
  RADAR_PAST_MS,
  RADAR_STEP_MS,
  type Nowcast,
} from './nowcast';
import { toHourlyRate } from './rainClasses';

export const FIRST_OFFSET_MINUTES = -RADAR_PAST_MS / MINUTE_MS;
export const LAST_OFFSET_MINUTES = RADAR_FUTURE_MS / MINUTE_MS;
const SLOT_MINUTES = RADAR_STEP_MS / MINUTE_MS;
const SLOT_COUNT = (LAST_OFFSET_MINUTES - FIRST_OFFSET_MINUTES) / SLOT_MINUTES + 1;

/** A frame that is ready to be shown on the map. */
export interface OverlayFrame {
  time: Timestamp;
  isNowcast: boolean;
  image: OverlayImage;
}

export interface TimelineSlot {
  /** Distance from the current step. */
  offsetMinutes: number;
  time: Timestamp;
  /** Null while it loads, and beyond the end of the newest run. */
  frame: OverlayFrame | null;
  /** The rate at the selected place; null without data. */
  mmPerHour: number | null;
}

export function getSlotTime(offsetMinutes: number, now: Timestamp): Timestamp {
  return getCurrentStepTime(now) + offsetMinutes * MINUTE_MS;
}

export function createTimeline(
  frames: readonly OverlayFrame[],
  nowcast: Nowcast | null,
  now: Timestamp,
): TimelineSlot[] {
  return Array.from({ length: SLOT_COUNT }, (_, index) => {
    const offsetMinutes = FIRST_OFFSET_MINUTES + index * SLOT_MINUTES;
    const time = getSlotTime(offsetMinutes, now);
    const step = nowcast?.steps.find((candidate) => candidate.time === time);
    return {
      offsetMinutes,
      time,
      frame: frames.find((frame) => frame.time === time) ?? null,
      mmPerHour: step ? toHourlyRate(step.precipMm) : null,
    };
  });
}

export function hasUpcomingRain(slots: readonly TimelineSlot[]): boolean {
  return slots.some((slot) => slot.offsetMinutes >= 0 && Boolean(slot.mmPerHour));
}

export function selectSlotsWithFrame(slots: readonly TimelineSlot[]): TimelineSlot[] {
  return slots.filter((slot) => slot.frame !== null);
}

/** Prefers slots with a frame, because a map without one looks dry. */
export function findNearestSlot(
  slots: readonly TimelineSlot[],
  offsetMinutes: number,
): TimelineSlot {
  const slotsWithFrame = selectSlotsWithFrame(slots);
  const candidates = slotsWithFrame.length > 0 ? slotsWithFrame : slots;
  const getDistance = (slot: TimelineSlot): number => Math.abs(slot.offsetMinutes - offsetMinutes);
  return candidates.reduce((nearest, slot) =>
    getDistance(slot) < getDistance(nearest) ? slot : nearest,
  );
}

export function findNextSlot(
  slots: readonly TimelineSlot[],
  offsetMinutes: number,
): TimelineSlot | undefined {
  return selectSlotsWithFrame(slots).find((slot) => slot.offsetMinutes > offsetMinutes);
}

export function findPreviousSlot(
  slots: readonly TimelineSlot[],
  offsetMinutes: number,
): TimelineSlot | undefined {
  return selectSlotsWithFrame(slots)
    .filter((slot) => slot.offsetMinutes < offsetMinutes)
    .at(-1);
}

/** The middle of a slot as a fraction of the track. All slots are equally wide. */
export function getTrackFraction(offsetMinutes: number): number {
  return ((offsetMinutes - FIRST_OFFSET_MINUTES) / SLOT_MINUTES + 0.5) / SLOT_COUNT;
}

/** The inverse of `getTrackFraction`, not rounded to a slot. */
export function getOffsetAtFraction(trackFraction: number): number {
  return FIRST_OFFSET_MINUTES + (trackFraction * SLOT_COUNT - 0.5) * SLOT_MINUTES;
}
