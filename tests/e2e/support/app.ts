import { test as baseTest } from '@playwright/test';
import { resolveLaunchOptions } from '../../support/launchOptions';

export { expect } from '@playwright/test';

export const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  smallPhone: { viewport: { width: 320, height: 568 }, insets: { top: 20 } },
  phoneLandscape: {
    viewport: { width: 844, height: 390 },
    insets: { left: 47, right: 47, bottom: 21 },
  },
  tablet: { viewport: { width: 834, height: 1194 }, insets: { top: 24, bottom: 20 } },
  tabletLandscape: { viewport: { width: 1194, height: 834 }, insets: { top: 24, bottom: 20 } },
  splitView: { viewport: { width: 507, height: 834 }, insets: { top: 24, bottom: 20 } },
};

const DRAG_STEP_COUNT = 10;
/** A touch that ends while it moves starts a fling, and Chromium then drops the next tap's click. */
const TOUCH_END_DELAY_MS = 150;

async function createAppDriver(page) {
  const devTools = await page.context().newCDPSession(page);
  let touchPoint = { x: 0, y: 0 };

  return {
    /** Takes the options of `resolveLaunchOptions`. */
    async launch({ path = '/', device = DEVICES.phone, ...options } = {}) {
      await page.setViewportSize(device.viewport);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
      await page.addInitScript(({ storedItems, environment }) => {
        if (!sessionStorage.environment) {
          sessionStorage.environment = JSON.stringify(environment);
          Object.assign(localStorage, storedItems);
        }
        globalThis.nieseloTestEnvironment = JSON.parse(sessionStorage.environment);
      }, resolveLaunchOptions(options));
      await page.goto(path);
    },

    /** Starts the app again with its storage and environment, after applying `changes`. */
    async relaunch({ path = '/', ...changes } = {}) {
      await page.evaluate(({ scenario, ...otherChanges }) => {
        const current = globalThis.nieseloDev.services.environment.getState();
        sessionStorage.environment = JSON.stringify({
          ...current,
          ...otherChanges,
          scenario: { ...current.scenario, ...scenario },
        });
      }, changes);
      await page.goto(path);
    },

    async updateEnvironment(changes) {
      await page.evaluate((value) => globalThis.nieseloDev.updateEnvironment(value), changes);
    },

    async openTab(name) {
      await page.getByRole('tab', { name }).tap();
    },

    async startTouch(point) {
      touchPoint = point;
      await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
    },

    async moveTouch(target) {
      const origin = touchPoint;
      for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
        const fraction = step / DRAG_STEP_COUNT;
        touchPoint = {
          x: origin.x + (target.x - origin.x) * fraction,
          y: origin.y + (target.y - origin.y) * fraction,
        };
        await devTools.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [touchPoint],
        });
      }
    },

    async endTouch() {
      await page.waitForTimeout(TOUCH_END_DELAY_MS);
      await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },

    /** Writes screenshots/<name>-light.png and -dark.png, each after `waitUntilDrawn` resolves. */
    async saveScreenshots(name, waitUntilDrawn = async () => {}) {
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(
          () =>
            new Promise((resolve) =>
              requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 1000 })),
            ),
        );
        await waitUntilDrawn();
        await page.screenshot({
          path: `screenshots/${name}-${colorScheme}.png`,
          animations: 'disabled',
        });
      }
    },
  };
}

/** Adds the `app` fixture, and fails a test in which the app throws. */
export const test = baseTest.extend({
  app: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    // Against a dev server, Fast Refresh would otherwise reload the app in the middle of a test.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await runTest(await createAppDriver(page));
    baseTest.expect(pageErrors).toEqual([]);
  },
});
