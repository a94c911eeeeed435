import { getDefaultSettings } from '../../core/settings/settings';
import { USER_DATA_KEY, USER_DATA_VERSION } from '../../state/userData/userData';
import { ENGLISH_LOCALE, MUNICH, NOW } from './factories';

/**
 * Splits the options that all test harnesses take into the phone's stored items and its
 * `Environment`. By default onboarding is complete, Munich is saved and the clock stands at `NOW`.
 */
export function resolveLaunchOptions({
  isFirstLaunch = false,
  places = [MUNICH],
  rules = [],
  settings = {},
  selectedPlaceId = null,
  storedItems = {},
  ...environment
} = {}) {
  const state = {
    hasCompletedOnboarding: true,
    places,
    rules,
    selectedPlaceId,
    settings: { ...getDefaultSettings(environment.locale ?? ENGLISH_LOCALE), ...settings },
  };
  const userDataItems = { [USER_DATA_KEY]: JSON.stringify({ version: USER_DATA_VERSION, state }) };
  return {
    storedItems: { ...(isFirstLaunch ? {} : userDataItems), ...storedItems },
    environment: { fixedTime: NOW, ...environment },
  };
}
