import { expect, test } from '../e2e/support/app';
import { enterSearchText } from '../e2e/support/places';
import { HAMBURG } from '../support/factories';
import { createNumberedPlaces } from '../support/placeFixtures';
import { LAYOUT_VARIANTS } from './layoutVariants';

const STATES = [
  { name: 'idle', query: '', text: 'Ways to search' },
  { name: 'results' },
  { name: 'no-results', query: 'Atlantiss', text: /No place found/ },
  { name: 'offline', options: { isOnline: false }, text: 'Search needs a connection' },
  {
    name: 'service-error',
    options: { scenario: { searchFault: 'serverError' } },
    text: 'Search is not available',
  },
  { name: 'limit-reached', options: { places: createNumberedPlaces(20) } },
  ...LAYOUT_VARIANTS.map(([name, options]) => ({ name, options })),
];

for (const { name, options, query = 'Ham', text = /GeoNames$/ } of STATES) {
  test(`search ${name}`, async ({ app, page }) => {
    await app.launch({ path: '/search', places: [HAMBURG], ...options });
    await enterSearchText(page, query);
    await expect(page.getByText(text)).toBeVisible();
    await app.saveScreenshots(`search-${name}`);
  });
}

test('search loading', async ({ app, page }) => {
  await app.launch({ path: '/search', scenario: { searchFault: 'hanging' } });
  await enterSearchText(page, 'Ham');
  await expect(page.getByRole('progressbar', { name: 'Searching' })).toBeVisible();
  await app.saveScreenshots('search-loading');
});
