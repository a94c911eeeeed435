import { getCoordinatesAt, getWorldSizePt, MIN_ZOOM, type Camera } from '../map/camera';
import { projectToMercator } from '../map/mercator';
import type { Coordinates } from '../places/coordinates';

/** About 260 km across a phone, so the rain of the next two hours is in view. */
const PLACE_ZOOM = 6.3;
/** At the phone's zoom, a tablet would download half of the grid. */
const WIDE_PLACE_ZOOM = 6.8;
const MIN_WIDE_WIDTH_PT = 600;
const COVERAGE_NORTH_WEST: Coordinates = { lat: 55.3, lon: 5.2 };
const COVERAGE_SOUTH_EAST: Coordinates = { lat: 46.9, lon: 15.7 };
const COVERAGE_CENTER: Coordinates = { lat: 51.3, lon: 10.45 };

/** The part of the map view that no control covers, in points. */
export interface FocusArea {
  width: number;
  height: number;
  /** Distance of its middle from the middle of the view, to the right and down. */
  offsetX: number;
  offsetY: number;
}

function createCamera(target: Coordinates, zoom: number, focusArea: FocusArea): Camera {
  const center = getCoordinatesAt({ center: target, zoom }, -focusArea.offsetX, -focusArea.offsetY);
  return { center, zoom };
}

export function getPlaceCamera(place: Coordinates, focusArea: FocusArea): Camera {
  const zoom = focusArea.width >= MIN_WIDE_WIDTH_PT ? WIDE_PLACE_ZOOM : PLACE_ZOOM;
  return createCamera(place, zoom, focusArea);
}

/** Fits Germany into `focusArea`. */
export function getCoverageCamera(focusArea: FocusArea): Camera {
  const northWest = projectToMercator(COVERAGE_NORTH_WEST);
  const southEast = projectToMercator(COVERAGE_SOUTH_EAST);
  const worldSizePt = Math.min(
    focusArea.width / (southEast.x - northWest.x),
    focusArea.height / (southEast.y - northWest.y),
  );
  const zoom = MIN_ZOOM + Math.log2(Math.max(1, worldSizePt / getWorldSizePt(MIN_ZOOM)));
  return createCamera(COVERAGE_CENTER, zoom, focusArea);
}
