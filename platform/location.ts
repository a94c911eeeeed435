import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import type { Coordinates } from '../core/places/coordinates';
import type {
  LocationPermission,
  LocationService,
  MoveListener,
  PositionRequest,
  TrackingMode,
} from '../core/services/location';
import { MINUTE_MS } from '../core/time/duration';

const LOCATION_TASK = 'nieselo.location';

/** A fix that the system already has is good enough at this age (ms) and accuracy (m). */
const RECENT_FIX: Location.LocationLastKnownOptions = { maxAge: MINUTE_MS, requiredAccuracy: 500 };

const WATCH_OPTIONS: Location.LocationOptions = {
  // Wi-Fi and cell towers, not GPS.
  accuracy: Location.Accuracy.Low,
  // Metres; half of `MOVE_THRESHOLD_KM`, because the system measures from its own last report.
  distanceInterval: 500,
  timeInterval: MINUTE_MS,
  mayShowUserSettingsDialog: false,
};

/** Without `foregroundService`, Android delivers a few updates an hour and shows no notification. */
const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...WATCH_OPTIONS,
  timeInterval: 5 * MINUTE_MS,
  // After a pause, iOS wakes the app through the significant-change service that the task starts.
  pausesUpdatesAutomatically: true,
};

function toCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lon: coords.longitude };
}

async function getAccess(
  foreground: Location.LocationPermissionResponse,
): Promise<LocationPermission['access']> {
  // Android reports "denied" also while it would still prompt, as after "Only this time" expires.
  if (!foreground.granted) return foreground.canAskAgain ? 'undetermined' : 'denied';
  const background = await Location.getBackgroundPermissionsAsync();
  return background.granted ? 'background' : 'foreground';
}

async function getPermission(): Promise<LocationPermission> {
  const foreground = await Location.getForegroundPermissionsAsync();
  return {
    access: await getAccess(foreground),
    isApproximate:
      foreground.ios?.accuracy === 'reduced' || foreground.android?.accuracy === 'coarse',
    areServicesEnabled: await Location.hasServicesEnabledAsync(),
  };
}

async function getCurrentPosition({ isUserInitiated }: PositionRequest): Promise<Coordinates> {
  const location =
    (await Location.getLastKnownPositionAsync(RECENT_FIX)) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: isUserInitiated,
    }));
  return toCoordinates(location);
}

/** iOS has no public link to its location switch. */
function openServicesSettings(): Promise<void> {
  return Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

/** Call it while the bundle loads: the system may have launched the app only to run the task. */
export function createLocationService(): LocationService {
  const listeners = new Set<MoveListener>();
  let watch: Location.LocationSubscription | null = null;

  async function notifyListeners(location: Location.LocationObject): Promise<void> {
    await Promise.all([...listeners].map((listener) => listener(toCoordinates(location))));
  }

  async function setTrackingMode(mode: TrackingMode): Promise<void> {
    if (mode === 'off') {
      watch?.remove();
      watch = null;
    } else {
      // Also beside the task, which iOS may have paused. The system stops a watch in the background.
      watch ??= await Location.watchPositionAsync(WATCH_OPTIONS, notifyListeners);
    }

    if (mode === 'background') {
      await Location.startLocationUpdatesAsync(LOCATION_TASK, TASK_OPTIONS);
    } else if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK);
    }
  }

  defineTask<{ locations: Location.LocationObject[] }>(LOCATION_TASK, async ({ data, error }) => {
    // An error means that there is no fix; the next one follows without a restart.
    const location = error ? undefined : data.locations.at(-1);
    if (location) await notifyListeners(location);
  });

  return {
    getPermission,
    requestForegroundPermission: () =>
      Location.requestForegroundPermissionsAsync().then(getPermission),
    requestBackgroundPermission: () =>
      Location.requestBackgroundPermissionsAsync().then(getPermission),
    openServicesSettings,
    getCurrentPosition,
    setTrackingMode,
    onMove: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
