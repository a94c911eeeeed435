import { DEVICES, expect, test } from '../e2e/support/app';
import { getPlaceCards, measurePlaceCard, startPlaceDrag, swipePlace } from '../e2e/support/places';
import {
  createPlace,
  createRule,
  createUuid,
  HAMBURG,
  MUNICH,
  MY_LOCATION,
  OSLO,
} from '../support/factories';
import { createMyLocationOptions, createNumberedPlaces } from '../support/placeFixtures';
import { LAYOUT_VARIANTS } from './layoutVariants';

const ALLOTMENT = createPlace({
  id: createUuid(6),
  name: 'Allotment',
  lat: 47.85,
  lon: 12.12,
  geoId: null,
  order: 1,
});

const LIST_OPTIONS = createMyLocationOptions({
  path: '/places',
  access: 'background',
  places: [MUNICH, HAMBURG, ALLOTMENT, OSLO],
  rules: [
    { placeId: MY_LOCATION.id, type: 'heat', threshold: 30 },
    { placeId: MUNICH.id, type: 'rainSoon', threshold: 0.1, leadMinutes: 30 },
    { placeId: MUNICH.id, type: 'wind', threshold: 17 },
    { placeId: HAMBURG.id, type: 'wind', threshold: 25 },
    { placeId: ALLOTMENT.id, type: 'frost', threshold: 5 },
  ].map((rule, index) => createRule({ id: createUuid(101 + index), ...rule })),
  notificationPermission: 'granted',
  scenario: { weather: 'rainSoon' },
});

const LIST_VARIANTS = [
  ['list', {}],
  [
    'location-revoked',
    createMyLocationOptions({ access: 'denied', places: [MUNICH, HAMBURG], rules: [] }),
  ],
  ['offline', { isOnline: false }],
  ['single', { places: [HAMBURG], rules: [], settings: {} }],
  [
    'long-name',
    {
      device: DEVICES.smallPhone,
      places: [
        MY_LOCATION,
        { ...MUNICH, name: 'Grandma’s allotment behind the old mill' },
        HAMBURG,
      ],
      rules: [],
    },
  ],
  ...LAYOUT_VARIANTS,
];

for (const [name, options] of LIST_VARIANTS) {
  test(`places ${name}`, async ({ app, page }) => {
    await app.launch({ ...LIST_OPTIONS, ...options });
    await measurePlaceCard(page, 'Hamburg');
    await app.saveScreenshots(`places-${name}`);
  });
}

test('places empty', async ({ app, page }) => {
  await app.launch({ path: '/places', places: [] });
  await expect(page.getByRole('button', { name: 'Add a place' })).toBeVisible();
  await app.saveScreenshots('places-empty');
});

test('places reordering', async ({ app, page }) => {
  await app.launch(LIST_OPTIONS);
  const { x, y } = await startPlaceDrag({ app, page }, 'Allotment');
  await app.moveTouch({ x, y: y - 150 });
  await app.saveScreenshots('places-reordering');
});

test('places swiped', async ({ app, page }) => {
  await app.launch(LIST_OPTIONS);
  await swipePlace({ app, page }, 'Hamburg', 130);
  await expect(page.getByRole('button', { name: 'Delete' })).toBeVisible();
  await app.saveScreenshots('places-swiped');
});

test('places undo', async ({ app, page }) => {
  await app.launch(LIST_OPTIONS);
  await swipePlace({ app, page }, 'Hamburg', 300);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await app.saveScreenshots('places-undo');
});

test('places limit-reached', async ({ app, page }) => {
  await app.launch({ path: '/places', places: createNumberedPlaces(20) });
  await expect(getPlaceCards(page).last()).toContainText(/\d°/);
  await page.getByRole('button', { name: 'Add a place' }).tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await app.saveScreenshots('places-limit-reached');
});
