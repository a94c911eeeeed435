import { beforeEach, describe, expect, it, vi } from 'vitest';
import { updateRule } from '../../../state/alerts/ruleActions';
import { createRule, createUuid, GERMAN_LOCALE } from '../../support/factories';
import {
  flushPromises,
  relaunchAlertsRuntime,
  startAlertsRuntime,
} from '../../support/startAlertsRuntime';

const RULE = createRule();

/** Leaves the app, applies `changes`, and returns to it. */
async function changeSystemSettings(app, changes) {
  await app.updateEnvironment({ isForeground: false });
  await app.updateEnvironment({ ...changes, isForeground: true });
}

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

describe('push token', () => {
  it('does not prompt for the permission at launch', async () => {
    const { services } = await startAlertsRuntime({ notificationPermission: 'undetermined' });
    expect(services.environment.getState().notificationPermission).toBe('undetermined');
  });

  it('registers the rules without a token when the permission is denied', async () => {
    const app = await startAlertsRuntime({ notificationPermission: 'denied' });
    expect(app.getRegistration()).toMatchObject({ pushToken: null, rules: [RULE] });
  });

  it('registers the token after the prompt is accepted', async () => {
    const app = await startAlertsRuntime({ notificationPermission: 'undetermined' });
    await app.runtime.alerts.requestNotificationPermission();
    await flushPromises();
    expect(app.getRegistration().pushToken).toMatch(/^android:/);
  });

  it('registers the token after the permission is granted in the system settings', async () => {
    const app = await startAlertsRuntime({ notificationPermission: 'denied' });
    await changeSystemSettings(app, { notificationPermission: 'granted' });
    expect(app.getRegistration().pushToken).toMatch(/^android:/);
  });

  it('removes the token after the permission is withdrawn', async () => {
    const app = await startAlertsRuntime();
    await changeSystemSettings(app, { notificationPermission: 'denied' });
    expect(app.getRegistration().pushToken).toBeNull();
  });

  it('registers a changed token', async () => {
    const app = await startAlertsRuntime();
    const token = app.services.push.rotateToken();
    await flushPromises();
    expect(app.getRegistration().pushToken).toBe(token);
  });

  it('ignores a changed token without the permission', async () => {
    const app = await startAlertsRuntime({ notificationPermission: 'denied' });
    app.services.push.rotateToken();
    await flushPromises();
    expect(app.getRegistration().pushToken).toBeNull();
  });

  it('requests the token again on reconnect', async () => {
    const app = await startAlertsRuntime({
      isOnline: false,
      prepareServices: ({ push }) =>
        vi.spyOn(push, 'register').mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE')),
    });
    await app.updateEnvironment({ isOnline: true });
    expect(app.getRegistration().pushToken).toMatch(/^android:/);
  });
});

describe.each([
  ['rejects', () => Promise.reject(new Error('SERVICE_NOT_AVAILABLE'))],
  ['stays pending', () => new Promise(() => {})],
])('when the token request %s', (_, register) => {
  const prepareServices = ({ push }) => Object.assign(push, { register });

  it('still uploads the rules', async () => {
    const app = await startAlertsRuntime({ prepareServices });
    expect(app.getRegistration().rules).toEqual([RULE]);
  });

  it('uploads an edit with the token that is already registered', async () => {
    const first = await startAlertsRuntime();
    const { pushToken } = first.getRegistration();
    const app = await relaunchAlertsRuntime(first, { prepareServices });
    updateRule(app.runtime, RULE.id, { threshold: -5 });
    await flushPromises();
    expect(app.getRegistration()).toMatchObject({ pushToken, rules: [{ threshold: -5 }] });
  });
});

describe('live activity tokens', () => {
  it('registers changed tokens', async () => {
    const app = await startAlertsRuntime();
    const liveActivityTokens = {
      pushToStartToken: 'ios:aa',
      activityTokens: [{ eventId: createUuid(201), token: 'ios:bb' }],
    };
    await app.updateEnvironment({ liveActivityTokens });
    expect(app.getRegistration()).toMatchObject(liveActivityTokens);
  });

  it('removes the push-to-start token when live activities are turned off', async () => {
    const app = await startAlertsRuntime({ liveActivityTokens: { pushToStartToken: 'ios:aa' } });
    await app.updateEnvironment({ liveActivityTokens: {} });
    expect(app.getRegistration().pushToStartToken).toBeUndefined();
  });
});

describe('channels', () => {
  it('names one channel per alert type at launch', async () => {
    const { services } = await startAlertsRuntime();
    expect(services.notifications.channelNames).toEqual({
      rainSoon: 'Rain soon',
      frost: 'Frost',
      heat: 'Heat',
      wind: 'Wind',
      heavyRain: 'Heavy rain',
    });
  });

  it('renames the channels when the language changes', async () => {
    const app = await startAlertsRuntime();
    await changeSystemSettings(app, { locale: GERMAN_LOCALE });
    expect(app.services.notifications.channelNames.heavyRain).toBe('Starkregen');
  });
});
