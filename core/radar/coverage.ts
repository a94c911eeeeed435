import { getDistanceKm, type Coordinates } from '../places/coordinates';

export const RADAR_RANGE_KM = 150;

export const RADAR_SITES: readonly Coordinates[] = [
  { lat: 53.564, lon: 6.748 }, // Borkum
  { lat: 54.004, lon: 10.047 }, // Boostedt
  { lat: 54.176, lon: 12.058 }, // Rostock
  { lat: 52.46, lon: 9.695 }, // Hannover
  { lat: 52.649, lon: 13.858 }, // Prötzel
  { lat: 52.16, lon: 11.176 }, // Ummendorf
  { lat: 51.406, lon: 6.967 }, // Essen
  { lat: 51.311, lon: 8.802 }, // Flechtdorf
  { lat: 51.125, lon: 13.769 }, // Dresden
  { lat: 50.5, lon: 11.135 }, // Neuhaus
  { lat: 50.11, lon: 6.548 }, // Neuheilenbach
  { lat: 49.985, lon: 8.713 }, // Offenthal
  { lat: 49.541, lon: 12.403 }, // Eisberg
  { lat: 48.585, lon: 9.783 }, // Türkheim
  { lat: 48.175, lon: 12.102 }, // Isen
  { lat: 48.042, lon: 10.219 }, // Memmingen
  { lat: 47.874, lon: 8.004 }, // Feldberg
];

/** Bright Sky reports cells without data as 0, so coverage follows from the radar sites. */
export function isInRadarCoverage(coordinates: Coordinates): boolean {
  return RADAR_SITES.some((site) => getDistanceKm(site, coordinates) <= RADAR_RANGE_KM);
}
