import type { Timestamp } from '../../../core/time/duration';
import { createScenario, type Scenario } from '../../../dev/scenario';
import { createTemporaryDatabase } from '../../../dev/server/database';
import { createDevApi } from '../../../dev/server/devApi';
import { createSimulation } from '../../../dev/server/simulation';
import { closeDatabase } from '../../../server/database/connection';
import { devices, places, rules } from '../../../server/database/schema';
import { evaluateAndDeliver } from '../../../server/jobs/tasks';

export type AlertServer = Awaited<ReturnType<typeof startAlertServer>>;

/**
 * The real server with the dev routes, on a temporary database and a free port. Its scheduler is
 * off, so rules are evaluated only when the test says so.
 */
export async function startAlertServer() {
  const temporaryDatabase = await createTemporaryDatabase();
  const simulation = await createSimulation({
    DATABASE_URL: temporaryDatabase.url,
    LOG_LEVEL: 'error',
  });
  const { context, pushSender } = simulation;
  const { database } = context;
  const api = await createDevApi(simulation);

  return {
    url: await api.listen({ host: '127.0.0.1', port: 0 }),
    /** Sets the clock to `now`. The scenario starts then, unless `overrides` has `startedAt`. */
    setScenario: (now: Timestamp, overrides: Partial<Scenario> = {}) =>
      simulation.setScenario(createScenario(now, overrides), now),
    evaluateRules: () => evaluateAndDeliver(context),
    /** Every push so far, including those that the app has fetched. */
    getPushes: () => pushSender.history.map(({ push }) => push),
    readDevices: async () => database.select().from(devices),
    readPlaces: async () => database.select().from(places),
    readRules: async () => database.select().from(rules).orderBy(rules.key),
    async stop() {
      const closing = api.close();
      // A browser keeps connections open that it has sent no request on.
      api.server.closeAllConnections();
      await closing;
      await closeDatabase(database);
      await temporaryDatabase.drop();
    },
  };
}
