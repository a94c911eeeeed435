import { describe, expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getForecastPath } from '../../../core/links';
import { HOUR_MS } from '../../../core/time/duration';
import { createUuid, HAMBURG, MUNICH, NOW } from '../../support/factories';
import { flushResponses, renderHome } from '../../support/renderHome';
import { pressButton } from '../../support/screenActions';

const places = [MUNICH, HAMBURG];
const TRIGGER_PATH = getForecastPath(HAMBURG.id, Date.parse('2027-04-12T03:00Z'));

async function openPendingPath({ session }, pendingPath) {
  act(() => session.setState({ pendingPath }));
  await flushResponses();
}

function expectHome(placeName, readoutPattern) {
  expect(screen.getByRole('heading', { name: placeName })).toBeOnTheScreen();
  expect(screen.getByTestId('readout')).toHaveTextContent(readoutPattern);
}

describe('a forecast link', () => {
  it('selects its place and hour on a cold start', async () => {
    await renderHome({ places, path: TRIGGER_PATH });
    expectHome('Hamburg', /^Mon 05:00/);
  });

  it.each(['/', '/settings', '/search', `/place/${MUNICH.id}`])(
    'returns from %s to the one Home',
    async (path) => {
      const { runtime } = await renderHome({ places });
      act(() => router.navigate(path));
      await openPendingPath(runtime, TRIGGER_PATH);
      expectHome('Hamburg', /^Mon 05:00/);
      expect(router.canDismiss()).toBe(false);
    },
  );

  it('switches to a view and a range that show the hour', async () => {
    await renderHome({
      places,
      path: TRIGGER_PATH,
      settings: { forecastView: 'list', chartRange: '12h' },
    });
    expect(screen.getByRole('radio', { name: '48 h' })).toBeChecked();
  });

  it('works a second time', async () => {
    const { runtime } = await renderHome({ places, path: TRIGGER_PATH });
    await pressButton('Back to now');
    await openPendingPath(runtime, TRIGGER_PATH);
    expectHome('Hamburg', /^Mon 05:00/);
  });

  it('does not highlight its hour again after a visit to another screen', async () => {
    await renderHome({ places, path: TRIGGER_PATH });
    await pressButton('Back to now');
    act(() => router.push('/search'));
    act(() => router.back());
    expectHome('Hamburg', /^Now/);
  });

  it.each([
    ['no time', getForecastPath(HAMBURG.id)],
    ['a past time', getForecastPath(HAMBURG.id, NOW - 5 * HOUR_MS)],
    ['a malformed time', `${getForecastPath(HAMBURG.id)}?time=soon`],
  ])('with %s shows its place at rest', async (_, path) => {
    await renderHome({ places, path });
    expectHome('Hamburg', /^Now/);
  });

  it('to a deleted place says so and highlights nothing', async () => {
    await renderHome({ places, path: getForecastPath(createUuid(99), NOW + HOUR_MS) });
    expectHome('Munich', /^Now/);
    expect(screen.getByText('This place is no longer in your list')).toBeOnTheScreen();
  });

  it('leads to onboarding on the first launch', async () => {
    const { getPathname } = await renderHome({ isFirstLaunch: true, path: TRIGGER_PATH });
    expect(getPathname()).toBe('/onboarding');
  });
});
