import * as fc from 'fast-check';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '../../../core/time/duration';
import { startRuntime } from '../../../state/runtime';
import {
  createPlace,
  createPush,
  createRule,
  createUuid,
  IMPERIAL_UNITS,
  MUNICH,
  normalizeSpaces,
} from '../../support/factories';
import { relaunchAlertsRuntime, startAlertsRuntime } from '../../support/startAlertsRuntime';
import { createTestServices } from '../../support/startTestRuntime';

const PROPERTY_OPTIONS = { seed: 20270412, numRuns: 300 };
const FORECAST_PATH = `/forecast/${MUNICH.id}?time=2027-04-12T03%3A00%3A00.000Z`;
const START_PUSH = createPush({ action: 'start', sentAt: '2027-04-11T12:05:00.000Z' });
const END_PUSH = createPush({ action: 'end', sentAt: '2027-04-11T12:10:00.000Z' });

/** Delivers `payloads` in order and returns all alerts presented so far. */
async function deliverPushes({ services }, ...payloads) {
  for (const data of payloads) await services.push.deliver({ data, isTap: false });
  return services.notifications.presentedAlerts;
}

function getActions(presentedAlerts) {
  return presentedAlerts.map(({ push }) => push.action);
}

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

describe('an arriving push', () => {
  it('is presented with the literal name of its place', async () => {
    const app = await startAlertsRuntime({
      places: [createPlace({ name: '<b>{{time}} & "Oma"</b> 🌧' })],
    });
    const [alert] = await deliverPushes(app, createPush());
    expect(alert.title).toBe('Frost at <b>{{time}} & "Oma"</b> 🌧');
  });

  it('is presented in the units of the user', async () => {
    const app = await startAlertsRuntime({ settings: { units: IMPERIAL_UNITS } });
    const [alert] = await deliverPushes(app, createPush());
    expect(normalizeSpaces(alert.body)).toBe('Down to 27 °F, from Monday 05:00');
  });

  it('is presented when it launches the app in the background', async () => {
    const services = createTestServices({ rules: [createRule()], isForeground: false });
    startRuntime(services);
    expect(await deliverPushes({ services }, createPush())).toHaveLength(1);
  });

  it('sets lastFiredAt', async () => {
    const app = await startAlertsRuntime();
    await deliverPushes(app, createPush());
    expect(app.runtime.userData.getState().rules[0].lastFiredAt).toBe('2027-04-11T12:15:00.000Z');
  });

  it('does not navigate', async () => {
    const app = await startAlertsRuntime();
    await deliverPushes(app, createPush());
    expect(app.runtime.session.getState().pendingPath).toBeNull();
  });

  it.each([
    ['has expired', { expiresAt: '2027-04-11T12:00:00.000Z' }],
    ['belongs to an unknown rule', { ruleId: createUuid(999) }],
    ['belongs to an unknown place', { placeId: createUuid(999) }],
  ])('is dropped when it %s', async (_, overrides) => {
    expect(await deliverPushes(await startAlertsRuntime(), createPush(overrides))).toEqual([]);
  });

  it('is dropped when its rule is paused', async () => {
    const app = await startAlertsRuntime({ rules: [createRule({ paused: true })] });
    expect(await deliverPushes(app, createPush())).toEqual([]);
  });

  it('is presented once when two copies arrive together', async () => {
    const app = await startAlertsRuntime();
    await Promise.all([deliverPushes(app, createPush()), deliverPushes(app, createPush())]);
    expect(app.services.notifications.presentedAlerts).toHaveLength(1);
  });

  it('is not presented again after a relaunch', async () => {
    const first = await startAlertsRuntime();
    await deliverPushes(first, createPush());
    expect(await deliverPushes(await relaunchAlertsRuntime(first), createPush())).toEqual([]);
  });

  it('is presented on redelivery after the presentation failed', async () => {
    const app = await startAlertsRuntime();
    vi.spyOn(app.services.notifications, 'presentAlert').mockRejectedValueOnce(new Error('failed'));
    expect(await deliverPushes(app, createPush(), createPush())).toHaveLength(1);
  });
});

describe('a countdown', () => {
  it('does not start after its end has arrived', async () => {
    const alerts = await deliverPushes(await startAlertsRuntime(), END_PUSH, START_PUSH);
    expect(getActions(alerts)).toEqual(['end']);
  });

  it('starts with the time of an update that overtook its start', async () => {
    const update = createPush({ action: 'update', triggeredFor: '2027-04-12T04:00:00.000Z' });
    const alerts = await deliverPushes(await startAlertsRuntime(), update, START_PUSH);
    expect(alerts).toMatchObject([{ push: { ...update, action: 'start' } }]);
  });

  it('ends only after a slow start has been presented', async () => {
    const app = await startAlertsRuntime();
    const { notifications } = app.services;
    const { presentAlert } = notifications;
    vi.spyOn(notifications, 'presentAlert').mockImplementationOnce(async (push, text) => {
      await new Promise((resolve) => setTimeout(resolve, 500));
      await presentAlert(push, text);
    });
    void deliverPushes(app, START_PUSH);
    void deliverPushes(app, END_PUSH);
    await vi.advanceTimersByTimeAsync(MINUTE_MS);
    expect(getActions(notifications.presentedAlerts)).toEqual(['start', 'end']);
  });
});

describe('a damaged push', () => {
  const fieldArbitrary = fc.constantFrom(...Object.keys(createPush()));

  it('is dropped when a field is missing or of the wrong type', async () => {
    const app = await startAlertsRuntime();
    const invalidValueArbitrary = fc.oneof(
      fc.constantFrom(undefined, null, NaN),
      fc.string(),
      fc.object(),
    );
    const property = fc.asyncProperty(
      fieldArbitrary,
      invalidValueArbitrary,
      async (field, value) => {
        expect(await deliverPushes(app, createPush({ [field]: value }))).toEqual([]);
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('does not navigate when any other JSON value is tapped', async () => {
    const { runtime, services } = await startAlertsRuntime();
    const property = fc.asyncProperty(fc.jsonValue(), async (data) => {
      await services.push.deliver({ data, isTap: true });
      expect(runtime.session.getState().pendingPath).toBeNull();
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('is logged with the path of the invalid field', async () => {
    const app = await startAlertsRuntime();
    await deliverPushes(app, createPush({ value: '-3' }));
    expect(app.services.loggedWarnings).toEqual(['push payload is invalid at "value"']);
  });
});

describe('a tap', () => {
  it('opens the place at the trigger hour', async () => {
    const { runtime, services } = await startAlertsRuntime();
    await services.push.tapPush(createPush());
    expect(runtime.session.getState().pendingPath).toBe(FORECAST_PATH);
  });

  it('opens the place from a cold start', async () => {
    const services = createTestServices({ rules: [createRule()] });
    const runtime = startRuntime(services);
    await services.push.tapPush(createPush());
    expect(runtime.session.getState().pendingPath).toBe(FORECAST_PATH);
  });

  it('opens the place after its rule was deleted', async () => {
    const { runtime, services } = await startAlertsRuntime({ rules: [] });
    await services.push.tapPush(createPush());
    expect(runtime.session.getState().pendingPath).toBe(FORECAST_PATH);
  });

  it('does not navigate after its place was deleted', async () => {
    const { runtime, services } = await startAlertsRuntime({ places: [], rules: [] });
    await services.push.tapPush(createPush());
    expect(runtime.session.getState().pendingPath).toBeNull();
  });
});

describe('deleteRegistration', () => {
  it('dismisses the presented notifications', async () => {
    const app = await startAlertsRuntime();
    await deliverPushes(app, createPush());
    await app.runtime.alerts.deleteRegistration();
    expect(app.services.notifications.presentedAlerts).toEqual([]);
  });
});
