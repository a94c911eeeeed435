import { z } from 'zod';
import { roundToDecimals } from '../math';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export type Coordinates = z.infer<typeof coordinatesSchema>;

/** About 110 m: finer than a radar cell, too coarse to identify a building. */
export const STORED_COORDINATE_DECIMALS = 3;
/** About 1.1 km, the resolution of MET Norway's finest model. */
export const FORECAST_COORDINATE_DECIMALS = 2;

export const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function roundCoordinates({ lat, lon }: Coordinates, decimals: number): Coordinates {
  return { lat: roundToDecimals(lat, decimals), lon: roundToDecimals(lon, decimals) };
}

/** Great-circle distance by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}
