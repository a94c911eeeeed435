import { createRule } from '../support/factories';
import { expect } from './support/app';
import { waitForStoredForecast } from './support/home';
import { test } from './support/serverTest';

async function launchWithAlert({ app, page, server }) {
  await app.launch({ rules: [createRule()], serverUrl: server.url });
  await waitForStoredForecast(page);
  await expect.poll(server.readDevices).toHaveLength(1);
}

async function deleteAllData({ app, page }) {
  await app.openTab('Settings');
  await page.getByRole('button', { name: 'Delete all data' }).tap();
  await page.getByRole('button', { name: 'Delete everything' }).tap();
  await expect(page.getByRole('button', { name: 'Search a place' })).toBeVisible();
}

async function expectNoStoredPlace(page) {
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .not.toMatch(/Munich|48\.1/);
}

test('"Delete all data" clears the phone and the server and returns to onboarding', async ({
  app,
  page,
  server,
}) => {
  await launchWithAlert({ app, page, server });
  await deleteAllData({ app, page });

  await expectNoStoredPlace(page);
  await expect.poll(server.readDevices).toEqual([]);
});

test('"Delete all data" while offline reaches the server on the next launch', async ({
  app,
  page,
  server,
}) => {
  await launchWithAlert({ app, page, server });
  await app.updateEnvironment({ isOnline: false });
  await deleteAllData({ app, page });
  await expectNoStoredPlace(page);
  expect(await server.readDevices()).toHaveLength(1);

  await app.relaunch({ isOnline: true });
  await expect.poll(server.readDevices).toEqual([]);
});

test('onboarding after "Delete all data" leads to Home again', async ({ app, page }) => {
  await app.launch();
  await deleteAllData({ app, page });
  await page.getByRole('button', { name: 'Use my location' }).tap();
  await expect(page.getByRole('heading', { name: 'My location' })).toBeVisible();
});
