import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { deleteAllData } from '../../state/deleteAllData';
import { deletePlace } from '../../state/userData/deletePlace';
import { prefetchPlaceWeather } from '../../state/weather/placeWeather';
import { createPush, createRule, IMPERIAL_UNITS, MUNICH } from '../support/factories';
import { createMyLocationOptions } from '../support/placeFixtures';
import { startTestRuntime } from '../support/startTestRuntime';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

/** Also passes the throttle of the weather cache. */
async function runToCompletion(operation) {
  await Promise.all([operation, vi.advanceTimersByTimeAsync(5000)]);
}

/** An app that has cached weather, a registration and a delivered alert. */
async function startUsedApp(options = {}) {
  const app = await startTestRuntime({
    rules: [createRule()],
    notificationPermission: 'granted',
    ...options,
  });
  await runToCompletion(prefetchPlaceWeather(app.runtime, MUNICH));
  await runToCompletion(app.services.push.deliver({ data: createPush(), isTap: false }));
  return app;
}

async function readAllValues(storage) {
  const keys = await storage.getAllKeys();
  return (await Promise.all(keys.map((key) => storage.getItem(key)))).join('\n');
}

it('returns the user data to that of a first launch', async () => {
  const { runtime } = await startUsedApp({ settings: { units: IMPERIAL_UNITS } });
  await runToCompletion(deleteAllData(runtime));
  expect(runtime.userData.getState()).toMatchObject({
    hasCompletedOnboarding: false,
    places: [],
    rules: [],
    settings: { units: { tempUnit: 'C' } },
  });
});

it.each([true, false])(
  'leaves no name, coordinate or id in storage (isOnline=%s)',
  async (isOnline) => {
    const { runtime, services, updateEnvironment } = await startUsedApp();
    updateEnvironment({ isOnline });
    await runToCompletion(deleteAllData(runtime));
    expect(await readAllValues(services.storage)).not.toMatch(/Munich|48\.1|00000000-0000/);
  },
);

it('deletes damaged data that was set aside', async () => {
  const key = 'nieselo.userData.invalid.1700000000000';
  const { runtime, services } = await startUsedApp({ storedItems: { [key]: '{"places":[{"na' } });
  await runToCompletion(deleteAllData(runtime));
  expect(await services.storage.getItem(key)).toBeNull();
});

it('empties the query cache, including search results', async () => {
  const { runtime } = await startUsedApp();
  runtime.queryClient.setQueryData(['placeSearch', 'en', 'DE', 'Ham'], { candidates: [] });
  await runToCompletion(deleteAllData(runtime));
  expect(runtime.queryClient.getQueryCache().getAll()).toEqual([]);
});

it('deletes the radar frames', async () => {
  const { runtime, services } = await startUsedApp();
  services.frameStore.writeImage('frame', new Uint8Array(4));
  await runToCompletion(deleteAllData(runtime));
  expect(services.frameStore.images.size).toBe(0);
});

it('dismisses the notifications', async () => {
  const { runtime, services } = await startUsedApp();
  expect(services.notifications.presentedAlerts).toHaveLength(1);
  await runToCompletion(deleteAllData(runtime));
  expect(services.notifications.presentedAlerts).toEqual([]);
});

it('clears the widgets', async () => {
  const { runtime, services } = await startUsedApp();
  expect(services.widgets.snapshot).not.toBeNull();
  await runToCompletion(deleteAllData(runtime));
  expect(services.widgets.snapshot).toBeNull();
});

it('stops location tracking', async () => {
  const options = createMyLocationOptions({ access: 'background', places: [MUNICH] });
  const { runtime, services } = await startUsedApp(options);
  await runToCompletion(deleteAllData(runtime));
  expect(services.location.getTrackingMode()).toBe('off');
});

it('withdraws the offer to undo an earlier deletion', async () => {
  const { runtime } = await startUsedApp();
  deletePlace(runtime, MUNICH);
  void deleteAllData(runtime);
  expect(runtime.session.getState()).toMatchObject({ toast: null, undoableDeletion: null });
});

it('deletes the registration on reconnect after an offline deletion', async () => {
  const { runtime, services, updateEnvironment } = await startUsedApp();
  updateEnvironment({ isOnline: false });
  await runToCompletion(deleteAllData(runtime));
  expect(services.registrationServer.registrations.size).toBe(1);
  await runToCompletion(updateEnvironment({ isOnline: true }));
  expect(services.registrationServer.registrations.size).toBe(0);
});

it('still deletes the registration when another step fails', async () => {
  const { runtime, services } = await startUsedApp();
  vi.spyOn(services.storage, 'getAllKeys').mockRejectedValue(new Error('read failed'));
  await runToCompletion(deleteAllData(runtime));
  expect(services.registrationServer.registrations.size).toBe(0);
});
