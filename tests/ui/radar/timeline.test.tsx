import { describe, expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../core/time/duration';
import { normalizeSpaces, NOW } from '../../support/factories';
import {
  advancePlayback,
  finishLoading,
  getMapProps,
  getTimeline,
  pressButton,
  renderRadar,
  scrubTo,
} from './radarScreenDriver';

describe('scrubbing', () => {
  it('starts at the observed frame of now', async () => {
    await renderRadar();
    expect(getTimeline()).toHaveAccessibilityValue({ text: 'now, 14:15 · observed, No rain' });
  });

  it('shows the selected offset', async () => {
    await renderRadar();
    await scrubTo(30);
    expect(screen.getByText('+30 min')).toBeVisible();
  });

  it('shows another image on the map', async () => {
    await renderRadar();
    const { visibleImageId } = getMapProps();
    await scrubTo(30);
    expect(getMapProps().visibleImageId).not.toBe(visibleImageId);
  });

  it('stops at the last frame of a delayed run', async () => {
    await renderRadar({ scenario: { radarDelayMinutes: 10 } });
    await scrubTo(120);
    expect(screen.getByText('+110 min')).toBeVisible();
  });

  it('keeps the offset when a new run arrives', async () => {
    const { updateEnvironment } = await renderRadar();
    await scrubTo(120);
    await updateEnvironment({ fixedTime: NOW + 5 * MINUTE_MS });
    await finishLoading();
    expect(normalizeSpaces(getTimeline().props['aria-valuetext'])).toBe(
      '+120 min, 16:20 · forecast, No rain',
    );
  });

  it.each([
    ['increment', '+5 min'],
    ['decrement', '−5 min'],
  ])("follows a screen reader's %s to %s", async (actionName, expected) => {
    await renderRadar();
    fireEvent(getTimeline(), 'accessibilityAction', { nativeEvent: { actionName } });
    expect(screen.getByText(expected)).toBeVisible();
  });
});

describe('playback', () => {
  it('starts at −60 min and advances a frame every 0.5 s', async () => {
    await renderRadar();
    pressButton('Play');
    await advancePlayback(2);
    expect(screen.getByText('−50 min')).toBeVisible();
  });

  it('resumes from the scrubbed position, skips missing frames and loops', async () => {
    await renderRadar({ scenario: { radarDelayMinutes: 10 } });
    await scrubTo(105);
    pressButton('Play');
    await advancePlayback(2);
    expect(screen.getByText('−60 min')).toBeVisible();
  });

  it('stays on the paused frame', async () => {
    await renderRadar();
    pressButton('Play');
    await advancePlayback(1);
    pressButton('Pause');
    await advancePlayback(2);
    expect(screen.getByText('−55 min')).toBeVisible();
  });

  it('stops when the user scrubs', async () => {
    await renderRadar();
    pressButton('Play');
    await scrubTo(30);
    expect(screen.getByRole('button', { name: 'Play' })).toBeVisible();
  });

  it('stops when another tab opens', async () => {
    await renderRadar();
    pressButton('Play');
    fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
    fireEvent.press(screen.getByRole('tab', { name: 'Radar' }));
    await finishLoading();
    expect(screen.getByRole('button', { name: 'Play' })).toBeVisible();
  });

  it('stops when the app goes to the background', async () => {
    const { updateEnvironment } = await renderRadar();
    pressButton('Play');
    await updateEnvironment({ isForeground: false });
    expect(screen.getByRole('button', { name: 'Play' })).toBeVisible();
  });
});

it('renders no frame for playback or scrubbing', async () => {
  const { services } = await renderRadar();
  const writeImage = jest.spyOn(services.frameStore, 'writeImage');
  await scrubTo(30);
  pressButton('Play');
  await advancePlayback(37);
  expect(writeImage).not.toHaveBeenCalled();
});
