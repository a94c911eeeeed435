import { createPlace, createUuid, MY_LOCATION } from './factories';

const KM_PER_DEGREE_OF_LATITUDE = 111.195;

export function createLocationPermission(access, overrides = {}) {
  return { access, isApproximate: false, areServicesEnabled: true, ...overrides };
}

/** Launch options with My location turned on, and the phone at its coordinates. */
export function createMyLocationOptions({ access = 'foreground', places = [], ...options } = {}) {
  return {
    places: [MY_LOCATION, ...places],
    settings: { myLocationEnabled: true },
    locationPermission: createLocationPermission(access),
    position: { lat: MY_LOCATION.lat, lon: MY_LOCATION.lon },
    ...options,
  };
}

export function createPositionNorthOf({ lat, lon }, distanceKm) {
  return { lat: lat + distanceKm / KM_PER_DEGREE_OF_LATITUDE, lon };
}

/** "Place 1", "Place 2", …, spread across Germany. */
export function createNumberedPlaces(placeCount) {
  return Array.from({ length: placeCount }, (_, index) =>
    createPlace({
      id: createUuid(300 + index),
      name: `Place ${index + 1}`,
      lat: 48.5 + index / 4,
      lon: 9 + (index % 4),
      geoId: null,
      order: index,
    }),
  );
}
