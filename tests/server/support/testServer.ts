import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, onTestFinished, vi } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/server/database';
import { createRecordingPushSender } from '../../../dev/server/recordingPushSender';
import { DEV_ENVIRONMENT } from '../../../dev/server/environment';
import { parseConfig } from '../../../server/config';
import { createServerContext } from '../../../server/context';
import { closeDatabase } from '../../../server/database/connection';
import {
  devices,
  forecastLocations,
  radarState,
  requestBudgets,
} from '../../../server/database/schema';
import { createApi } from '../../../server/http/api';
import { evaluateForecastRules } from '../../../server/jobs/evaluateForecastRules';
import { refreshLocations } from '../../../server/jobs/refreshLocations';
import { startScheduler } from '../../../server/jobs/scheduler';
import { evaluateAndDeliver, SCHEDULED_TASKS } from '../../../server/jobs/tasks';
import { createLogger } from '../../../server/logger';
import { NOW } from '../../support/factories';
import { createRegistration, DEVICE_ID } from './fixtures';
import { createScriptedProviders } from './scriptedProviders';

const FREQUENT_TASKS = SCHEDULED_TASKS.map((task) => ({ ...task, intervalMs: 200 }));
/** Deleting their rows cascades to all other tables. */
const ROOT_TABLES = [devices, forecastLocations, radarState, requestBudgets];

/** Retries `assertion` until it passes. The limit only ends a test that has failed. */
export function waitUntil(assertion) {
  return vi.waitFor(assertion, { timeout: 45_000, interval: 25 });
}

/** The instances of one test share these. */
function createFakes() {
  const clock = { time: NOW, now: () => clock.time };
  return {
    clock,
    providers: createScriptedProviders(clock),
    pushSender: createRecordingPushSender(),
    logLines: [],
  };
}

async function startInstance(fakes, environment) {
  const { clock, providers, pushSender, logLines } = fakes;
  const context = await createServerContext({
    config: parseConfig({ ...DEV_ENVIRONMENT, ...environment }),
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    clock,
    fetch: (url, init) => providers.fetch(url, init),
    pushSender,
  });
  const api = await createApi(context);
  onTestFinished(async () => {
    await api.close();
    await closeDatabase(context.database);
  });

  function sendRequest(method, url, { body = undefined, deviceId = DEVICE_ID } = {}) {
    return api.inject({ method, url, body, headers: { authorization: `Bearer ${deviceId}` } });
  }

  return {
    ...fakes,
    context,
    api,
    sendRequest,
    register: (body = createRegistration(), deviceId = DEVICE_ID) =>
      sendRequest('PUT', '/registration', { body, deviceId }),
    readRows: (table) => context.database.select().from(table),
    /** The id of the transaction that last wrote each row. */
    readRowVersions: (table) => context.database.select({ xmin: sql`xmin` }).from(table),
    startOtherInstance: () => startInstance(fakes, environment),

    /** Evaluates and delivers at `time`. Returns the pushes of this run, each with its token. */
    async evaluateRules(time = clock.time) {
      const earlierPushCount = pushSender.history.length;
      clock.time = time;
      await evaluateAndDeliver(context);
      return pushSender.history
        .slice(earlierPushCount)
        .map(({ token, push }) => ({ token, ...push }));
    },

    /** Leaves the events of forecast rules pending. */
    async evaluateWithoutDelivery() {
      await refreshLocations(context, 'forecast');
      await evaluateForecastRules(context);
    },

    startScheduler(tasks = FREQUENT_TASKS) {
      const scheduler = startScheduler(context, tasks);
      onTestFinished(scheduler.stop);
      return scheduler;
    },
  };
}

/** A server instance on `databaseUrl` that stops when the test ends. */
export function startServerOn(databaseUrl, environment = {}) {
  return startInstance(createFakes(), { DATABASE_URL: databaseUrl, ...environment });
}

/** Gives the test file a temporary database. `startServer` empties it and starts an instance. */
export function setUpServerTests() {
  let temporaryDatabase;
  beforeAll(async () => {
    temporaryDatabase = await createTemporaryDatabase();
  });
  afterAll(() => temporaryDatabase?.drop());

  return {
    getDatabaseUrl: () => temporaryDatabase.url,
    async startServer({ periods = [], environment = {} } = {}) {
      const server = await startServerOn(temporaryDatabase.url, environment);
      for (const table of ROOT_TABLES) await server.context.database.delete(table);
      server.providers.periods = periods;
      return server;
    },
  };
}
