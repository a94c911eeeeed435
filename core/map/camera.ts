import type { Coordinates } from '../places/coordinates';
import { createBounds, type Bounds } from './bounds';
import { projectToMercator, unprojectFromMercator } from './mercator';

export const MIN_ZOOM = 3;
/** The base map and the 1 km radar grid have no detail for higher levels. */
export const MAX_ZOOM = 9;
/** MapLibre's world width at zoom 0. */
const TILE_SIZE_PT = 512;

export interface Camera {
  /** The location at the middle of the map view. */
  center: Coordinates;
  zoom: number;
}

/** A camera and the size of its map view in points. */
export interface Viewport extends Camera {
  width: number;
  height: number;
}

export function getWorldSizePt(zoom: number): number {
  return TILE_SIZE_PT * 2 ** zoom;
}

/** The location `offsetX` points right of and `offsetY` points below the middle of the view. */
export function getCoordinatesAt(camera: Camera, offsetX: number, offsetY: number): Coordinates {
  const { x, y } = projectToMercator(camera.center);
  const worldSizePt = getWorldSizePt(camera.zoom);
  return unprojectFromMercator({ x: x + offsetX / worldSizePt, y: y + offsetY / worldSizePt });
}

export function getViewportBounds(viewport: Viewport, marginPt = 0): Bounds {
  const halfWidth = viewport.width / 2 + marginPt;
  const halfHeight = viewport.height / 2 + marginPt;
  return createBounds(
    getCoordinatesAt(viewport, -halfWidth, -halfHeight),
    getCoordinatesAt(viewport, halfWidth, halfHeight),
  );
}

/** `camera` in MapLibre's format, which puts the longitude first. */
export function toCameraOptions({ center, zoom }: Camera): {
  center: [number, number];
  zoom: number;
} {
  return { center: [center.lon, center.lat], zoom };
}
