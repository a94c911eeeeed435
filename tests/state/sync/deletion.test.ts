import { beforeEach, describe, expect, it, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../../core/time/duration';
import { addRule, deleteRule, updateRule } from '../../../state/alerts/ruleActions';
import { TOAST_DURATION_MS } from '../../../state/toast';
import { deletePlace } from '../../../state/userData/deletePlace';
import { createRule, createUuid, HAMBURG, MUNICH } from '../../support/factories';
import {
  flushPromises,
  relaunchAlertsRuntime,
  startAlertsRuntime,
} from '../../support/startAlertsRuntime';

const RULE = createRule();
const HAMBURG_RULE = createRule({ id: createUuid(102), placeId: HAMBURG.id });
const HEAT_SETTINGS = { type: 'heat', threshold: 30, leadMinutes: null, delivery: 'notification' };

/** Munich and Hamburg have one registered rule each. */
async function startSyncedRuntime() {
  const app = await startAlertsRuntime({ places: [MUNICH, HAMBURG], rules: [RULE, HAMBURG_RULE] });
  app.drainRoutes();
  return app;
}

async function deleteBothRules({ runtime }) {
  deleteRule(runtime, RULE.id);
  deleteRule(runtime, HAMBURG_RULE.id);
  await flushPromises();
}

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

describe('deleting a place', () => {
  it('sends nothing during the undo period', async () => {
    const app = await startSyncedRuntime();
    deletePlace(app.runtime, HAMBURG);
    await vi.advanceTimersByTimeAsync(TOAST_DURATION_MS - 1);
    expect(app.drainRoutes()).toEqual([]);
  });

  it('sends nothing after an undo', async () => {
    const app = await startSyncedRuntime();
    deletePlace(app.runtime, MUNICH);
    await flushPromises();
    app.runtime.session.getState().toast.action.onPress();
    await vi.advanceTimersByTimeAsync(MINUTE_MS);
    expect(app.drainRoutes()).toEqual([]);
  });

  it('sends DELETE /places/:id when the undo period ends', async () => {
    const app = await startSyncedRuntime();
    deletePlace(app.runtime, HAMBURG);
    await vi.advanceTimersByTimeAsync(TOAST_DURATION_MS);
    expect(app.drainRoutes()).toEqual([`DELETE /places/${HAMBURG.id}`]);
  });

  it('is synced on the next launch when the app closes during the undo period', async () => {
    const first = await startSyncedRuntime();
    deletePlace(first.runtime, HAMBURG);
    await flushPromises();
    expect((await relaunchAlertsRuntime(first)).drainRoutes()).toEqual([
      `DELETE /places/${HAMBURG.id}`,
    ]);
  });

  it('is retried after a server error', async () => {
    const app = await startSyncedRuntime();
    await app.updateEnvironment({ serverFault: 'serverError' });
    deletePlace(app.runtime, HAMBURG);
    await vi.advanceTimersByTimeAsync(TOAST_DURATION_MS);
    await app.updateEnvironment({ serverFault: 'none', clockOffsetMs: MINUTE_MS });
    expect(app.getRegistration().places.map((place) => place.id)).toEqual([MUNICH.id]);
  });
});

describe('deleting the last rule', () => {
  it('sends one DELETE /registration and nothing afterwards', async () => {
    const app = await startSyncedRuntime();
    await deleteBothRules(app);
    await app.updateEnvironment({ isForeground: false, clockOffsetMs: 30 * DAY_MS });
    app.services.push.rotateToken();
    await app.services.lifecycle.runBackgroundRefresh();
    expect(app.drainRoutes()).toEqual(['DELETE /registration']);
  });

  it.each(['serverError', 'malformed', 'hanging'])(
    'is repeated on the next launch after the fault %s',
    async (serverFault) => {
      const first = await startSyncedRuntime();
      await first.updateEnvironment({ serverFault });
      await deleteBothRules(first);
      expect((await relaunchAlertsRuntime(first)).drainRoutes()).toEqual(['DELETE /registration']);
    },
  );
});

describe('deleteRegistration', () => {
  async function deleteWhileOffline() {
    const app = await startSyncedRuntime();
    await app.updateEnvironment({ isOnline: false });
    await app.runtime.alerts.deleteRegistration();
    await flushPromises();
    return app;
  }

  it('resolves while the server hangs', async () => {
    const { runtime } = await startAlertsRuntime({ serverFault: 'hanging' });
    await expect(runtime.alerts.deleteRegistration()).resolves.toBeUndefined();
  });

  it('keeps no coordinates or token in the sync state while offline', async () => {
    const { services } = await deleteWhileOffline();
    expect(await services.storage.getItem('nieselo.sync')).not.toMatch(/48\.137|android:/);
  });

  it('deletes the registration on the next launch with a connection', async () => {
    const app = await relaunchAlertsRuntime(await deleteWhileOffline());
    expect(app.server.registrations.size).toBe(0);
  });

  it('removes the deviceId once the server has confirmed', async () => {
    const app = await deleteWhileOffline();
    await app.updateEnvironment({ isOnline: true });
    expect(await app.services.secureStorage.getAllKeys()).toEqual([]);
  });

  it('deletes the old registration before it uploads new rules', async () => {
    const app = await deleteWhileOffline();
    addRule(app.runtime, MUNICH.id, HEAT_SETTINGS);
    await app.updateEnvironment({ isOnline: true });
    expect(app.drainRoutes()).toEqual(['DELETE /registration', 'PUT /registration']);
  });

  it('registers new rules under a new deviceId', async () => {
    const app = await deleteWhileOffline();
    addRule(app.runtime, MUNICH.id, HEAT_SETTINGS);
    await app.updateEnvironment({ isOnline: true });
    const [deletion, upload] = app.server.requests;
    expect(upload.deviceId).not.toBe(deletion.deviceId);
  });

  it('deletes a registration whose upload was still in flight', async () => {
    const app = await startAlertsRuntime({ serverFault: 'slow' });
    await app.runtime.alerts.deleteRegistration();
    await vi.advanceTimersByTimeAsync(MINUTE_MS);
    expect(app.server.registrations.size).toBe(0);
  });
});

describe('a reinstall that kept the keychain', () => {
  it('deletes the registration of the earlier installation', async () => {
    const { secureStorage } = (await startSyncedRuntime()).services;
    const app = await startAlertsRuntime({
      isFirstLaunch: true,
      serviceOverrides: { secureStorage },
    });
    expect(app.drainRoutes()).toEqual(['DELETE /registration']);
  });
});

describe('live activities', () => {
  it.each([
    ['deleted', (runtime) => deleteRule(runtime, RULE.id)],
    ['paused', (runtime) => updateRule(runtime, RULE.id, { paused: true })],
  ])('ends that of a rule %s offline', async (_, changeRule) => {
    const app = await startSyncedRuntime();
    const { runningRuleIds } = app.services.liveActivities;
    runningRuleIds.add(RULE.id).add(HAMBURG_RULE.id);
    await app.updateEnvironment({ isOnline: false });
    changeRule(app.runtime);
    await flushPromises();
    expect([...runningRuleIds]).toEqual([HAMBURG_RULE.id]);
  });
});
