import { findPermissionProblem } from '../../core/places/myLocation';
import type {
  LocationPermission,
  LocationService,
  TrackingMode,
} from '../../core/services/location';
import { subscribeToField, type EnvironmentStore } from './environment';

type Access = LocationPermission['access'];

export interface FakeLocation extends LocationService {
  getTrackingMode(): TrackingMode;
}

/** A change of `environment.position` is a move, delivered only while the app tracks. */
export function createFakeLocation(environment: EnvironmentStore): FakeLocation {
  let trackingMode: TrackingMode = 'off';

  async function getPermission(): Promise<LocationPermission> {
    return environment.getState().locationPermission;
  }

  /** Like the system, it prompts only while the access is `shownFor`. */
  function answerPrompt(prompt: {
    shownFor: Access;
    accepted: Access;
    declined: Access;
  }): Promise<LocationPermission> {
    const { locationPermission, acceptsPrompts } = environment.getState();
    if (locationPermission.access === prompt.shownFor) {
      const access = acceptsPrompts ? prompt.accepted : prompt.declined;
      environment.setState({ locationPermission: { ...locationPermission, access } });
    }
    return getPermission();
  }

  function isTracking(): boolean {
    const { locationPermission, isForeground } = environment.getState();
    if (findPermissionProblem(locationPermission)) return false;
    return trackingMode === 'background' || (trackingMode === 'foreground' && isForeground);
  }

  return {
    getPermission,
    requestForegroundPermission: () =>
      answerPrompt({ shownFor: 'undetermined', accepted: 'foreground', declined: 'denied' }),
    requestBackgroundPermission: () =>
      answerPrompt({ shownFor: 'foreground', accepted: 'background', declined: 'foreground' }),
    openServicesSettings: async () => {},
    getCurrentPosition: async () => {
      const { locationPermission, position } = environment.getState();
      const problem = findPermissionProblem(locationPermission);
      if (problem) throw new Error(`position is unavailable (problem=${problem})`);
      return position ?? new Promise(() => {});
    },
    getTrackingMode: () => trackingMode,
    setTrackingMode: async (mode) => {
      trackingMode = mode;
    },
    onMove: (listener) =>
      subscribeToField(environment, 'position', (position) => {
        if (position && isTracking()) void listener(position);
      }),
  };
}
