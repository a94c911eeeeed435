import { describe, expect, it } from '@jest/globals';
import { screen, within } from '@testing-library/react-native';
import { LinearGradient } from 'react-native-svg';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../core/time/duration';
import { TOAST_DURATION_MS } from '../../../state/toast';
import { PALETTES } from '../../../theme';
import { createForecastOptions, FORECAST_PATH } from '../../support/forecastResponse';
import {
  createCachedStorage,
  flushResponses,
  getChart,
  pullToRefresh,
  renderHome,
} from '../../support/renderHome';
import { advanceTimers, pressButton, returnToApp } from '../../support/screenActions';

const FAILURE_TOAST = 'The forecast could not be updated';
const FAILING_PROVIDER = { scenario: { forecastFault: 'serverError' } };

/** Launches the app `ageMs` after a launch that cached a forecast of 10 °C. */
async function renderWithCache(ageMs, { serviceOverrides, ...options } = {}) {
  const storage = await createCachedStorage(createForecastOptions());
  return renderHome({
    clockOffsetMs: ageMs,
    serviceOverrides: { storage, ...serviceOverrides },
    ...options,
  });
}

function getRequests({ requestedUrls }, path) {
  return requestedUrls.map((url) => new URL(url)).filter((url) => url.pathname === path);
}

describe('without a cache', () => {
  it('offers to add a place when there is none', async () => {
    await renderHome({ places: [] });
    expect(screen.getByRole('button', { name: 'Add a place' })).toBeOnTheScreen();
  });

  it('shows a skeleton until the forecast arrives', async () => {
    await renderHome({ scenario: { forecastFault: 'slow' } });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('explains a failure without a toast', async () => {
    await renderHome(FAILING_PROVIDER);
    expect(screen.getByText('No forecast yet')).toBeOnTheScreen();
    expect(screen.queryByText(FAILURE_TOAST)).toBeNull();
  });

  it('loads the forecast on a retry', async () => {
    const { updateEnvironment } = await renderHome(FAILING_PROVIDER);
    await updateEnvironment({ scenario: { forecastFault: 'none' } });
    await pressButton('Retry');
    expect(await screen.findByTestId('readout')).toBeOnTheScreen();
  });

  it('loads the forecast when the connection returns', async () => {
    const { updateEnvironment } = await renderHome({ isOnline: false });
    await updateEnvironment({ isOnline: true });
    expect(await screen.findByTestId('readout')).toBeOnTheScreen();
  });
});

describe('with a cache', () => {
  it('draws the chart before any network response', async () => {
    await renderWithCache(HOUR_MS, { serviceOverrides: { fetch: () => new Promise(() => {}) } });
    expect(getChart()).toHaveAccessibilityValue({ text: /^Sunday 15:00: Cloudy, 10.°C/ });
  });

  it.each([
    ['Updated 42 min ago', 42 * MINUTE_MS],
    ['Updated 2 days ago', 50 * HOUR_MS],
  ])('says "%s" in the banner and the footer while offline', async (expectedText, ageMs) => {
    await renderWithCache(ageMs, { isOnline: false });
    expect(screen.getAllByText(expectedText)).toHaveLength(2);
  });

  it.each([
    ['in colour at 12 h', 12 * HOUR_MS, PALETTES.light.temperatureText],
    ['grey at 12 h 1 min', 12 * HOUR_MS + MINUTE_MS, PALETTES.light.greys.strong],
  ])('shows the readout %s', async (_, ageMs, color) => {
    await renderWithCache(ageMs, { isOnline: false });
    expect(within(screen.getByTestId('readout')).getByText('10°')).toHaveStyle({ color });
  });

  it('draws the temperature curve in grey at 12 h 1 min', async () => {
    await renderWithCache(12 * HOUR_MS + MINUTE_MS, { isOnline: false });
    const stopColors = getChart()
      .findAllByType(LinearGradient)
      .flatMap((gradient) => gradient.props.children.map((stop) => stop.props.stopColor));
    expect(new Set(stopColors)).toEqual(
      new Set([PALETTES.light.greys.medium, PALETTES.light.greys.strong]),
    );
  });

  it('says that a forecast entirely in the past has run out', async () => {
    await renderWithCache(12 * DAY_MS, { isOnline: false });
    expect(screen.getByText('This forecast has run out')).toBeOnTheScreen();
  });

  it('shows a toast above the cached chart after a failure', async () => {
    await renderWithCache(HOUR_MS, FAILING_PROVIDER);
    expect(screen.getByText(FAILURE_TOAST)).toBeOnTheScreen();
    expect(getChart()).toBeOnTheScreen();
  });

  it('does not repeat the toast when the next attempt fails too', async () => {
    const { services, updateEnvironment } = await renderWithCache(HOUR_MS, FAILING_PROVIDER);
    await advanceTimers(TOAST_DURATION_MS);
    await updateEnvironment({ clockOffsetMs: HOUR_MS + MINUTE_MS });
    await flushResponses();
    expect(getRequests(services, FORECAST_PATH)).toHaveLength(2);
    expect(screen.queryByText(FAILURE_TOAST)).toBeNull();
  });

  it('shows no toast when the connection returns', async () => {
    const { updateEnvironment } = await renderWithCache(HOUR_MS, { isOnline: false });
    await updateEnvironment({ isOnline: true });
    await flushResponses();
    expect(screen.queryByText(FAILURE_TOAST)).toBeNull();
  });
});

describe('after a night in the background', () => {
  const NEXT_MORNING = { clockOffsetMs: 17 * HOUR_MS };

  it('shows the cached morning before any network response', async () => {
    const app = await renderHome();
    await returnToApp(app, { ...NEXT_MORNING, scenario: { forecastFault: 'hanging' } });
    expect(getChart()).toHaveAccessibilityValue({ text: /^Monday 07:00/ });
  });

  it('loads a new forecast', async () => {
    await returnToApp(await renderHome(), NEXT_MORNING);
    await flushResponses();
    expect(screen.getByText('Updated just now')).toBeOnTheScreen();
  });
});

describe('pull to refresh', () => {
  it('requests no forecast before it expires', async () => {
    const { services } = await renderHome();
    await pullToRefresh();
    expect(getRequests(services, FORECAST_PATH)).toHaveLength(1);
  });

  it('requests the nowcast again, and no radar map frames', async () => {
    const { services } = await renderHome();
    await pullToRefresh();
    const distances = getRequests(services, '/radar').map((url) =>
      url.searchParams.get('distance'),
    );
    expect(distances).toEqual(['1000', '1000']);
  });
});
