import { NOW } from '../../support/factories';
import { startAlertServer } from './alertServer';
import { test as appTest } from './app';

/** Adds the `server` fixture: the real alert server on its own database. */
export const test = appTest.extend({
  server: async ({ page }, runTest) => {
    const server = await startAlertServer();
    await server.setScenario(NOW);
    await runTest(server);
    // First, so that the app sends no request to a server that is stopping.
    await page.close();
    await server.stop();
  },
});
