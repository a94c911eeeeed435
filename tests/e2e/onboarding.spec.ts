import { expect, test } from './support/app';
import { getChart } from './support/home';
import { enterSearchText, getPlaceCards, getPlaceNames } from './support/places';

test('check 1: a fresh install shows onboarding, then Home with "Add a place"', async ({
  app,
  page,
}) => {
  await app.launch({ isFirstLaunch: true });
  await expect(page.getByText('No account, no ads, no tracking')).toBeVisible();
  await page.getByRole('button', { name: 'Search a place' }).tap();
  await page.getByRole('button', { name: 'Close' }).tap();

  await expect(page.getByRole('tab', { name: 'Forecast', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add a place' })).toBeVisible();
  await app.openTab('Places');
  await expect(page.getByRole('heading', { name: 'Places' })).toBeVisible();
  await expect(getPlaceCards(page)).toHaveCount(0);
});

test('the place and the units from onboarding survive a relaunch', async ({ app, page }) => {
  await app.launch({ isFirstLaunch: true });
  await page.getByRole('radio', { name: '°F' }).tap();
  await page.getByRole('button', { name: 'Search a place' }).tap();
  await enterSearchText(page, 'Oslo');
  await page.getByRole('button', { name: 'Oslo, Norway' }).tap();
  await expect(getChart(page)).toBeVisible();

  await app.relaunch({ path: '/places' });
  await expect(getPlaceNames(page)).toHaveText(['Oslo']);
  await app.openTab('Settings');
  await expect(page.getByRole('radio', { name: '°F' })).toBeChecked();
});

test('"Use my location" opens Home for My location', async ({ app, page }) => {
  await app.launch({ isFirstLaunch: true });
  await page.getByRole('button', { name: 'Use my location' }).tap();
  await expect(page.getByRole('heading', { name: 'My location' })).toBeVisible();
  await expect(getChart(page)).toBeVisible();
});
