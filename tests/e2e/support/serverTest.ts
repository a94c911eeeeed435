import { NOW } from '../../support/factories';
import { startAlertServer } from './alertServer';
import { test as appTest } from './app';

/** Adds the `server` fixture: the real alert server on its own database. */
export const test = appTest.extend({
  server: async ({}, runTest) => {
    const server = await startAlertServer();
    await server.setScenario(NOW);
    await runTest(server);
    await server.stop();
  },
});
