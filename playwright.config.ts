import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/chromium';

const PREVIEW_URL = 'http://localhost:8090';
/** A running dev entry, such as that of `npm run dev`. Without it, the preview is built first. */
const appUrl = process.env.APP_URL;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: appUrl || PREVIEW_URL,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
  },
  projects: [
    { name: 'acceptance', testDir: 'tests/e2e' },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: appUrl
    ? undefined
    : { command: 'npm run preview', url: PREVIEW_URL, timeout: 600_000 },
});
