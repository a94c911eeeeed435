import { beforeEach, describe, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '../../core/time/duration';
import { USER_DATA_KEY } from '../../state/userData/userData';
import { createPush, MUNICH } from '../support/factories';
import {
  failNextRead,
  flushPromises,
  relaunchAlertsRuntime,
  startAlertsRuntime,
} from '../support/startAlertsRuntime';

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

describe('damaged user data found in a background launch', () => {
  async function launchWithDamagedData(options = {}) {
    const previous = await startAlertsRuntime(options);
    await previous.services.storage.setItem(USER_DATA_KEY, '{"version":1,"sta');
    return relaunchAlertsRuntime(previous, { isForeground: false });
  }

  it('is still reported when the user opens the app', async () => {
    const { runtime } = await relaunchAlertsRuntime(await launchWithDamagedData());
    expect(runtime.session.getState().hasDamagedData).toBe(true);
  });

  it('is no longer reported once the user has entered new data', async () => {
    const app = await launchWithDamagedData();
    app.runtime.userData.setState({ places: [MUNICH] });
    await flushPromises();
    const { runtime } = await relaunchAlertsRuntime(app);
    expect(runtime.session.getState().hasDamagedData).toBe(false);
  });

  it('is reported in a notification when rules were registered', async () => {
    const { services } = await launchWithDamagedData();
    expect(services.notifications.presentedNotices).toMatchObject([
      { title: 'Your saved data could not be read' },
    ]);
  });

  it('causes no second notification in the next background launch', async () => {
    const app = await launchWithDamagedData();
    const { services } = await relaunchAlertsRuntime(app, { isForeground: false });
    expect(services.notifications.presentedNotices).toEqual([]);
  });

  it('causes no notification when no rules were registered', async () => {
    const { services } = await launchWithDamagedData({ rules: [] });
    expect(services.notifications.presentedNotices).toEqual([]);
  });
});

describe('a read error in a background launch', () => {
  function launchWithReadError() {
    return startAlertsRuntime({
      isForeground: false,
      prepareServices: ({ storage }) => failNextRead(storage, USER_DATA_KEY),
    });
  }

  it('does not contact the server', async () => {
    expect((await launchWithReadError()).drainRoutes()).toEqual([]);
  });

  it('is retried when the user opens the app', async () => {
    const app = await launchWithReadError();
    await app.updateEnvironment({ isForeground: true });
    expect(app.runtime.userData.getState().places).toEqual([MUNICH]);
  });

  it('delays a push only until the next minute', async () => {
    const app = await launchWithReadError();
    void app.services.push.deliver({ data: createPush(), isTap: false });
    await app.updateEnvironment({ clockOffsetMs: MINUTE_MS });
    expect(app.services.notifications.presentedAlerts).toHaveLength(1);
  });
});
