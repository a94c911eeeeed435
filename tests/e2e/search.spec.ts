import { expect, test } from './support/app';
import { getChart } from './support/home';
import { enterSearchText, getPlaceNames } from './support/places';

async function searchFor(page, text) {
  await page.getByRole('button', { name: 'Add a place' }).tap();
  await enterSearchText(page, text);
}

test('check 2: picking a result for "Ham" shows its meteogram and adds one row', async ({
  app,
  page,
}) => {
  await app.launch({ places: [] });
  await searchFor(page, 'Ham');
  await page.getByRole('button', { name: 'Hamburg, Germany' }).tap();

  await expect(page.getByRole('heading', { name: 'Hamburg' })).toBeVisible();
  await expect(getChart(page)).toBeVisible();
  await app.openTab('Places');
  await expect(getPlaceNames(page)).toHaveText(['Hamburg']);
});

test('check 10: the search says that it needs a connection', async ({ app, page }) => {
  await app.launch({ isOnline: false });
  await searchFor(page, 'Ham');
  await expect(page.getByText('Search needs a connection')).toBeVisible();
});

test('a postcode searched from Places opens Home for its town', async ({ app, page }) => {
  await app.launch({ path: '/places' });
  await searchFor(page, '04109');
  await page.getByRole('button', { name: 'Leipzig' }).tap();

  await expect(page.getByRole('tab', { name: 'Forecast', selected: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Leipzig' })).toBeVisible();
});
