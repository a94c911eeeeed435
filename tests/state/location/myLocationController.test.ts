import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { selectPlace } from '../../../state/userData/placeActions';
import { selectCurrentPlace, selectVisiblePlaces } from '../../../state/userData/userData';
import { createRule, MUNICH, MY_LOCATION, NEW_YORK } from '../../support/factories';
import {
  createLocationPermission,
  createMyLocationOptions,
  createNumberedPlaces,
  createPositionNorthOf,
} from '../../support/placeFixtures';
import { flushPromises, startAlertsRuntime } from '../../support/startAlertsRuntime';

const MY_LOCATION_RULE = createRule({ placeId: MY_LOCATION.id });

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

async function startApp(options) {
  const app = await startAlertsRuntime({ rules: [], ...options });
  const { myLocation, userData } = app.runtime;
  return {
    ...app,
    myLocation,
    async returnToApp(changes) {
      await app.updateEnvironment({ isForeground: false });
      await app.updateEnvironment(changes);
      await app.updateEnvironment({ isForeground: true });
    },
    findVisibleMyLocation: () =>
      selectVisiblePlaces(userData.getState()).find((place) => place.isMyLocation),
  };
}

describe('enable', () => {
  it('adds My location with rounded coordinates and their time zone', async () => {
    const app = await startApp({ position: { lat: 40.714271, lon: -74.005972 } });
    await app.myLocation.enable();
    expect(app.findVisibleMyLocation()).toMatchObject({
      lat: 40.714,
      lon: -74.006,
      timeZone: 'America/New_York',
    });
  });

  it('selects My location', async () => {
    const { myLocation, runtime } = await startApp({ selectedPlaceId: MUNICH.id });
    await myLocation.enable();
    expect(selectCurrentPlace(runtime.userData.getState()).isMyLocation).toBe(true);
  });

  it('asks for foreground access only', async () => {
    const { myLocation, services } = await startApp();
    await myLocation.enable();
    expect(services.environment.getState().locationPermission.access).toBe('foreground');
  });

  it('works with an approximate position', async () => {
    const locationPermission = createLocationPermission('foreground', { isApproximate: true });
    const { myLocation } = await startApp({ locationPermission });
    expect(await myLocation.enable()).toBe('enabled');
  });

  it('adds no place when the user declines', async () => {
    const { myLocation, runtime } = await startApp({ places: [], acceptsPrompts: false });
    expect(await myLocation.enable()).toBe('denied');
    expect(runtime.userData.getState().places).toEqual([]);
  });

  it('reports that location services are off', async () => {
    const locationPermission = createLocationPermission('foreground', {
      areServicesEnabled: false,
    });
    const { myLocation } = await startApp({ locationPermission });
    expect(await myLocation.enable()).toBe('servicesOff');
  });

  it('times out after 15 s without a fix', async () => {
    const { myLocation } = await startApp({ position: null });
    const onOutcome = vi.fn();
    void myLocation.enable().then(onOutcome);
    await vi.advanceTimersByTimeAsync(14_999);
    expect(onOutcome).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(onOutcome).toHaveBeenCalledWith('noFix');
  });

  it('treats a position error as a missing fix', async () => {
    const { myLocation, services } = await startApp();
    vi.spyOn(services.location, 'getCurrentPosition').mockRejectedValue(new Error('unavailable'));
    expect(await myLocation.enable()).toBe('noFix');
  });

  it('does not prompt when 20 places are saved', async () => {
    const { myLocation, services } = await startApp({ places: createNumberedPlaces(20) });
    expect(await myLocation.enable()).toBe('aborted');
    expect(services.environment.getState().locationPermission.access).toBe('undetermined');
  });

  it('ignores a fix that arrives after My location was turned off', async () => {
    const app = await startApp();
    vi.spyOn(app.services.location, 'getCurrentPosition').mockImplementation(async () => {
      app.myLocation.disable();
      return MUNICH;
    });
    await app.myLocation.enable();
    expect(app.findVisibleMyLocation()).toBeUndefined();
  });

  it('keeps a place selected that the user picked while waiting for the fix', async () => {
    const { myLocation, runtime, services } = await startApp();
    vi.spyOn(services.location, 'getCurrentPosition').mockImplementation(async () => {
      selectPlace(runtime, MUNICH.id);
      return NEW_YORK;
    });
    await myLocation.enable();
    expect(selectCurrentPlace(runtime.userData.getState()).name).toBe('Munich');
  });

  it('requests one fix for two overlapping calls', async () => {
    const { myLocation, services } = await startApp();
    const getCurrentPosition = vi.spyOn(services.location, 'getCurrentPosition');
    await Promise.all([myLocation.enable(), myLocation.enable()]);
    expect(getCurrentPosition).toHaveBeenCalledTimes(1);
  });

  it('completes when the user grants access in the system settings', async () => {
    const app = await startApp({ acceptsPrompts: false });
    await app.myLocation.enable();
    await app.returnToApp({ locationPermission: createLocationPermission('foreground') });
    expect(app.findVisibleMyLocation()).toBeDefined();
  });

  it('restores the earlier place, so that its rules apply again', async () => {
    const app = await startApp({ places: [MY_LOCATION], rules: [MY_LOCATION_RULE] });
    await app.myLocation.enable();
    expect(app.findVisibleMyLocation().id).toBe(MY_LOCATION.id);
  });
});

describe('movement', () => {
  it.each([
    [0.3, []],
    [1.2, ['PUT /registration']],
  ])('of %f km with a rule sends %j', async (distanceKm, expectedRoutes) => {
    const app = await startApp(createMyLocationOptions({ rules: [MY_LOCATION_RULE] }));
    app.drainRoutes();
    await app.updateEnvironment({ position: createPositionNorthOf(MY_LOCATION, distanceKm) });
    expect(app.drainRoutes()).toEqual(expectedRoutes);
  });

  it('adds up short moves', async () => {
    const app = await startApp(createMyLocationOptions());
    await app.updateEnvironment({ position: createPositionNorthOf(MY_LOCATION, 0.6) });
    await app.updateEnvironment({ position: createPositionNorthOf(MY_LOCATION, 1.2) });
    expect(app.findVisibleMyLocation().lat).toBe(48.161);
  });

  it('does not contact the server without a rule', async () => {
    const app = await startApp(createMyLocationOptions());
    await app.updateEnvironment({ position: createPositionNorthOf(MY_LOCATION, 5) });
    expect(app.drainRoutes()).toEqual([]);
  });

  it('updates the server, and fetches no forecast, while the app is closed', async () => {
    const app = await startApp(
      createMyLocationOptions({
        access: 'background',
        isForeground: false,
        rules: [MY_LOCATION_RULE],
      }),
    );
    app.services.requestedUrls.length = 0;
    await app.updateEnvironment({ position: createPositionNorthOf(MY_LOCATION, 5) });
    expect(app.services.requestedUrls).toEqual(['https://alerts.nieselo.invalid/registration']);
  });

  it('updates the time zone on the return to the app after a journey', async () => {
    const app = await startApp(createMyLocationOptions());
    await app.returnToApp({ position: { lat: NEW_YORK.lat, lon: NEW_YORK.lon } });
    expect(app.findVisibleMyLocation().timeZone).toBe('America/New_York');
  });
});

describe('tracking', () => {
  it('stops when the app leaves the foreground without background access', async () => {
    const app = await startApp(createMyLocationOptions());
    await app.updateEnvironment({ isForeground: false });
    expect(app.services.location.getTrackingMode()).toBe('off');
  });

  it('switches to the background mode once that access is granted', async () => {
    const { myLocation, services } = await startApp(
      createMyLocationOptions({ rules: [MY_LOCATION_RULE] }),
    );
    await myLocation.requestBackgroundAccess();
    await flushPromises();
    expect(services.location.getTrackingMode()).toBe('background');
  });

  it('leaves the background mode when the last rule is paused', async () => {
    const { runtime, services } = await startApp(
      createMyLocationOptions({ access: 'background', rules: [MY_LOCATION_RULE] }),
    );
    runtime.userData.setState({ rules: [{ ...MY_LOCATION_RULE, paused: true }] });
    await flushPromises();
    expect(services.location.getTrackingMode()).toBe('foreground');
  });

  it.each([
    ['My location', 'background', MY_LOCATION.id],
    ['the first place', 'background', null],
    ['another place', 'off', MUNICH.id],
  ])(
    'with only a widget for %s is "%s" in the background',
    async (_name, expectedMode, placeId) => {
      const app = await startApp(
        createMyLocationOptions({ access: 'background', places: [MUNICH] }),
      );
      app.services.widgets.installedPlaceIds = [placeId];
      await app.updateEnvironment({ isForeground: false });
      expect(app.services.location.getTrackingMode()).toBe(expectedMode);
    },
  );

  it('stops when My location is turned off', async () => {
    const { myLocation, services } = await startApp(
      createMyLocationOptions({ access: 'background', rules: [MY_LOCATION_RULE] }),
    );
    myLocation.disable();
    await flushPromises();
    expect(services.location.getTrackingMode()).toBe('off');
  });

  it('is retried after the system refused it', async () => {
    const app = await startApp(createMyLocationOptions({ rules: [MY_LOCATION_RULE] }));
    vi.spyOn(app.services.location, 'setTrackingMode').mockRejectedValueOnce(new Error('refused'));
    await app.myLocation.requestBackgroundAccess();
    await app.returnToApp({});
    expect(app.services.location.getTrackingMode()).toBe('background');
  });
});

describe('a change in the system settings', () => {
  const revocation = { locationPermission: createLocationPermission('denied') };

  it('hides My location after a revocation, and keeps its rules', async () => {
    const app = await startApp(createMyLocationOptions({ rules: [MY_LOCATION_RULE] }));
    await app.returnToApp(revocation);
    expect(app.findVisibleMyLocation()).toBeUndefined();
    expect(app.runtime.userData.getState().rules).toEqual([MY_LOCATION_RULE]);
  });

  it('removes My location from the server after a revocation', async () => {
    const app = await startApp(createMyLocationOptions({ rules: [MY_LOCATION_RULE] }));
    await app.returnToApp(revocation);
    expect(app.drainRoutes()).toEqual(['PUT /registration', 'DELETE /registration']);
  });

  it('shows My location again when access is back at the next launch', async () => {
    const { services } = await startApp(createMyLocationOptions({ access: 'denied' }));
    const relaunchedApp = await startApp({
      locationPermission: createLocationPermission('foreground'),
      serviceOverrides: { storage: services.storage },
    });
    expect(relaunchedApp.findVisibleMyLocation().id).toBe(MY_LOCATION.id);
  });

  it('leaves My location off when the user turned it off', async () => {
    const app = await startApp(createMyLocationOptions());
    app.myLocation.disable();
    await app.returnToApp({ locationPermission: createLocationPermission('background') });
    expect(app.findVisibleMyLocation()).toBeUndefined();
  });

  it('keeps the last position while location services are off', async () => {
    const app = await startApp(createMyLocationOptions());
    const locationPermission = createLocationPermission('foreground', {
      areServicesEnabled: false,
    });
    await app.returnToApp({ locationPermission });
    expect(app.findVisibleMyLocation()).toEqual(MY_LOCATION);
  });
});
