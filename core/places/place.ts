import { z } from 'zod';
import type { Formatter } from '../i18n/formatter';
import { isValidTimeZone } from '../time/zonedTime';
import { coordinatesSchema } from './coordinates';

export const MAX_PLACE_COUNT = 20;
export const MAX_PLACE_NAME_LENGTH = 40;

export const placeSchema = coordinatesSchema.extend({
  id: z.uuid(),
  /** Empty for My location until the user renames it, so that its name follows the language. */
  name: z.string(),
  region: z.string().nullable(),
  country: z.string().nullable(),
  timeZone: z.string().refine(isValidTimeZone, 'expected an IANA time zone'),
  geoId: z.string().nullable(),
  isMyLocation: z.boolean(),
  order: z.int(),
  createdAt: z.iso.datetime(),
});

export type Place = z.infer<typeof placeSchema>;

/** A location that can be saved, such as a search result. */
export type PlaceCandidate = Omit<Place, 'id' | 'isMyLocation' | 'order' | 'createdAt'>;

export function formatPlaceName(place: Place, { t }: Formatter): string {
  return place.name || t('common.myLocation');
}

/** "Bavaria, Germany" */
export function formatPlaceRegion({ region, country }: PlaceCandidate): string {
  return [region, country].filter(Boolean).join(', ');
}

export function findSavedPlace(
  places: readonly Place[],
  candidate: PlaceCandidate,
): Place | undefined {
  return places.find((place) => {
    const hasSameGeoId = candidate.geoId !== null && place.geoId === candidate.geoId;
    const hasSameCoordinates = place.lat === candidate.lat && place.lon === candidate.lon;
    return !place.isMyLocation && (hasSameGeoId || hasSameCoordinates);
  });
}

/** My location first, then the user's order. */
export function sortPlaces(places: readonly Place[]): Place[] {
  return [...places].sort(
    (left, right) =>
      Number(right.isMyLocation) - Number(left.isMyLocation) || left.order - right.order,
  );
}
