import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceLocale } from '../../core/i18n/locale';
import type { Coordinates } from '../../core/places/coordinates';
import type { LiveActivityTokens } from '../../core/registration/registration';
import type { LocationPermission } from '../../core/services/location';
import type { NotificationPermission } from '../../core/services/push';
import type { Unsubscribe } from '../../core/services/system';
import type { Timestamp } from '../../core/time/duration';
import { createScenario, type Scenario, type ServiceFault } from '../scenario';

/** The simulated phone and its surroundings. Every fake reads it; plain data, so it can be JSON. */
export interface Environment {
  scenario: Scenario;
  /** Response bodies by URL path that replace the fake providers' own, such as recordings. */
  responseOverrides: Record<string, string>;
  /** Stops the clock at this time. Null follows the real clock. */
  fixedTime: Timestamp | null;
  clockOffsetMs: number;
  isOnline: boolean;
  isForeground: boolean;
  locale: DeviceLocale;
  /** The real alert server. Null selects the in-memory one, which `serverFault` applies to. */
  serverUrl: string | null;
  serverFault: ServiceFault | 'refused';
  notificationPermission: NotificationPermission;
  locationPermission: LocationPermission;
  /** The user's answer to any permission prompt. */
  acceptsPrompts: boolean;
  /** Null simulates a missing signal. */
  position: Coordinates | null;
  liveActivityTokens: LiveActivityTokens;
}

export type EnvironmentStore = StoreApi<Environment>;

export type EnvironmentChanges = Partial<Omit<Environment, 'scenario'>> & {
  scenario?: Partial<Scenario>;
};

export function updateEnvironment(
  environment: EnvironmentStore,
  changes: EnvironmentChanges,
): void {
  environment.setState(({ scenario }) => ({
    ...changes,
    scenario: { ...scenario, ...changes.scenario },
  }));
}

export function createEnvironment(changes: EnvironmentChanges = {}): EnvironmentStore {
  const environment = createStore<Environment>(() => ({
    scenario: createScenario(changes.fixedTime ?? Date.now()),
    responseOverrides: {},
    fixedTime: null,
    clockOffsetMs: 0,
    isOnline: true,
    isForeground: true,
    locale: {
      language: 'en',
      regionCode: 'DE',
      decimalSeparator: '.',
      uses24HourClock: true,
      tempUnit: null,
      timeZone: 'Europe/Berlin',
    },
    serverUrl: null,
    serverFault: 'none',
    notificationPermission: 'undetermined',
    locationPermission: { access: 'undetermined', isApproximate: false, areServicesEnabled: true },
    acceptsPrompts: true,
    position: { lat: 48.15, lon: 11.6 },
    liveActivityTokens: {},
  }));
  updateEnvironment(environment, changes);
  return environment;
}

export function subscribeToField<Field extends keyof Environment>(
  environment: EnvironmentStore,
  field: Field,
  listener: (value: Environment[Field]) => void,
): Unsubscribe {
  return environment.subscribe((state, previous) => {
    if (state[field] !== previous[field]) listener(state[field]);
  });
}
