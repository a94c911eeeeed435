import { jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getTrackFraction } from '../../../core/radar/timeline';
import { renderApp } from '../../support/renderApp';

const TRACK_WIDTH = 370;
/** Longer than all timers of one overlay job together, and shorter than one playback step. */
const LOAD_DURATION_MS = 400;

export async function advanceTimers(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function finishLoading() {
  await advanceTimers(LOAD_DURATION_MS);
}

/** React renders each step before the next timer fires. */
export async function advancePlayback(stepCount) {
  for (let step = 0; step < stepCount; step++) await advanceTimers(500);
}

export async function renderRadar({ scenario, ...options } = {}) {
  // The window's size decides how many cells each frame has.
  Dimensions.set({ window: { width: 320, height: 400, scale: 2, fontScale: 1 } });
  const app = await renderApp({
    path: '/radar',
    scenario: { weather: 'dry', ...scenario },
    ...options,
  });
  await finishLoading();
  const getFrameRequests = () => app.services.requestedUrls.filter((url) => url.includes('bbox='));
  return { ...app, getFrameRequests };
}

export function getMapProps() {
  return screen.getByTestId('radar-map').props;
}

export function getTimeline() {
  return screen.getByRole('adjustable');
}

export function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

export async function scrubTo(offsetMinutes) {
  fireEvent(getTimeline(), 'layout', {
    nativeEvent: { layout: { width: TRACK_WIDTH, height: 90 } },
  });
  // Gesture Handler applies new callbacks asynchronously.
  await advanceTimers(0);
  const events = [0, 0, offsetMinutes].map((minutes) => ({
    x: TRACK_WIDTH * getTrackFraction(minutes),
  }));
  act(() => fireGestureHandler(getByGestureTestId('radar-timeline-pan'), events));
}
