import { getTrackingMode } from '../../core/places/myLocation';
import type { TrackingMode } from '../../core/services/location';
import type { LocationContext } from './locationContext';
import { isMyLocationEnabled } from './myLocationPlace';

/** Keeps the tracking mode in step with the setting, the permission and the app's state. */
export function startLocationTracking(context: LocationContext): void {
  const { services, session, status, userData } = context;
  let appliedMode: TrackingMode | null = null;
  let lastUpdate = Promise.resolve();

  async function applyTrackingMode(): Promise<void> {
    const { permission } = status.getState();
    if (!permission) return;
    const mode = getTrackingMode({
      permission,
      isEnabled: isMyLocationEnabled(context),
      isForeground: session.getState().isForeground,
    });
    if (mode === appliedMode) return;
    try {
      await services.location.setTrackingMode(mode);
      appliedMode = mode;
    } catch (error) {
      appliedMode = null;
      services.logger.warn(`setting the tracking mode failed (mode=${mode}): ${String(error)}`);
    }
  }

  function scheduleUpdate(): void {
    lastUpdate = lastUpdate.then(applyTrackingMode);
  }

  session.subscribe(scheduleUpdate);
  status.subscribe(scheduleUpdate);
  userData.subscribe(scheduleUpdate);
}
