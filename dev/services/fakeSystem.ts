import type { AppLifecycle, NetworkMonitor, OperatingSystem } from '../../core/services/system';
import { subscribeToField, type EnvironmentStore } from './environment';

export const SYSTEM_SETTINGS_URL = 'app-settings:';

export interface FakeOperatingSystem extends OperatingSystem {
  openedUrls: string[];
}

export interface FakeLifecycle extends AppLifecycle {
  runBackgroundRefresh(): Promise<void>;
}

export function createFakeOperatingSystem(environment: EnvironmentStore): FakeOperatingSystem {
  const openedUrls: string[] = [];
  async function openUrl(url: string): Promise<void> {
    openedUrls.push(url);
  }
  return {
    openedUrls,
    getLocale: () => environment.getState().locale,
    setAppearance: () => {},
    setWindowColor: () => {},
    hideSplashScreen: () => {},
    openSettings: () => openUrl(SYSTEM_SETTINGS_URL),
    openUrl,
  };
}

export function createFakeLifecycle(environment: EnvironmentStore): FakeLifecycle {
  let backgroundTask: (() => Promise<void>) | undefined;
  return {
    isForeground: () => environment.getState().isForeground,
    onChange: (listener) => subscribeToField(environment, 'isForeground', listener),
    onBackgroundRefresh: (task) => {
      backgroundTask = task;
    },
    runBackgroundRefresh: async () => backgroundTask?.(),
  };
}

export function createFakeNetworkMonitor(environment: EnvironmentStore): NetworkMonitor {
  return {
    isOnline: async () => environment.getState().isOnline,
    onChange: (listener) => subscribeToField(environment, 'isOnline', listener),
  };
}
