import { z } from 'zod';
import type { AlertRule } from '../alerts/rule';
import type { Place } from '../places/place';
import { DAY_MS, type Timestamp } from '../time/duration';
import { registrationSchema, type LiveActivityTokens, type Registration } from './registration';

/** Keeps a registration well clear of the server's deletion after 90 days without contact. */
const BACKGROUND_REFRESH_INTERVAL_MS = 7 * DAY_MS;
/** Limits how long the app shows a rule as synced after the server has lost its data. */
const FOREGROUND_REFRESH_INTERVAL_MS = DAY_MS;

export const syncStateSchema = z.object({
  /** The registration that the server last confirmed. */
  confirmed: registrationSchema.nullable(),
  /** The time of the last confirmed `PUT /registration`. */
  confirmedAt: z.number(),
  /** A write is unconfirmed, so the server may hold something other than `confirmed`. */
  isDirty: z.boolean(),
  /** After "Delete all data", the stored deviceId serves only to delete its registration. */
  isDeletionPending: z.boolean(),
});

export type SyncState = z.infer<typeof syncStateSchema>;

export const INITIAL_SYNC_STATE: SyncState = {
  confirmed: null,
  confirmedAt: 0,
  isDirty: false,
  isDeletionPending: false,
};

export interface RegistrationContent {
  places: readonly Place[];
  rules: readonly AlertRule[];
}

/** The requests that bring the server up to date. */
export interface SyncPlan {
  deletedPlaceIds: string[];
  needsUpload: boolean;
}

function sortById<Item extends { id: string }>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => (left.id < right.id ? -1 : 1));
}

/** Equal content gives equal JSON: lists are sorted, and parsing puts the keys in schema order. */
export function createRegistration(
  { places, rules }: RegistrationContent,
  tokens: Pick<Registration, 'pushToken'> & LiveActivityTokens,
): Registration {
  return registrationSchema.parse({
    ...tokens,
    places: sortById(places).map(({ id, lat, lon }) => ({ id, lat, lon })),
    rules: sortById(rules).map(({ lastFiredAt: _serverOwned, ...rule }) => rule),
  });
}

function hasSameJson(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

export function omitPlaces(registration: Registration, placeIds: readonly string[]): Registration {
  return {
    ...registration,
    places: registration.places.filter(({ id }) => !placeIds.includes(id)),
    rules: registration.rules.filter(({ placeId }) => !placeIds.includes(placeId)),
  };
}

export function planSync(
  { confirmed, confirmedAt, isDirty }: SyncState,
  registration: Registration,
  { now, isForeground }: { now: Timestamp; isForeground: boolean },
): SyncPlan {
  if (!confirmed) return { deletedPlaceIds: [], needsUpload: true };
  const deletedPlaceIds = confirmed.places
    .map(({ id }) => id)
    .filter((id) => !registration.places.some((place) => place.id === id));
  const hasOtherChanges = !hasSameJson(omitPlaces(confirmed, deletedPlaceIds), registration);
  const intervalMs = isForeground ? FOREGROUND_REFRESH_INTERVAL_MS : BACKGROUND_REFRESH_INTERVAL_MS;
  // Absolute, because `confirmedAt` lies ahead after the phone's clock was set back.
  const isRefreshDue = Math.abs(now - confirmedAt) >= intervalMs;
  return { deletedPlaceIds, needsUpload: isDirty || hasOtherChanges || isRefreshDue };
}

/** Whether `registration` has this version of `rule`, at the current coordinates of `place`. */
export function includesRule(registration: Registration, rule: AlertRule, place: Place): boolean {
  const expected = createRegistration({ places: [place], rules: [rule] }, { pushToken: null });
  return (
    registration.places.some((entry) => hasSameJson(entry, expected.places[0])) &&
    registration.rules.some((entry) => hasSameJson(entry, expected.rules[0]))
  );
}
