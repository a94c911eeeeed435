import type { LocationPermission, TrackingMode } from '../services/location';
import { getDistanceKm, type Coordinates } from './coordinates';

/** My location ignores a move of this distance or less. */
export const MOVE_THRESHOLD_KM = 1;

export type PermissionProblem = 'denied' | 'servicesOff';
export type LocationProblem = PermissionProblem | 'noFix';

export interface TrackingConditions {
  isEnabled: boolean;
  isForeground: boolean;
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

export function getTrackingMode({
  isEnabled,
  isForeground,
  permission,
}: TrackingConditions): TrackingMode {
  if (!isEnabled || !hasLocationAccess(permission)) return 'off';
  if (permission.access === 'background') return 'background';
  return isForeground ? 'foreground' : 'off';
}
