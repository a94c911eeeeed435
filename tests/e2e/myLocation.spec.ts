import { SYSTEM_SETTINGS_URL } from '../../dev/services/fakeSystem';
import { createRule, MY_LOCATION } from '../support/factories';
import {
  createLocationPermission,
  createMyLocationOptions,
  createPositionNorthOf,
} from '../support/placeFixtures';
import { expect } from './support/app';
import { getPlaceNames } from './support/places';
import { test } from './support/serverTest';

async function launchWithAlert(app, server) {
  const rules = [createRule({ placeId: MY_LOCATION.id })];
  await app.launch(createMyLocationOptions({ access: 'background', rules, serverUrl: server.url }));
  await expect.poll(server.readPlaces).toMatchObject([{ lat: 48.15, lon: 11.6 }]);
}

function countServerRequests(page, server) {
  return page.evaluate(
    (serverUrl) =>
      globalThis.nieseloDev.services.requestedUrls.filter((url) =>
        url.startsWith(`${serverUrl}/registration`),
      ).length,
    server.url,
  );
}

test('check 12: with location denied, My location explains, links to Settings and adds no place', async ({
  app,
  page,
}) => {
  await app.launch({ path: '/settings', locationPermission: createLocationPermission('denied') });
  await page.getByRole('switch', { name: 'My location' }).tap();

  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('allow location access for Nieselo in Settings');
  await dialog.getByRole('button', { name: 'Open Settings' }).tap();
  await expect
    .poll(() => page.evaluate(() => globalThis.nieseloDev.services.system.openedUrls))
    .toEqual([SYSTEM_SETTINGS_URL]);

  await expect(page.getByRole('switch', { name: 'My location' })).not.toBeChecked();
  await app.openTab('Places');
  await expect(getPlaceNames(page)).toHaveText(['Munich']);
});

test('the server gets a move of 1.2 km, but not one of 300 m', async ({ app, page, server }) => {
  await launchWithAlert(app, server);
  await app.updateEnvironment({ isForeground: false });
  await app.updateEnvironment({ position: createPositionNorthOf(MY_LOCATION, 0.3) });
  await app.updateEnvironment({ position: createPositionNorthOf(MY_LOCATION, 1.2) });

  await expect.poll(server.readPlaces).toMatchObject([{ lat: 48.161, lon: 11.6 }]);
  // One request at the launch, and one for the move.
  expect(await countServerRequests(page, server)).toBe(2);
});

test('a revoked permission removes My location from Places and the server', async ({
  app,
  page,
  server,
}) => {
  await launchWithAlert(app, server);
  await app.relaunch({ path: '/places', locationPermission: createLocationPermission('denied') });

  await expect(page.getByText('My location stays hidden and gets no alerts.')).toBeVisible();
  await expect(getPlaceNames(page)).toHaveCount(0);
  await expect.poll(server.readPlaces).toEqual([]);
});
