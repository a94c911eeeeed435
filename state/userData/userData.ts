import { z } from 'zod';
import { alertRuleSchema, type AlertRule } from '../../core/alerts/rule';
import type { DeviceLocale } from '../../core/i18n/locale';
import { placeSchema, sortPlaces, type Place } from '../../core/places/place';
import { getDefaultSettings, settingsSchema } from '../../core/settings/settings';

export const USER_DATA_KEY = 'nieselo.userData';
export const USER_DATA_VERSION = 1;

export const userDataSchema = z
  .object({
    hasCompletedOnboarding: z.boolean(),
    /** Includes My location while it is turned off, so that its rules are kept. */
    places: z.array(placeSchema),
    rules: z.array(alertRuleSchema),
    selectedPlaceId: z.string().nullable(),
    settings: settingsSchema,
  })
  .refine(
    ({ places, rules }) => rules.every((rule) => places.some((place) => place.id === rule.placeId)),
    'expected the placeId of every rule to be in places',
  );

/** Everything that the user has entered or chosen. */
export type UserData = z.infer<typeof userDataSchema>;

export function createInitialUserData(locale: DeviceLocale): UserData {
  return {
    hasCompletedOnboarding: false,
    places: [],
    rules: [],
    selectedPlaceId: null,
    settings: getDefaultSettings(locale),
  };
}

/** The places that are shown and registered, in display order. */
export function selectVisiblePlaces({ places, settings }: UserData): Place[] {
  return sortPlaces(places.filter((place) => !place.isMyLocation || settings.myLocationEnabled));
}

/** The selected place, else the first visible one. */
export function selectCurrentPlace(userData: UserData): Place | undefined {
  const places = selectVisiblePlaces(userData);
  return places.find((place) => place.id === userData.selectedPlaceId) ?? places[0];
}

export function selectRulesOfPlace({ rules }: UserData, placeId: string): AlertRule[] {
  return rules.filter((rule) => rule.placeId === placeId);
}
