import { coordinatesSchema, type Coordinates } from '../../core/places/coordinates';
import { toIsoString, type Timestamp } from '../../core/time/duration';
import type { Scenario } from '../scenario';

export interface EndpointRequest {
  query: URLSearchParams;
  headers: Headers;
  now: Timestamp;
  scenario: Scenario;
}

export function createJsonResponse(
  body: unknown,
  status = 200,
  headers: Record<string, string> = {},
): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json', ...headers },
  });
}

/** Null when `lat` or `lon` is missing or out of range. */
export function parseCoordinates(query: URLSearchParams): Coordinates | null {
  const lat = parseFloat(query.get('lat') ?? '');
  const lon = parseFloat(query.get('lon') ?? '');
  return coordinatesSchema.safeParse({ lat, lon }).data ?? null;
}

/** ISO 8601 in whole seconds. */
export function formatUtcTime(time: Timestamp, suffix: 'Z' | '+00:00'): string {
  return toIsoString(time).replace(/\.\d+Z$/, suffix);
}
