import { createRule, createUuid, HAMBURG, MUNICH, NOW } from '../support/factories';
import { expect } from './support/app';
import { test } from './support/serverTest';

/** The app and the server both see −3 °C tonight. */
async function launchWithServer(app, server, options) {
  const scenario = { weather: 'frost' };
  await server.setScenario(NOW, scenario);
  await app.launch({ serverUrl: server.url, scenario, ...options });
}

async function openPlace(page, name) {
  await page.getByTestId('place-card').filter({ hasText: name }).tap();
}

async function addFrostRule(page, thresholdText) {
  await page.getByRole('button', { name: 'Add alert' }).tap();
  await page.getByRole('radio', { name: 'Frost' }).tap();
  await page.getByRole('textbox', { name: 'Threshold in °C' }).fill(thresholdText);
  await page.getByRole('button', { name: 'Save alert' }).tap();
}

async function waitForPushToken(server) {
  await expect.poll(server.readDevices).toMatchObject([{ pushToken: expect.any(String) }]);
}

test('check 8: a frost rule sends one notification, and a second evaluation none', async ({
  app,
  page,
  server,
}) => {
  await launchWithServer(app, server, { path: '/places' });
  await openPlace(page, 'Munich');
  await addFrostRule(page, '-2');
  await waitForPushToken(server);

  await server.evaluateRules();
  expect(server.getPushes()).toMatchObject([
    { action: 'notify', type: 'frost', placeId: MUNICH.id, value: -3 },
  ]);
  await server.evaluateRules();
  expect(server.getPushes()).toHaveLength(1);
});

test('check 9: a paused rule sends no notification until it is resumed', async ({
  app,
  page,
  server,
}) => {
  await launchWithServer(app, server, { path: `/place/${MUNICH.id}` });
  await addFrostRule(page, '-2');
  await waitForPushToken(server);
  const ruleSwitch = page.getByRole('switch', { name: 'Frost at −2 °C or below' });

  await ruleSwitch.tap();
  await expect.poll(server.readRules).toMatchObject([{ paused: true }]);
  await server.evaluateRules();
  expect(server.getPushes()).toEqual([]);

  await ruleSwitch.tap();
  await expect.poll(server.readRules).toMatchObject([{ paused: false }]);
  await server.evaluateRules();
  expect(server.getPushes()).toHaveLength(1);
});

test('check 11: a deleted place with two rules leaves Places and the server', async ({
  app,
  page,
  server,
}) => {
  const rules = [
    createRule(),
    createRule({ id: createUuid(102), type: 'heat', threshold: 30 }),
    createRule({ id: createUuid(103), placeId: HAMBURG.id }),
  ];
  await launchWithServer(app, server, { path: '/places', places: [MUNICH, HAMBURG], rules });
  await expect.poll(server.readRules).toHaveLength(3);

  await openPlace(page, 'Munich');
  await page.getByRole('button', { name: 'Delete place' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();

  await expect(page.getByTestId('place-name')).toHaveText(['Hamburg']);
  await expect.poll(server.readPlaces).toMatchObject([{ id: HAMBURG.id }]);
  expect(await server.readRules()).toMatchObject([{ placeId: HAMBURG.id }]);
});

test('a tapped notification opens its place with the trigger hour highlighted', async ({
  app,
  page,
  server,
}) => {
  await launchWithServer(app, server, {
    path: '/places',
    places: [MUNICH, HAMBURG],
    selectedPlaceId: HAMBURG.id,
  });
  await openPlace(page, 'Munich');
  await addFrostRule(page, '−2');
  await waitForPushToken(server);
  await server.evaluateRules();

  await page.evaluate(
    (push) => globalThis.nieseloDev.services.push.tapPush(push),
    server.getPushes()[0],
  );

  await expect(page.getByTestId('home').getByRole('heading', { name: 'Munich' })).toBeVisible();
  await expect(page.getByTestId('readout')).toContainText('Mon 03:00');
  await expect(page.getByTestId('crosshair')).toBeVisible();
});

test('a rule saved offline is labelled until it reaches the server', async ({
  app,
  page,
  server,
}) => {
  await launchWithServer(app, server, { path: `/place/${MUNICH.id}`, isOnline: false });
  await addFrostRule(page, '-2,5');
  const ruleRow = page.getByRole('button', { name: /^Frost at −2.5/ });
  await expect(ruleRow).toContainText('Not synced yet');

  await app.updateEnvironment({ isOnline: true });

  await expect(ruleRow).not.toContainText('Not synced yet');
  expect(await server.readRules()).toMatchObject([{ threshold: -2.5 }]);
});

test('deleting the last rule removes the device from the server', async ({ app, page, server }) => {
  await launchWithServer(app, server, { path: `/place/${MUNICH.id}`, rules: [createRule()] });
  await expect.poll(server.readDevices).toHaveLength(1);

  await page.getByRole('button', { name: /^Frost at/ }).tap();
  await page.getByRole('button', { name: 'Delete alert' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();

  await expect.poll(server.readDevices).toEqual([]);
});
