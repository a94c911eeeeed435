import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { createLocationService } from '../../platform/location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getBackgroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const removeWatch = jest.fn();

function createFix(latitude, longitude) {
  return { coords: { latitude, longitude }, timestamp: 0 };
}

function runBackgroundTask(body) {
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask({ data: null, error: null, ...body });
}

function createServiceWithListener() {
  const service = createLocationService();
  const listener = jest.fn();
  service.onMove(listener);
  return { service, listener };
}

beforeEach(() => {
  jest.resetAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: false });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.watchPositionAsync.mockResolvedValue({ remove: removeWatch });
});

describe('permission', () => {
  it.each([
    ['undetermined', { granted: false, canAskAgain: true }, false],
    ['denied', { granted: false, canAskAgain: false }, false],
    ['foreground', { granted: true }, false],
    ['background', { granted: true }, true],
  ])('reports the access "%s"', async (expected, foreground, isBackgroundGranted) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
    Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: isBackgroundGranted });
    expect(await createLocationService().getPermission()).toMatchObject({ access: expected });
  });

  it('reports approximate access', async () => {
    const details = Platform.select({
      ios: { ios: { scope: 'whenInUse', accuracy: 'reduced' } },
      android: { android: { accuracy: 'coarse' } },
    });
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });
    expect(await createLocationService().getPermission()).toMatchObject({ isApproximate: true });
  });

  it('reports the complete state after a prompt', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    expect(await createLocationService().requestForegroundPermission()).toEqual({
      access: 'foreground',
      isApproximate: false,
      areServicesEnabled: false,
    });
  });

  it('opens the settings page nearest to the system-wide switch', async () => {
    const openSettings = jest.spyOn(
      Linking,
      Platform.select({ ios: 'openSettings', android: 'sendIntent' }),
    );
    await createLocationService().openServicesSettings();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('getCurrentPosition', () => {
  it('uses a recent fix without requesting a new one', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(createFix(48.1, 11.5));
    const position = await createLocationService().getCurrentPosition({ isUserInitiated: true });
    expect(position).toEqual({ lat: 48.1, lon: 11.5 });
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  it('allows no system dialog for an automatic request', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(createFix(48.1, 11.5));
    await createLocationService().getCurrentPosition({ isUserInitiated: false });
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
  });
});

describe('setTrackingMode', () => {
  it('starts no task in the foreground mode', async () => {
    await createLocationService().setTrackingMode('foreground');
    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it('starts the task without GPS and without a foreground service', async () => {
    await createLocationService().setTrackingMode('background');
    const [, options] = Location.startLocationUpdatesAsync.mock.lastCall;
    expect(options.accuracy).toBe(Location.Accuracy.Low);
    expect(options).not.toHaveProperty('foregroundService');
  });

  it('keeps one watch across a change of mode', async () => {
    const service = createLocationService();
    await service.setTrackingMode('foreground');
    await service.setTrackingMode('background');
    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);
  });

  it('removes the watch when turned off', async () => {
    const service = createLocationService();
    await service.setTrackingMode('foreground');
    await service.setTrackingMode('off');
    expect(removeWatch).toHaveBeenCalledTimes(1);
  });

  it('stops a task that an earlier process started', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
    await createLocationService().setTrackingMode('off');
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith('nieselo.location');
  });
});

describe('onMove', () => {
  it('delivers the fixes of the watch', async () => {
    const { service, listener } = createServiceWithListener();
    await service.setTrackingMode('foreground');
    const [, onFix] = Location.watchPositionAsync.mock.lastCall;
    await onFix(createFix(53.5, 10));
    expect(listener.mock.calls).toEqual([[{ lat: 53.5, lon: 10 }]]);
  });

  it('delivers only the newest fix of a background batch', async () => {
    const { listener } = createServiceWithListener();
    await runBackgroundTask({ data: { locations: [createFix(48, 11), createFix(49, 12)] } });
    expect(listener.mock.calls).toEqual([[{ lat: 49, lon: 12 }]]);
  });

  it('keeps the task alive until the listener resolves', async () => {
    let isListenerDone = false;
    createLocationService().onMove(async () => {
      await new Promise(setImmediate);
      isListenerDone = true;
    });
    await runBackgroundTask({ data: { locations: [createFix(48, 11)] } });
    expect(isListenerDone).toBe(true);
  });

  it('ignores a task error', async () => {
    const { listener } = createServiceWithListener();
    await runBackgroundTask({ error: { code: 0, message: 'kCLErrorLocationUnknown' } });
    expect(listener).not.toHaveBeenCalled();
  });
});
