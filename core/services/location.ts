import type { Coordinates } from '../places/coordinates';
import type { Unsubscribe } from './system';

export interface LocationPermission {
  /** "foreground" is "while using the app"; "background" is "always". */
  access: 'undetermined' | 'denied' | 'foreground' | 'background';
  isApproximate: boolean;
  /** The system-wide location switch. While it is off, iOS also reports `access` as "denied". */
  areServicesEnabled: boolean;
}

export interface PositionRequest {
  /** Lets Android offer to turn on its network positioning, in a dialog of its own. */
  isUserInitiated: boolean;
}

export type TrackingMode = 'off' | 'foreground' | 'background';

export type MoveListener = (coordinates: Coordinates) => Promise<void>;

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestForegroundPermission(): Promise<LocationPermission>;
  requestBackgroundPermission(): Promise<LocationPermission>;
  /** Opens the system settings as close to the system-wide location switch as the platform allows. */
  openServicesSettings(): Promise<void>;
  /** Without a signal it rejects or stays pending; the caller sets the timeout. */
  getCurrentPosition(request: PositionRequest): Promise<Coordinates>;
  /** Calls must not overlap. The "background" mode outlasts the process. */
  setTrackingMode(mode: TrackingMode): Promise<void>;
  /** A background task stays alive until `listener` resolves. */
  onMove(listener: MoveListener): Unsubscribe;
}
