import { addAbortListener } from 'node:events';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { HOUR_MS } from '../../../core/time/duration';
import { radarState } from '../../../server/database/schema';
import { createUuid, HAMBURG, MUNICH } from '../../support/factories';
import {
  createFrostRegistration,
  createRegistration,
  FROST_NIGHT,
  FROST_RULE,
  OTHER_DEVICE_ID,
  OTHER_PUSH_TOKEN,
  parseTime,
  RAIN_RULE,
  SHOWER,
} from '../support/fixtures';
import { startDatabaseProxy } from '../support/loopbackServers';
import { setUpServerTests, waitUntil } from '../support/testServer';

const { startServer, getDatabaseUrl } = setUpServerTests();

function waitForPushCount(server, pushCount) {
  return waitUntil(() => expect(server.pushSender.history).toHaveLength(pushCount));
}

/** A task that runs until the scheduler stops. */
function createEndlessTask() {
  const run = vi.fn((_, signal) => new Promise((resolve) => addAbortListener(signal, resolve)));
  return { name: 'endless', intervalMs: 20, run };
}

describe('the scheduler', () => {
  it('runs a task again after it has failed', async () => {
    const server = await startServer();
    const run = vi.fn().mockRejectedValueOnce(new Error('task failed'));

    server.startScheduler([{ name: 'failing', intervalMs: 20, run }]);

    await waitUntil(() => expect(run.mock.calls.length).toBeGreaterThan(1));
  });

  it('does not let a slow task occupy every worker', async () => {
    const server = await startServer();
    const run = vi.fn();

    server.startScheduler([createEndlessTask(), { name: 'quick', intervalMs: 20, run }]);

    await waitUntil(() => expect(run.mock.calls.length).toBeGreaterThan(5));
  });

  it('signals a running task and waits for it when stopping', async () => {
    const server = await startServer();
    const task = createEndlessTask();
    const scheduler = server.startScheduler([task]);
    await waitUntil(() => expect(task.run).toHaveBeenCalled());

    await scheduler.stop();

    expect(task.run).toHaveResolved();
  });

  it('alerts other devices while requests for one device hang', async () => {
    const server = await startServer({ periods: [FROST_NIGHT] });
    const outage = new AbortController();
    const fetchNormally = server.providers.fetch;
    server.providers.fetch = (url) => fetchNormally(url, { signal: outage.signal });
    server.providers.getFault = ({ lat }) => lat !== '53.55' && 'hanging';
    await server.register(createRegistration({ rules: [FROST_RULE, RAIN_RULE] }));
    await server.register(createFrostRegistration(HAMBURG, OTHER_PUSH_TOKEN), OTHER_DEVICE_ID);

    server.startScheduler();
    onTestFinished(() => outage.abort());

    await waitForPushCount(server, 1);
    expect(server.pushSender.history).toMatchObject([{ token: OTHER_PUSH_TOKEN }]);
  });
});

describe('two instances', () => {
  const DEVICE_COUNT = 30;

  /** Each device has a frost rule at a location of its own and a rain rule in Munich. */
  function registerDevices(server) {
    const responses = Array.from({ length: DEVICE_COUNT }, (_, index) => {
      const registration = createRegistration({
        places: [MUNICH, { ...HAMBURG, lat: index }],
        rules: [RAIN_RULE, { ...FROST_RULE, placeId: HAMBURG.id }],
      });
      return server.register(registration, createUuid(index));
    });
    return Promise.all(responses);
  }

  async function startInstances() {
    const server = await startServer({ periods: [SHOWER, FROST_NIGHT] });
    await registerDevices(server);
    return [server, await server.startOtherInstance()];
  }

  it('send one push per rule when they evaluate at once', async () => {
    const [server, otherInstance] = await startInstances();

    await Promise.all([server.evaluateRules(), otherInstance.evaluateRules()]);

    expect(server.pushSender.history).toHaveLength(2 * DEVICE_COUNT);
  });

  it('send one push per rule while every device registers again', async () => {
    const [server, otherInstance] = await startInstances();
    const schedulers = [server.startScheduler(), otherInstance.startScheduler()];

    await Promise.all([registerDevices(server), registerDevices(otherInstance)]);
    await waitForPushCount(server, 2 * DEVICE_COUNT);
    await Promise.all(schedulers.map((scheduler) => scheduler.stop()));
    await server.evaluateRules(parseTime('12:16'));

    expect(server.pushSender.history).toHaveLength(2 * DEVICE_COUNT);
    expect(server.logLines).toEqual([]);
  });
});

describe('a database restart', () => {
  async function startServerBehindProxy() {
    const proxy = await startDatabaseProxy(getDatabaseUrl());
    const environment = { DATABASE_URL: proxy.url };
    return { proxy, server: await startServer({ periods: [FROST_NIGHT], environment }) };
  }

  it('fails requests only while it lasts', async () => {
    const { proxy, server } = await startServerBehindProxy();

    proxy.beginOutage();
    const responseDuringOutage = await server.register();
    proxy.endOutage();
    const responseAfterOutage = await server.register();

    expect([responseDuringOutage.statusCode, responseAfterOutage.statusCode]).toEqual([500, 200]);
  });

  it('does not stop the scheduled evaluation', async () => {
    const { proxy, server } = await startServerBehindProxy();
    server.startScheduler();
    await waitUntil(async () => expect(await server.readRows(radarState)).toHaveLength(1));

    proxy.beginOutage();
    await waitUntil(() => expect(server.logLines.join()).toContain('Job workers failed'));
    proxy.endOutage();
    await server.register();

    await waitForPushCount(server, 1);
  });

  it('does not stop the workers when several jobs finish during it', async () => {
    const { proxy, server } = await startServerBehindProxy();
    const jobFinishers = [];
    const run = vi.fn(() => new Promise((finishJob) => jobFinishers.push(finishJob)));
    const taskNames = ['first', 'second', 'third', 'fourth'];
    server.startScheduler(taskNames.map((name) => ({ name, intervalMs: HOUR_MS, run })));
    await waitUntil(() => expect(jobFinishers).toHaveLength(4));
    run.mockResolvedValue();

    proxy.beginOutage();
    for (const finishJob of jobFinishers) {
      server.logLines.length = 0;
      finishJob();
      await waitUntil(() => expect(server.logLines.join()).toContain('Failed to complete jobs'));
    }
    proxy.endOutage();

    await waitUntil(() => expect(run).toHaveBeenCalledTimes(8));
  });

  it('does not repeat a push that was in flight', async () => {
    const { proxy, server } = await startServerBehindProxy();
    const send = vi.spyOn(server.pushSender, 'send').mockImplementationOnce(async () => {
      proxy.beginOutage();
      return 'sent';
    });
    await server.register();

    const evaluation = server.evaluateRules();
    await waitUntil(() => expect(proxy.getRefusedConnectionCount()).toBeGreaterThan(0));
    proxy.endOutage();
    await evaluation;
    await server.evaluateRules(parseTime('12:20'));

    expect(send).toHaveBeenCalledOnce();
  });
});
