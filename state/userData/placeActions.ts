import { roundCoordinates, STORED_COORDINATE_DECIMALS } from '../../core/places/coordinates';
import {
  findSavedPlace,
  MAX_PLACE_COUNT,
  type Place,
  type PlaceCandidate,
} from '../../core/places/place';
import {
  normalizePlaceName,
  truncatePlaceName,
  validatePlaceName,
} from '../../core/places/placeName';
import { toIsoString } from '../../core/time/duration';
import type { BaseRuntime } from '../baseRuntime';
import { showToast } from '../toast';
import { selectVisiblePlaces, type UserData } from './userData';

export function selectPlace({ userData }: BaseRuntime, placeId: string): void {
  userData.setState({ selectedPlaceId: placeId });
}

export function selectIsPlaceLimitReached(userData: UserData): boolean {
  return selectVisiblePlaces(userData).length >= MAX_PLACE_COUNT;
}

/** Whether one more place fits. If not, tells the user the limit. */
export function checkPlaceLimit(runtime: BaseRuntime): boolean {
  if (!selectIsPlaceLimitReached(runtime.userData.getState())) return true;
  const { t } = runtime.session.getState().formatter;
  showToast(runtime, { message: t('common.placeLimit', { limit: MAX_PLACE_COUNT }) });
  return false;
}

/** Saves and selects `candidate`, or selects it if it is saved. Returns null at the place limit. */
export function savePlace(runtime: BaseRuntime, candidate: PlaceCandidate): Place | null {
  const { userData, services } = runtime;
  const { places } = userData.getState();
  const rounded = { ...candidate, ...roundCoordinates(candidate, STORED_COORDINATE_DECIMALS) };

  const savedPlace = findSavedPlace(places, rounded);
  if (savedPlace) {
    selectPlace(runtime, savedPlace.id);
    return savedPlace;
  }
  if (!checkPlaceLimit(runtime)) return null;

  const place: Place = {
    ...rounded,
    id: services.createUuid(),
    name: truncatePlaceName(candidate.name),
    isMyLocation: false,
    order: Math.max(-1, ...places.map(({ order }) => order)) + 1,
    createdAt: toIsoString(services.clock.now()),
  };
  userData.setState({ places: [...places, place], selectedPlaceId: place.id });
  return place;
}

export function updatePlace(
  { userData }: BaseRuntime,
  placeId: string,
  changes: Partial<PlaceCandidate>,
): void {
  userData.setState(({ places }) => ({
    places: places.map((place) => (place.id === placeId ? { ...place, ...changes } : place)),
  }));
}

/** Ignores a `name` that `validatePlaceName` rejects. */
export function renamePlace(runtime: BaseRuntime, placeId: string, name: string): void {
  if (validatePlaceName(name) !== null) return;
  updatePlace(runtime, placeId, { name: normalizePlaceName(name) });
}

/** Places that `placeIds` omits keep their `order`. */
export function reorderPlaces({ userData }: BaseRuntime, placeIds: readonly string[]): void {
  userData.setState(({ places }) => ({
    places: places.map((place) =>
      placeIds.includes(place.id) ? { ...place, order: placeIds.indexOf(place.id) } : place,
    ),
  }));
}
