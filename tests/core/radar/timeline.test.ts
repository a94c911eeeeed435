import { describe, expect, it } from 'vitest';
import {
  createTimeline,
  findNearestSlot,
  findNextSlot,
  findPreviousSlot,
  getOffsetAtFraction,
  getTrackFraction,
  hasUpcomingRain,
} from '../../../core/radar/timeline';
import { MINUTE_MS, toIsoString } from '../../../core/time/duration';
import { createNowcast, NOW } from '../../support/factories';

function createSlots(frameOffsetsMinutes) {
  const frames = frameOffsetsMinutes.map((minutes) => ({ time: NOW + minutes * MINUTE_MS }));
  return createTimeline(frames, null, NOW);
}

describe('createTimeline', () => {
  it('spans −60 to +120 min from the current step', () => {
    const slots = createTimeline([], null, NOW + 4 * MINUTE_MS);
    expect([slots[0], slots.at(-1)].map((slot) => toIsoString(slot.time))).toEqual([
      '2027-04-11T11:15:00.000Z',
      '2027-04-11T14:15:00.000Z',
    ]);
  });

  it('gives rates in mm/h and tells missing steps from dry ones', () => {
    const slots = createTimeline([], createNowcast([0, 0.1]), NOW);
    expect(slots.slice(11, 14).map((slot) => slot.mmPerHour)).toEqual([null, 0, 1.2]);
  });
});

describe('findNearestSlot', () => {
  it.each([
    [32, 30],
    [33, 35],
    [120, 110],
    [-500, 30],
  ])('selects for offset %d the frame at %d', (offsetMinutes, expected) => {
    expect(findNearestSlot(createSlots([30, 35, 110]), offsetMinutes).offsetMinutes).toBe(expected);
  });

  it('keeps the offset while there are no frames', () => {
    expect(findNearestSlot(createSlots([]), 30).offsetMinutes).toBe(30);
  });
});

it('skips slots without a frame forwards', () => {
  expect(findNextSlot(createSlots([0, 15, 20]), 0).offsetMinutes).toBe(15);
});

it('skips slots without a frame backwards', () => {
  expect(findPreviousSlot(createSlots([-5, 0, 15]), 15).offsetMinutes).toBe(0);
});

it('does not count past rain as upcoming', () => {
  expect(hasUpcomingRain(createTimeline([], createNowcast([1]), NOW + 5 * MINUTE_MS))).toBe(false);
});

it('has +30 min in the middle of the track', () => {
  expect([getTrackFraction(30), getOffsetAtFraction(0.5)]).toEqual([0.5, 30]);
});
