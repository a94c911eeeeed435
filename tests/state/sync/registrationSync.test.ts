import { beforeEach, describe, expect, it, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../../core/time/duration';
import { deleteRule, updateRule } from '../../../state/alerts/ruleActions';
import { renamePlace, reorderPlaces } from '../../../state/userData/placeActions';
import { createRule, createUuid, HAMBURG, MUNICH, MY_LOCATION } from '../../support/factories';
import {
  failNextRead,
  flushPromises,
  relaunchAlertsRuntime,
  startAlertsRuntime,
} from '../../support/startAlertsRuntime';

const RULE = createRule();
const TWO_PLACES = {
  places: [MUNICH, HAMBURG],
  rules: [RULE, createRule({ id: createUuid(102), placeId: HAMBURG.id })],
};
const MY_LOCATION_WITH_RULE = {
  places: [MY_LOCATION],
  rules: [createRule({ placeId: MY_LOCATION.id })],
  settings: { myLocationEnabled: true },
  locationPermission: { access: 'background', isApproximate: false, areServicesEnabled: true },
};

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

describe('content', () => {
  it('does not contact the server without rules', async () => {
    const app = await startAlertsRuntime({ rules: [] });
    await app.services.lifecycle.runBackgroundRefresh();
    expect(app.drainRoutes()).toEqual([]);
  });

  it('registers the token, the rules and the coordinates of places with rules', async () => {
    const app = await startAlertsRuntime({ places: [MUNICH, HAMBURG] });
    expect(app.getRegistration()).toEqual({
      pushToken: await app.services.push.register(),
      places: [{ id: MUNICH.id, lat: 48.137, lon: 11.575 }],
      rules: [RULE],
    });
  });

  it('sends no place name, region, country, time zone or GeoNames id', async () => {
    const app = await startAlertsRuntime(TWO_PLACES);
    expect(JSON.stringify(app.server.requests)).not.toMatch(
      /Munich|Hamburg|Bavaria|Germany|Berlin|2867714/,
    );
  });

  it('sends nothing for a rename or a reorder', async () => {
    const app = await startAlertsRuntime(TWO_PLACES);
    app.drainRoutes();
    renamePlace(app.runtime, MUNICH.id, 'Allotment');
    reorderPlaces(app.runtime, [HAMBURG.id, MUNICH.id]);
    await flushPromises();
    expect(app.drainRoutes()).toEqual([]);
  });

  it('sends nothing on a relaunch without changes', async () => {
    const app = await relaunchAlertsRuntime(await startAlertsRuntime());
    expect(app.drainRoutes()).toEqual([]);
  });

  it('stores lastFiredAt from the response', async () => {
    const { runtime } = await startAlertsRuntime({
      prepareServices: ({ registrationServer }) =>
        registrationServer.lastFiredTimes.set(RULE.id, '2027-04-10T03:00:00.000Z'),
    });
    expect(runtime.userData.getState().rules[0].lastFiredAt).toBe('2027-04-10T03:00:00.000Z');
  });
});

describe('My location', () => {
  it.each([
    ['300 m', 48.1527, []],
    ['1.2 km', 48.1608, ['PUT /registration']],
  ])('after a movement of %s to latitude %d sends %j', async (_, lat, expectedRoutes) => {
    const app = await startAlertsRuntime(MY_LOCATION_WITH_RULE);
    app.drainRoutes();
    await app.updateEnvironment({ position: { lat, lon: 11.6 } });
    expect(app.drainRoutes()).toEqual(expectedRoutes);
  });

  it('is removed from the server when it is turned off', async () => {
    const app = await startAlertsRuntime(MY_LOCATION_WITH_RULE);
    app.runtime.myLocation.disable();
    await flushPromises();
    expect(app.drainRoutes()).toEqual(['PUT /registration', 'DELETE /registration']);
  });
});

describe('retries', () => {
  it.each(['serverError', 'rateLimited', 'malformed', 'hanging', 'refused'])(
    'uploads on the next launch after the fault %s',
    async (serverFault) => {
      const app = await relaunchAlertsRuntime(await startAlertsRuntime({ serverFault }));
      expect(app.getRegistration().rules).toEqual([RULE]);
    },
  );

  it('uploads on reconnect', async () => {
    const app = await startAlertsRuntime({ isOnline: false });
    await app.updateEnvironment({ isOnline: true });
    expect(app.drainRoutes()).toEqual(['PUT /registration']);
  });

  it('uploads on a return to the foreground', async () => {
    const app = await startAlertsRuntime({ serverFault: 'serverError', isForeground: false });
    await app.updateEnvironment({ serverFault: 'none', isForeground: true });
    expect(app.getRegistration().rules).toEqual([RULE]);
  });

  it('uploads a minute after a server error', async () => {
    const app = await startAlertsRuntime({ serverFault: 'serverError' });
    await app.updateEnvironment({ serverFault: 'none', clockOffsetMs: MINUTE_MS });
    expect(app.getRegistration().rules).toEqual([RULE]);
  });

  it('uploads after an unconfirmed write even if the change was reverted', async () => {
    const first = await startAlertsRuntime();
    await first.updateEnvironment({ serverFault: 'hanging' });
    updateRule(first.runtime, RULE.id, { paused: true });
    await flushPromises();
    first.runtime.userData.setState({ rules: [RULE] });
    await flushPromises();
    expect((await relaunchAlertsRuntime(first)).drainRoutes()).toEqual(['PUT /registration']);
  });

  it('uploads again when the stored sync state is damaged', async () => {
    const first = await startAlertsRuntime();
    await first.services.storage.setItem('nieselo.sync', '{"version":1,"sta');
    expect((await relaunchAlertsRuntime(first)).drainRoutes()).toEqual(['PUT /registration']);
  });

  it('keeps the registered token after a read error of the sync state', async () => {
    const first = await startAlertsRuntime();
    const second = await relaunchAlertsRuntime(first, {
      prepareServices({ storage, push }) {
        failNextRead(storage, 'nieselo.sync');
        push.register = () => new Promise(() => {});
      },
    });
    expect(second.getRegistration().pushToken).toBe(first.getRegistration().pushToken);
  });

  it('stores the sync state again after a read error', async () => {
    const first = await startAlertsRuntime({
      prepareServices: ({ storage }) => failNextRead(storage, 'nieselo.sync'),
    });
    await first.updateEnvironment({ clockOffsetMs: MINUTE_MS });
    expect((await relaunchAlertsRuntime(first)).drainRoutes()).toEqual([]);
  });
});

describe('serialised writes', () => {
  async function editDuringSlowUpload(thresholds) {
    const app = await startAlertsRuntime({ serverFault: 'slow' });
    await app.updateEnvironment({ serverFault: 'none' });
    for (const threshold of thresholds) {
      updateRule(app.runtime, RULE.id, { threshold });
      await flushPromises();
    }
    await vi.advanceTimersByTimeAsync(MINUTE_MS);
    return app;
  }

  it('does not let a slow write overwrite a newer one', async () => {
    const app = await editDuringSlowUpload([-5]);
    expect(app.getRegistration().rules[0].threshold).toBe(-5);
  });

  it('combines the edits made during a write into one request', async () => {
    const app = await editDuringSlowUpload([-3, -4, -5]);
    expect(app.drainRoutes()).toEqual(['PUT /registration', 'PUT /registration']);
  });
});

describe('refusal', () => {
  it('shows a toast for a 4xx', async () => {
    const { runtime } = await startAlertsRuntime({ serverFault: 'refused' });
    expect(runtime.session.getState().toast.message).toBe(
      'The alert server refused the update. Your alerts stay saved on this device.',
    );
  });

  it('keeps the local rules', async () => {
    const { runtime } = await startAlertsRuntime({ serverFault: 'refused' });
    expect(runtime.userData.getState().rules).toEqual([RULE]);
  });

  it('is not repeated every minute', async () => {
    const app = await startAlertsRuntime({ serverFault: 'refused' });
    app.drainRoutes();
    await app.updateEnvironment({ clockOffsetMs: MINUTE_MS });
    expect(app.drainRoutes()).toEqual([]);
  });

  it.each(['serverError', 'rateLimited'])(
    'shows no toast for the fault %s',
    async (serverFault) => {
      const { runtime } = await startAlertsRuntime({ serverFault });
      expect(runtime.session.getState().toast).toBeNull();
    },
  );
});

describe('refresh', () => {
  it.each([
    [6, []],
    [7, ['PUT /registration']],
  ])('in a background task after %d days sends %j', async (dayCount, expectedRoutes) => {
    const app = await startAlertsRuntime({ isForeground: false });
    app.drainRoutes();
    await app.updateEnvironment({ clockOffsetMs: dayCount * DAY_MS });
    await app.services.lifecycle.runBackgroundRefresh();
    expect(app.drainRoutes()).toEqual(expectedRoutes);
  });

  it('restores a registration that the server has lost when the app opens a day later', async () => {
    const first = await startAlertsRuntime();
    first.server.registrations.clear();
    const second = await relaunchAlertsRuntime(first, { clockOffsetMs: DAY_MS });
    expect(second.getRegistration()).toMatchObject({ rules: [RULE] });
  });

  it('is not postponed by DELETE /places/:id', async () => {
    const app = await startAlertsRuntime({ ...TWO_PLACES, isForeground: false });
    await app.updateEnvironment({ clockOffsetMs: 6 * DAY_MS });
    deleteRule(app.runtime, RULE.id);
    await flushPromises();
    app.drainRoutes();

    await app.updateEnvironment({ clockOffsetMs: 7 * DAY_MS });
    await app.services.lifecycle.runBackgroundRefresh();

    expect(app.drainRoutes()).toEqual(['PUT /registration']);
  });
});

describe('deviceId', () => {
  it('stays the same across launches', async () => {
    const first = await startAlertsRuntime();
    const second = await relaunchAlertsRuntime(first, { clockOffsetMs: 7 * DAY_MS });
    expect(second.server.requests[0].deviceId).toBe(first.server.requests[0].deviceId);
  });

  it('is not created after a read error', async () => {
    const { services } = await startAlertsRuntime({
      prepareServices: ({ secureStorage }) =>
        vi.spyOn(secureStorage, 'getItem').mockRejectedValue(new Error('keychain is locked')),
    });
    expect(await services.secureStorage.getAllKeys()).toEqual([]);
  });

  it('is not used when it cannot be stored', async () => {
    const app = await startAlertsRuntime({
      prepareServices: ({ secureStorage }) =>
        vi.spyOn(secureStorage, 'setItem').mockRejectedValue(new Error('keychain is locked')),
    });
    expect(app.drainRoutes()).toEqual([]);
  });
});
