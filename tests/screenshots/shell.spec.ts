import { expect, test } from '../e2e/support/app';

test('unknown link', async ({ app, page }) => {
  await app.launch({ path: '/no/such/page' });
  await expect(page.getByText('This link leads nowhere')).toBeVisible();
  await app.saveScreenshots('shell-unknown-link');
});

test('unexpected error', async ({ app, page }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = (key) => {
      if (key === 'nieselo.userData') throw new Error('read failed');
      return null;
    };
  });
  await app.launch();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await app.saveScreenshots('shell-unexpected-error');
});

test('damaged data', async ({ app, page }) => {
  await app.launch({ storedItems: { 'nieselo.userData': '{"version":1,"sta' } });
  await expect(page.getByText('Your saved data could not be read')).toBeVisible();
  await app.saveScreenshots('shell-damaged-data');
});
