import type { EnvironmentStore } from '../services/environment';

const STORAGE_KEY = 'dev.permissions';

/** Keeps the simulated permissions across a reload, as a phone does across a relaunch. */
export function persistPermissions(
  environment: EnvironmentStore,
  storage: Pick<Storage, 'getItem' | 'setItem'>,
): void {
  environment.setState(JSON.parse(storage.getItem(STORAGE_KEY) ?? '{}'));
  environment.subscribe(({ locationPermission, notificationPermission }) =>
    storage.setItem(STORAGE_KEY, JSON.stringify({ locationPermission, notificationPermission })),
  );
}
