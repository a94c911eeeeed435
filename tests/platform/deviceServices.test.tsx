import { beforeAll, expect, it, jest } from '@jest/globals';
import { isTaskDefined } from 'expo-task-manager';
import { NativeModules, Platform } from 'react-native';
import { startRuntime } from '../../state/runtime';
import { installNativeModule } from './apple/fakeNativeModule';

// Only native calls are replaced; the JavaScript of every adapter and library runs.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// jest-expo simulates Expo Go, in which expo-notifications throws.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
}));

/** The modules that jest-expo lacks, or whose functions return nothing there. */
function installCommonModules() {
  installNativeModule('ExpoNetwork', { getNetworkStateAsync: async () => ({ isConnected: true }) });
  installNativeModule('ExpoSecureStore', { getValueWithKeyAsync: async () => null });
  installNativeModule('ExpoNotificationsEmitter', {
    getLastNotificationResponse: () => null,
    removeListeners: () => {},
  });
  installNativeModule('ExpoNotificationPermissionsModule', {
    getPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
  });
}

function installIosModules() {
  installNativeModule('LiveActivities', { endActivitiesExcept: async () => {} });
  installNativeModule('WidgetPublisher', { setSnapshot: async () => {} });
}

function installAndroidModules() {
  installNativeModule('ExpoTopicSubscriptionModule', {});
  installNativeModule('ExpoNotificationChannelGroupManager', {});
  installNativeModule('ExpoNotificationChannelManager', {
    getNotificationChannelsAsync: async () => [],
    setNotificationChannelAsync: async () => {},
  });
  NativeModules.AndroidWidget = { getWidgetInfo: async () => [] };
  NativeModules.NotifeeApiModule = {
    addListener: () => {},
    removeListeners: () => {},
    getConstants: () => ({}),
    getDisplayedNotifications: async () => [],
    getInitialNotification: async () => null,
  };
}

const logWarning = jest.spyOn(console, 'warn');
let runtime;

beforeAll(async () => {
  jest.useFakeTimers();
  process.env.EXPO_PUBLIC_SERVER_URL = 'http://localhost:3000';
  process.env.EXPO_PUBLIC_CONTACT_URL = 'http://localhost/contact';
  process.env.EXPO_PUBLIC_GEONAMES_USERNAME = 'nieselo';
  installCommonModules();
  if (Platform.OS === 'ios') installIosModules();
  else installAndroidModules();

  // Required here, because the libraries look up their native modules on import.
  const { createDeviceServices } = jest.requireActual('../../platform/deviceServices');
  runtime = startRuntime(createDeviceServices());
  await jest.advanceTimersByTimeAsync(0);
});

it('starts without a warning', () => {
  expect(logWarning.mock.calls).toEqual([]);
});

it('loads the stored data', () => {
  expect(runtime.session.getState().loadStatus).toBe('ready');
});

it.each(['nieselo.backgroundRefresh', 'nieselo.location'])('defines the task %s', (taskName) => {
  expect(isTaskDefined(taskName)).toBe(true);
});
