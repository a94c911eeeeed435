import type { BaseRuntime } from '../baseRuntime';
import {
  disableMyLocation,
  enableMyLocation,
  openLocationSettings,
  refreshMyLocation,
  requestBackgroundAccess,
} from './locationActions';
import {
  catchLocationError,
  createLocationStores,
  type EnableOutcome,
  type LocationStores,
} from './locationContext';
import { startLocationTracking } from './locationTracking';
import { moveMyLocation } from './myLocationPlace';

export interface MyLocationController extends LocationStores {
  /** Asks for the permission, then shows and selects My location. */
  enable(): Promise<EnableOutcome>;
  /** Hides My location and stops tracking. Its rules stay on the phone. */
  disable(): void;
  /** Resolves to whether the access is "always" afterwards. */
  requestBackgroundAccess(): Promise<boolean>;
  /** Opens the page of the system settings that decides about location access now. */
  openSettings(): void;
}

export function startMyLocation(
  runtime: BaseRuntime,
  runBackgroundWork: () => Promise<void>,
): MyLocationController {
  const { lifecycle, location } = runtime.services;
  const stores = createLocationStores(runtime);
  const context = { ...runtime, ...stores };
  const ready = Promise.all([
    runtime.ready,
    catchLocationError(runtime, 'loadRequest', stores.request.load()),
  ]);

  function scheduleRefresh(): void {
    void ready.then(() => refreshMyLocation(context));
  }

  location.onMove(async (position) => {
    await ready;
    if (moveMyLocation(runtime, position)) await runBackgroundWork();
  });
  lifecycle.onChange((isForeground) => {
    if (isForeground) scheduleRefresh();
  });
  startLocationTracking(context);
  scheduleRefresh();

  return {
    ...stores,
    enable: () => ready.then(() => enableMyLocation(context)),
    disable: () => disableMyLocation(context),
    requestBackgroundAccess: () => requestBackgroundAccess(context),
    openSettings: () => void openLocationSettings(context),
  };
}
