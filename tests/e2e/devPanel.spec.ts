import { createRule, NOW } from '../support/factories';
import { resolveLaunchOptions } from '../support/launchOptions';
import { expect } from './support/app';
import { test } from './support/serverTest';

const DEV_SERVER_URL = 'http://localhost:3000';

// Launches as `npm run dev` does, without the test environment that hides the panel.
// The `app` fixture is requested only because it fails a test in which the app throws.
test.beforeEach(async ({ page, server, app: _app }) => {
  await page.route(`${DEV_SERVER_URL}/**`, (route) =>
    route.continue({ url: route.request().url().replace(DEV_SERVER_URL, server.url) }),
  );
  const { storedItems } = resolveLaunchOptions({ rules: [createRule()] });
  await page.addInitScript((items) => Object.assign(localStorage, items), storedItems);
  await page.clock.setSystemTime(NOW);
  await page.goto('/');
  await page.getByRole('button', { name: 'Open dev panel' }).tap();
});

async function selectOption(page, pageName, label) {
  await page.getByRole('radio', { name: pageName }).tap();
  await page.getByRole('button', { name: label, exact: true }).tap();
}

test('a preset replaces the cached weather at once', async ({ page }) => {
  await expect(page.getByText('Rain from 14:35')).toBeVisible();

  await selectOption(page, 'Weather', 'Heat');

  await expect(page.getByText('34°').first()).toBeVisible();
  await expect(page.getByText('No rain in the next two hours')).toBeVisible();
});

test('the frost preset sends a push that opens the forecast', async ({ page }) => {
  await selectOption(page, 'Phone', 'Allowed');
  await selectOption(page, 'Weather', 'Frost');

  await page.getByRole('button', { name: 'Notification: Frost at Munich' }).tap();

  await expect(page.getByText('Mon 03:00', { exact: true }).first()).toBeVisible();
});

test('a language change reaches the app without a relaunch', async ({ page }) => {
  await selectOption(page, 'Phone', 'Deutsch');

  await expect(page.getByText('Regen ab 14:35')).toBeVisible();
});
