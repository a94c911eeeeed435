import type { Bounds } from '../../core/map/bounds';

/** Has villages and smoothed lines. */
export const CENTRAL_EUROPE: Bounds = { west: 2, south: 44.5, east: 20, north: 57 };
/** Has rivers, roads, built-up areas and small towns. */
export const EUROPE: Bounds = { west: -11, south: 35, east: 32, north: 66 };
