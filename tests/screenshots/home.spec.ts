import { CHART_RANGES } from '../../core/settings/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/time/duration';
import { DEVICES, expect, test } from '../e2e/support/app';
import { dragChartTo, getChart } from '../e2e/support/home';
import {
  createPlace,
  createRule,
  createUuid,
  GERMAN_LOCALE,
  HAMBURG,
  IMPERIAL_UNITS,
  MUNICH,
  NEW_YORK,
  OSLO,
  US_LOCALE,
} from '../support/factories';
import { getRecordedLaunchOptions, RECORDED_FORECASTS } from '../support/recordedForecasts';

const TROMSO = createPlace({ name: 'Tromsø', lat: 69.649, lon: 18.955, timeZone: 'Europe/Oslo' });
const DEFAULT_OPTIONS = {
  places: [MUNICH, HAMBURG, OSLO],
  rules: [
    createRule({ id: createUuid(101), type: 'frost', threshold: -2 }),
    createRule({ id: createUuid(102), type: 'wind', threshold: 60 / 3.6 }),
    createRule({ id: createUuid(103), type: 'heat', threshold: 30 }),
    createRule({ id: createUuid(104), type: 'heavyRain', threshold: 10 }),
  ],
  scenario: { weather: 'rainSoon' },
};
const LIST_VIEW = { forecastView: 'list' };
const WEEK_RANGE = { chartRange: '7d' };
const SMALL_GERMAN_PHONE = { device: DEVICES.smallPhone, locale: GERMAN_LOCALE };
const SMALL_US_PHONE = { device: DEVICES.smallPhone, locale: US_LOCALE };

const LOADED_STATES = {
  'rain-soon': {},
  raining: { scenario: { weather: 'raining' } },
  dry: { scenario: { weather: 'dry' } },
  frost: { scenario: { weather: 'frost' } },
  snow: { scenario: { weather: 'snow' } },
  storm: { scenario: { weather: 'storm' } },
  heat: { scenario: { weather: 'heat' } },
  'outside-coverage': { places: [NEW_YORK], rules: [] },
  'range-12h': { settings: { chartRange: '12h' } },
  'range-7d': { settings: WEEK_RANGE },
  list: { settings: LIST_VIEW },
  'polar-night': { places: [TROMSO], fixedTime: Date.parse('2026-12-20T11:15Z') },
  'long-name': { places: [createPlace({ name: 'Grandma’s allotment behind the railway' })] },
  german: { locale: GERMAN_LOCALE },
  imperial: { locale: US_LOCALE, settings: { units: IMPERIAL_UNITS } },
  'small-german': SMALL_GERMAN_PHONE,
  'small-german-list': { ...SMALL_GERMAN_PHONE, settings: LIST_VIEW },
  'small-imperial-list': { ...SMALL_US_PHONE, settings: LIST_VIEW },
  landscape: { device: DEVICES.phoneLandscape },
  'landscape-list': { device: DEVICES.phoneLandscape, settings: LIST_VIEW },
  tablet: { device: DEVICES.tablet, settings: WEEK_RANGE },
  'tablet-list': { device: DEVICES.tablet, settings: LIST_VIEW },
  'tablet-landscape': { device: DEVICES.tabletLandscape },
  'split-view': { device: DEVICES.splitView },
};

for (const [name, options] of Object.entries(LOADED_STATES)) {
  test(`loaded: ${name}`, async ({ app, page }) => {
    await app.launch({ ...DEFAULT_OPTIONS, ...options });
    await expect(page.getByTestId('current-temperature')).toBeVisible();
    await app.saveScreenshots(`home-${name}`);
  });
}

const SCROLLED_STATES = {
  summary: { scenario: { weather: 'storm' } },
  'summary-midnight-sun': {
    places: [TROMSO],
    rules: [],
    fixedTime: Date.parse('2027-06-20T11:15Z'),
  },
  'summary-small-german': SMALL_GERMAN_PHONE,
  'summary-tablet': { device: DEVICES.tablet },
};

for (const [name, options] of Object.entries(SCROLLED_STATES)) {
  test(`scrolled: ${name}`, async ({ app, page }) => {
    await app.launch({ ...DEFAULT_OPTIONS, ...options });
    await page
      .getByRole('link', { name: /MET Norway/ })
      .evaluate((footer) => footer.scrollIntoView());
    await app.saveScreenshots(`home-${name}`);
  });
}

const DRAGGED_STATES = {
  dragging: {},
  'dragging-7d': { settings: WEEK_RANGE },
  'dragging-small-imperial': { ...SMALL_US_PHONE, settings: WEEK_RANGE },
  'dragging-tablet': { device: DEVICES.tablet },
};

for (const [name, options] of Object.entries(DRAGGED_STATES)) {
  test(`dragged: ${name}`, async ({ app, page }) => {
    await app.launch({ ...DEFAULT_OPTIONS, ...options });
    await getChart(page).scrollIntoViewIfNeeded();
    await dragChartTo({ app, page }, 28 / 48);
    await expect(page.getByTestId('crosshair')).toBeVisible();
    await app.saveScreenshots(`home-${name}`);
  });
}

const CACHED_STATES = {
  offline: [{ isOnline: false, clockOffsetMs: 42 * MINUTE_MS }, 'You are offline'],
  stale: [{ isOnline: false, clockOffsetMs: 14 * HOUR_MS }, 'You are offline'],
  'stale-ending': [{ isOnline: false, clockOffsetMs: 8 * DAY_MS }, 'You are offline'],
  expired: [{ isOnline: false, clockOffsetMs: 12 * DAY_MS }, 'This forecast has run out'],
  'failed-with-cache': [
    { scenario: { forecastFault: 'serverError' }, clockOffsetMs: 42 * MINUTE_MS },
    'The forecast could not be updated',
  ],
};

for (const [name, [changes, expectedText]] of Object.entries(CACHED_STATES)) {
  test(`cached: ${name}`, async ({ app, page }) => {
    await app.launch(DEFAULT_OPTIONS);
    await expect(getChart(page)).toBeVisible();
    await app.updateEnvironment(changes);
    await expect(page.getByText(expectedText)).toBeVisible();
    await app.saveScreenshots(`home-${name}`);
  });
}

test('highlighted trigger hour', async ({ app, page }) => {
  const path = `/forecast/${MUNICH.id}?time=2027-04-12T03:00:00.000Z`;
  await app.launch({ ...DEFAULT_OPTIONS, scenario: { weather: 'frost' }, path });
  await expect(page.getByTestId('crosshair')).toBeVisible();
  await app.saveScreenshots('home-highlighted');
});

test('no places', async ({ app, page }) => {
  await app.launch({ places: [] });
  await expect(page.getByText('Where should we look?')).toBeVisible();
  await app.saveScreenshots('home-no-places');
});

test('skeleton', async ({ app, page }) => {
  const scenario = { forecastFault: 'hanging', radarFault: 'hanging' };
  await app.launch({ ...DEFAULT_OPTIONS, scenario });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await app.saveScreenshots('home-skeleton');
});

test('failed without cache', async ({ app, page }) => {
  await app.launch({
    ...DEFAULT_OPTIONS,
    scenario: { weather: 'dry', forecastFault: 'serverError' },
  });
  await expect(page.getByText('No forecast yet')).toBeVisible();
  await app.saveScreenshots('home-failed-without-cache');
});

for (const name of process.env.RECORDINGS_DIR ? RECORDED_FORECASTS : []) {
  test(`recorded: ${name}`, async ({ app, page }) => {
    await app.launch(getRecordedLaunchOptions(name));
    const rangeButtons = page.getByRole('radiogroup', { name: 'Range' }).getByRole('radio');
    for (const [index, range] of CHART_RANGES.entries()) {
      await rangeButtons.nth(index).tap();
      await expect(rangeButtons.nth(index)).toBeChecked();
      await app.saveScreenshots(`home-recorded-${name}-${range}`);
    }
  });
}
