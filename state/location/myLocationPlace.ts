import {
  roundCoordinates,
  STORED_COORDINATE_DECIMALS,
  type Coordinates,
} from '../../core/places/coordinates';
import { isSignificantMove } from '../../core/places/myLocation';
import type { Place } from '../../core/places/place';
import { findTimeZone } from '../../core/places/timeZone';
import { toIsoString } from '../../core/time/duration';
import type { BaseRuntime } from '../baseRuntime';
import { updatePlace } from '../userData/placeActions';
import { updateSettings } from '../userData/settingsActions';

export function findMyLocation({ userData }: BaseRuntime): Place | undefined {
  return userData.getState().places.find((place) => place.isMyLocation);
}

/** The exact position is never stored. */
function getStoredPosition(position: Coordinates): Pick<Place, 'lat' | 'lon' | 'timeZone'> {
  return {
    ...roundCoordinates(position, STORED_COORDINATE_DECIMALS),
    timeZone: findTimeZone(position),
  };
}

function addMyLocation({ services, userData }: BaseRuntime, position: Coordinates): Place {
  const place: Place = {
    ...getStoredPosition(position),
    id: services.createUuid(),
    name: '',
    region: null,
    country: null,
    geoId: null,
    isMyLocation: true,
    order: 0,
    createdAt: toIsoString(services.clock.now()),
  };
  userData.setState(({ places }) => ({ places: [place, ...places] }));
  return place;
}

export function isMyLocationEnabled({ userData }: BaseRuntime): boolean {
  return userData.getState().settings.myLocationEnabled;
}

/** Shows My location at `position`, with its earlier name and rules. Returns its id. */
export function showMyLocation(runtime: BaseRuntime, position: Coordinates): string {
  const savedPlace = findMyLocation(runtime);
  if (savedPlace) updatePlace(runtime, savedPlace.id, getStoredPosition(position));
  const { id } = savedPlace ?? addMyLocation(runtime, position);
  updateSettings(runtime, { myLocationEnabled: true });
  return id;
}

export function hideMyLocation(runtime: BaseRuntime): void {
  updateSettings(runtime, { myLocationEnabled: false });
}

/** Returns false, and changes nothing, while My location is hidden or near `position`. */
export function moveMyLocation(runtime: BaseRuntime, position: Coordinates): boolean {
  const place = findMyLocation(runtime);
  if (!place || !isMyLocationEnabled(runtime) || !isSignificantMove(place, position)) return false;
  updatePlace(runtime, place.id, getStoredPosition(position));
  return true;
}
