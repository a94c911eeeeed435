import { expect, it } from 'vitest';
import { createMemoryStorage } from '../../../dev/services/memoryStorage';
import { getCachedPlaceWeather } from '../../../state/weather/placeWeather';
import { createPush, createRule, MUNICH } from '../../support/factories';
import { startTestRuntime } from '../../support/startTestRuntime';
import documentsByKey from './version1.json';

const storedItems = Object.fromEntries(
  Object.entries(documentsByKey).map(([key, document]) => [key, JSON.stringify(document)]),
);

it('opens version 1 of the sync state', async () => {
  const { runtime } = await startTestRuntime({
    storedItems,
    rules: [createRule()],
    isOnline: false,
  });
  await runtime.alerts.syncRegistration();
  expect(runtime.alerts.syncState.getState()).toEqual(documentsByKey['nieselo.sync'].state);
});

it('drops a repeated push that version 1 of the push log has recorded', async () => {
  const { services } = await startTestRuntime({ storedItems, rules: [createRule()] });
  const data = createPush({ eventId: '3f0c1c1e-6a54-4b0e-9d55-0a4f6f1f0202' });
  await services.push.deliver({ data, isTap: false });
  expect(services.notifications.presentedAlerts).toEqual([]);
});

it('opens version 1 of the location request', async () => {
  const { runtime } = await startTestRuntime({ storedItems });
  expect(runtime.myLocation.request.getState()).toEqual({ isPending: true });
});

it('opens version 1 of the weather cache', async () => {
  const { runtime } = await startTestRuntime({ storedItems, isOnline: false });
  expect(getCachedPlaceWeather(runtime, MUNICH)).toMatchObject({
    forecast: { hours: [{ tempC: 10, gustMs: 8.2 }] },
    nowcast: { steps: [{ precipMm: 0.25 }] },
  });
});

it('authenticates with the deviceId that version 1 has stored', async () => {
  const deviceId = '3f0c1c1e-6a54-4b0e-9d55-0a4f6f1f0301';
  const secureStorage = createMemoryStorage({ 'nieselo.deviceId': deviceId });
  const { runtime, services } = await startTestRuntime({
    rules: [createRule()],
    serviceOverrides: { secureStorage },
  });
  await runtime.alerts.syncRegistration();
  expect([...services.registrationServer.registrations.keys()]).toEqual([deviceId]);
});
