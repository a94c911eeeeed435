import { DEVICES, expect, test } from '../e2e/support/app';
import { GERMAN_LOCALE } from '../support/factories';
import { createLocationPermission, createMyLocationOptions } from '../support/placeFixtures';
import { LAYOUT_VARIANTS } from './layoutVariants';

const GRANTED_OPTIONS = createMyLocationOptions({
  path: '/settings',
  notificationPermission: 'granted',
});

const SETTINGS_VARIANTS = [
  ['granted', {}],
  ['denied', createMyLocationOptions({ access: 'denied', notificationPermission: 'denied' })],
  [
    'undetermined',
    createMyLocationOptions({ access: 'undetermined', notificationPermission: 'undetermined' }),
  ],
  [
    'approximate',
    { locationPermission: createLocationPermission('foreground', { isApproximate: true }) },
  ],
  ...LAYOUT_VARIANTS,
];

for (const [name, options] of SETTINGS_VARIANTS) {
  test(`settings ${name}`, async ({ app, page }) => {
    await app.launch({ ...GRANTED_OPTIONS, ...options });
    await expect(page.getByRole('radio', { name: '°C' })).toBeVisible();
    await app.saveScreenshots(`settings-${name}`);
  });
}

test('settings delete-confirmation', async ({ app, page }) => {
  await app.launch(GRANTED_OPTIONS);
  await page.getByRole('button', { name: 'Delete all data' }).tap();
  await expect(page.getByText('Delete all data?')).toBeVisible();
  await app.saveScreenshots('settings-delete-confirmation');
});

const PAGE_VARIANTS = Object.entries({
  '': {},
  '-320-german': { device: DEVICES.smallPhone, locale: GERMAN_LOCALE },
  '-landscape': { device: DEVICES.phoneLandscape },
  '-tablet': { device: DEVICES.tablet },
});

for (const route of ['data-sources', 'privacy']) {
  for (const [suffix, options] of PAGE_VARIANTS) {
    test(`settings ${route}${suffix}`, async ({ app, page }) => {
      await app.launch({ path: `/${route}`, places: [], ...options });
      await expect(page.getByRole('heading', { name: 'MET Norway' })).toBeVisible();
      await app.saveScreenshots(`settings-${route}${suffix}`);
    });
  }
}
