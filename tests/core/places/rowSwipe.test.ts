import { expect, it } from 'vitest';
import { getSwipeOutcome } from '../../../core/places/rowSwipe';

it.each([
  { gesture: 'a short, slow swipe', distance: 40, velocity: 0, expected: 'closed' },
  { gesture: 'a swipe past half of the action', distance: 60, velocity: 0, expected: 'open' },
  { gesture: 'a fast flick', distance: 30, velocity: 4000, expected: 'open' },
  { gesture: 'a flick back', distance: 90, velocity: -600, expected: 'closed' },
  { gesture: 'a swipe across the row', distance: 240, velocity: 0, expected: 'committed' },
])('$gesture leaves the row $expected', ({ distance, velocity, expected }) => {
  expect(getSwipeOutcome({ distance, velocity, rowWidth: 358 })).toBe(expected);
});
