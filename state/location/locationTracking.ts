import { getTrackingMode } from '../../core/places/myLocation';
import type { TrackingMode } from '../../core/services/location';
import { selectRulesOfPlace } from '../userData/userData';
import { catchLocationError, type LocationContext } from './locationContext';
import { findMyLocation, isMyLocationEnabled } from './myLocationPlace';

async function hasUnpausedRuleOrWidget(context: LocationContext): Promise<boolean> {
  const place = findMyLocation(context);
  if (!place) return false;
  const rules = selectRulesOfPlace(context.userData.getState(), place.id);
  if (rules.some((rule) => !rule.paused)) return true;

  const widgetPlaceIds = await catchLocationError(
    context,
    'getInstalledPlaceIds',
    context.services.widgets.getInstalledPlaceIds(),
  );
  // Null selects the first place, which is My location.
  return (widgetPlaceIds ?? []).some((placeId) => placeId === place.id || placeId === null);
}

/** Updates the tracking mode when the user data, the permission or the app's state changes. */
export function startLocationTracking(context: LocationContext): void {
  const { services, session, status, userData } = context;
  let appliedMode: TrackingMode | null = null;
  let lastUpdate = Promise.resolve();

  async function applyTrackingMode(): Promise<void> {
    const { permission } = status.getState();
    if (!permission) return;
    const isNeededInBackground =
      permission.access === 'background' && (await hasUnpausedRuleOrWidget(context));
    const mode = getTrackingMode({
      permission,
      isNeededInBackground,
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
