import { MINUTE_MS } from '../../core/time/duration';
import { DEVICES, expect, test } from '../e2e/support/app';
import { scrubTimeline, waitForMap, waitForRadar } from '../e2e/support/radar';
import {
  createPlace,
  GERMAN_LOCALE,
  HAMBURG,
  IMPERIAL_UNITS,
  MUNICH,
  NEW_YORK,
  OSLO,
  US_LOCALE,
} from '../support/factories';

const AMSTERDAM = createPlace({ name: 'Amsterdam', lat: 52.374, lon: 4.89 });
const DEFAULT_OPTIONS = {
  path: '/radar',
  places: [MUNICH, HAMBURG, OSLO],
  scenario: { weather: 'rainSoon', radarDelayMinutes: 5 },
};

const OPTIONS_BY_STATE = {
  dry: { scenario: { weather: 'dry' } },
  delayed: { scenario: { weather: 'raining', radarDelayMinutes: 65 } },
  unavailable: { scenario: { radarFault: 'serverError' } },
  'outside-coverage': { selectedPlaceId: OSLO.id },
  'outside-europe': { places: [NEW_YORK] },
  'near-coverage': { places: [AMSTERDAM] },
  'small-german': {
    device: DEVICES.smallPhone,
    locale: GERMAN_LOCALE,
    scenario: { weather: 'raining' },
  },
  'small-german-outside-coverage': {
    device: DEVICES.smallPhone,
    locale: GERMAN_LOCALE,
    places: [AMSTERDAM],
  },
  'small-imperial': {
    device: DEVICES.smallPhone,
    locale: US_LOCALE,
    settings: { units: IMPERIAL_UNITS },
  },
  landscape: { device: DEVICES.phoneLandscape },
  tablet: { device: DEVICES.tablet },
  'tablet-landscape': { device: DEVICES.tabletLandscape },
};

// The browser draws the map in software.
test.slow();

for (const [state, options] of Object.entries(OPTIONS_BY_STATE)) {
  test(state, async ({ app, page }) => {
    await app.launch({ ...DEFAULT_OPTIONS, ...options });
    await app.saveScreenshots(`radar-${state}`, () => waitForRadar(page));
  });
}

test('no places', async ({ app, page }) => {
  await app.launch({ ...DEFAULT_OPTIONS, places: [] });
  await expect(page.getByRole('button', { name: 'Add a place' })).toBeVisible();
  await app.saveScreenshots('radar-no-places');
});

test('loading', async ({ app, page }) => {
  await app.launch({ ...DEFAULT_OPTIONS, scenario: { radarFault: 'hanging' } });
  await app.saveScreenshots('radar-loading', () => waitForMap(page));
});

test('offline', async ({ app, page }) => {
  await app.launch(DEFAULT_OPTIONS);
  await waitForRadar(page);
  await app.updateEnvironment({ isOnline: false, clockOffsetMs: 37 * MINUTE_MS });
  await expect(page.getByText('Updated 42 min ago')).toBeVisible();
  await app.saveScreenshots('radar-offline', () => waitForRadar(page));
});

test('scrubbed', async ({ app, page }) => {
  await app.launch(DEFAULT_OPTIONS);
  await waitForRadar(page);
  await scrubTimeline(app, page, 30);
  await app.saveScreenshots('radar-scrubbed', () => waitForRadar(page));
});

test('playing', async ({ app, page }) => {
  await app.launch(DEFAULT_OPTIONS);
  const pauseButton = page.getByRole('button', { name: 'Pause' });
  await app.saveScreenshots('radar-playing', async () => {
    // The map is never idle during playback.
    if (await pauseButton.isVisible()) await pauseButton.tap();
    await waitForRadar(page);
    await page.getByRole('button', { name: 'Play' }).tap();
    await expect(page.getByText('−60 min')).toBeHidden();
  });
});
