import { clamp } from '../math';
import type { Coordinates } from '../places/coordinates';

/** A rectangle on the map, in degrees. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function containsPoint(bounds: Bounds, { lat, lon }: Coordinates): boolean {
  return lon >= bounds.west && lon <= bounds.east && lat >= bounds.south && lat <= bounds.north;
}

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    containsPoint(outer, { lat: inner.north, lon: inner.west }) &&
    containsPoint(outer, { lat: inner.south, lon: inner.east })
  );
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first.west < second.east &&
    second.west < first.east &&
    first.south < second.north &&
    second.south < first.north
  );
}

/** The point of `bounds` that is nearest to `coordinates`. */
export function clampPoint({ lat, lon }: Coordinates, bounds: Bounds): Coordinates {
  return {
    lat: clamp(lat, bounds.south, bounds.north),
    lon: clamp(lon, bounds.west, bounds.east),
  };
}

export function clampBounds(bounds: Bounds, limits: Bounds): Bounds {
  const northWest = clampPoint({ lat: bounds.north, lon: bounds.west }, limits);
  const southEast = clampPoint({ lat: bounds.south, lon: bounds.east }, limits);
  return createBounds(northWest, southEast);
}

export function createBounds(northWest: Coordinates, southEast: Coordinates): Bounds {
  return { west: northWest.lon, south: southEast.lat, east: southEast.lon, north: northWest.lat };
}
