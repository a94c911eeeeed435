import type { Coordinates } from '../places/coordinates';
import type { Unsubscribe } from './system';

export interface LocationPermission {
  /** "foreground" is "while using the app"; "background" is "always". */
  access: 'undetermined' | 'denied' | 'foreground' | 'background';
  isApproximate: boolean;
  /** The system-wide location switch. */
  areServicesEnabled: boolean;
}

export type TrackingMode = 'off' | 'foreground' | 'background';

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestForegroundPermission(): Promise<LocationPermission>;
  requestBackgroundPermission(): Promise<LocationPermission>;
  /** May stay pending without a signal; the caller sets the timeout. */
  getCurrentPosition(): Promise<Coordinates>;
  setTrackingMode(mode: TrackingMode): Promise<void>;
  /** A background task stays alive until `listener` resolves. */
  onMove(listener: (coordinates: Coordinates) => Promise<void>): Unsubscribe;
}
