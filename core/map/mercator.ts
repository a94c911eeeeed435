import { clamp } from '../math';
import { RADIANS_PER_DEGREE, type Coordinates } from '../places/coordinates';

/** Web Mercator is square between these latitudes. */
const MAX_LATITUDE = 85.051;

/** A Web Mercator position as a fraction of the world, from its north-west corner. */
interface MercatorPoint {
  x: number;
  y: number;
}

export function projectToMercator({ lat, lon }: Coordinates): MercatorPoint {
  const latRadians = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: 0.5 + lon / 360, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

export function unprojectFromMercator({ x, y }: MercatorPoint): Coordinates {
  const latRadians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: latRadians / RADIANS_PER_DEGREE, lon: (x - 0.5) * 360 };
}
