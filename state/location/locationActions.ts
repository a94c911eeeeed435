import type { Coordinates } from '../../core/places/coordinates';
import { findPermissionProblem, hasLocationAccess } from '../../core/places/myLocation';
import type { LocationPermission, PositionRequest } from '../../core/services/location';
import { SECOND_MS } from '../../core/time/duration';
import { checkPlaceLimit, selectPlace } from '../userData/placeActions';
import { catchLocationError, type EnableOutcome, type LocationContext } from './locationContext';
import {
  hideMyLocation,
  isMyLocationEnabled,
  moveMyLocation,
  showMyLocation,
} from './myLocationPlace';

const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

type PermissionMethod =
  'getPermission' | 'requestForegroundPermission' | 'requestBackgroundPermission';

async function updatePermission(
  context: LocationContext,
  method: PermissionMethod,
): Promise<LocationPermission | null> {
  const permission = await catchLocationError(context, method, context.services.location[method]());
  if (permission) context.status.setState({ permission });
  return permission;
}

/** Resolves to null without a fix within `POSITION_TIMEOUT_MS`. */
function findPosition(
  context: LocationContext,
  positionRequest: PositionRequest,
): Promise<Coordinates | null> {
  const position = context.services.location.getCurrentPosition(positionRequest);
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void catchLocationError(context, 'getCurrentPosition', position)
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}

/** Shows My location for the pending request, once the permission is there. */
async function fulfillRequest(
  context: LocationContext,
  { isUserInitiated }: PositionRequest,
): Promise<EnableOutcome> {
  const { request, userData } = context;
  const initialSelection = userData.getState().selectedPlaceId;
  const position = await findPosition(context, { isUserInitiated });
  if (!request.getState().isPending) return 'aborted';
  // An automatic attempt without a fix is repeated on the next return to the app.
  if (position || isUserInitiated) request.setState({ isPending: false });
  if (!position) return 'noFix';
  if (!checkPlaceLimit(context)) return 'aborted';

  const placeId = showMyLocation(context, position);
  const hasSelectionChanged = userData.getState().selectedPlaceId !== initialSelection;
  if (isUserInitiated && !hasSelectionChanged) selectPlace(context, placeId);
  return 'enabled';
}

async function requestMyLocation(context: LocationContext): Promise<EnableOutcome> {
  const permission = await updatePermission(context, 'requestForegroundPermission');
  if (!permission) return 'denied';
  return findPermissionProblem(permission) ?? fulfillRequest(context, { isUserInitiated: true });
}

/** Joins an attempt that is under way: on Android the permission prompt itself causes a refresh. */
function runAttempt(
  { status }: LocationContext,
  startAttempt: () => Promise<EnableOutcome>,
): Promise<EnableOutcome> {
  const attempt =
    status.getState().attempt ?? startAttempt().finally(() => status.setState({ attempt: null }));
  status.setState({ attempt });
  return attempt;
}

export async function enableMyLocation(context: LocationContext): Promise<EnableOutcome> {
  if (isMyLocationEnabled(context)) return 'enabled';
  if (!checkPlaceLimit(context)) return 'aborted';
  context.request.setState({ isPending: true });
  return runAttempt(context, () => requestMyLocation(context));
}

export function disableMyLocation(context: LocationContext): void {
  context.request.setState({ isPending: false });
  hideMyLocation(context);
}

export async function requestBackgroundAccess(context: LocationContext): Promise<boolean> {
  const permission = await updatePermission(context, 'requestBackgroundPermission');
  return permission?.access === 'background';
}

export function openLocationSettings({ services, status }: LocationContext): Promise<void> {
  const areServicesOff = status.getState().permission?.areServicesEnabled === false;
  return areServicesOff ? services.location.openServicesSettings() : services.system.openSettings();
}

/** Applies what has changed while the app was away: the permission and the position. */
export async function refreshMyLocation(context: LocationContext): Promise<void> {
  const { request, session } = context;
  const permission = await updatePermission(context, 'getPermission');
  if (!permission) return;
  if (isMyLocationEnabled(context) && !hasLocationAccess(permission)) {
    request.setState({ isPending: true });
    hideMyLocation(context);
  }
  if (findPermissionProblem(permission) || !session.getState().isForeground) return;

  if (isMyLocationEnabled(context)) {
    const position = await findPosition(context, { isUserInitiated: false });
    if (position) moveMyLocation(context, position);
  } else if (request.getState().isPending) {
    await runAttempt(context, () => fulfillRequest(context, { isUserInitiated: false }));
  }
}
