import type { LocationPermission, TrackingMode } from '../services/location';
import { getDistanceKm, type Coordinates } from './coordinates';

/** My location ignores a move of this distance or less. */
const MOVE_THRESHOLD_KM = 1;

export type PermissionProblem = 'denied' | 'servicesOff';
export type LocationProblem = PermissionProblem | 'noFix';
type PermissionState = LocationPermission['access'] | 'servicesOff' | 'approximate';

interface TrackingConditions {
  isEnabled: boolean;
  isForeground: boolean;
  /** An unpaused rule or a widget depends on the position while the app is closed. */
  isNeededInBackground: boolean;
  permission: LocationPermission;
}

export function isSignificantMove(from: Coordinates, to: Coordinates): boolean {
  return getDistanceKm(from, to) > MOVE_THRESHOLD_KM;
}

export function hasLocationAccess({ access }: LocationPermission): boolean {
  return access === 'foreground' || access === 'background';
}

/** Why the app cannot read the position, or null if it can. */
export function findPermissionProblem(permission: LocationPermission): PermissionProblem | null {
  if (!permission.areServicesEnabled) return 'servicesOff';
  return hasLocationAccess(permission) ? null : 'denied';
}

/** The one fact about `permission` that matters most to the user. */
export function getPermissionState(permission: LocationPermission): PermissionState {
  if (!permission.areServicesEnabled) return 'servicesOff';
  return permission.isApproximate && hasLocationAccess(permission)
    ? 'approximate'
    : permission.access;
}

export function getTrackingMode({
  isEnabled,
  isForeground,
  isNeededInBackground,
  permission,
}: TrackingConditions): TrackingMode {
  if (!isEnabled || !hasLocationAccess(permission)) return 'off';
  if (isNeededInBackground && permission.access === 'background') return 'background';
  return isForeground ? 'foreground' : 'off';
}
