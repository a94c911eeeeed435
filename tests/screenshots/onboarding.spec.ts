import { expect, test } from '../e2e/support/app';
import { createLocationPermission } from '../support/placeFixtures';
import { LAYOUT_VARIANTS } from './layoutVariants';

for (const [name, options] of [['first-launch', {}], ...LAYOUT_VARIANTS]) {
  test(`onboarding ${name}`, async ({ app, page }) => {
    await app.launch({ isFirstLaunch: true, ...options });
    await expect(page.getByRole('heading', { name: 'Nieselo' })).toBeVisible();
    await app.saveScreenshots(`onboarding-${name}`);
  });
}

const LOCATION_STATES = [
  { name: 'locating', options: { position: null }, text: 'Finding your location…' },
  { name: 'no-fix', options: { position: null }, text: 'Your location was not found' },
  { name: 'location-denied', options: { acceptsPrompts: false }, text: 'Location access is off' },
  {
    name: 'services-off',
    options: {
      locationPermission: createLocationPermission('denied', { areServicesEnabled: false }),
    },
    text: 'Location services are off',
  },
];

for (const { name, options, text } of LOCATION_STATES) {
  test(`onboarding ${name}`, async ({ app, page }) => {
    await app.launch({ isFirstLaunch: true, ...options });
    await page.getByRole('button', { name: 'Use my location' }).tap();
    await expect(page.getByText(text)).toBeVisible();
    await app.saveScreenshots(`onboarding-${name}`);
  });
}
