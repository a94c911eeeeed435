import { clampBounds, clampPoint, containsBounds, type Bounds } from '../../map/bounds';
import { getViewportBounds, type Viewport } from '../../map/camera';
import { projectToMercator } from '../../map/mercator';
import { clamp } from '../../math';
import { getDistanceKm } from '../../places/coordinates';
import { RADAR_RANGE_KM, RADAR_SITES } from '../coverage';
import { FULL_GRID, projectToGrid, type GridCrop } from '../grid';

/** The radar coverage, plus room for forecast rain that drifts out of it. */
const RADAR_BOUNDS: Bounds = { west: 3.6, south: 46, east: 17, north: 56 };
/** The grid's rows are tangent to the parallels at this longitude. */
const GRID_CENTRAL_MERIDIAN = 10;
/** A shorter pan needs no new images. */
const VIEWPORT_MARGIN_PT = 48;
/** Limits the textures of 37 frames to 59 MB. A larger area is downsampled. */
const MAX_PIXEL_COUNT = 400_000;
/** Lower, because an interpolated pixel takes longer to compute. */
const MAX_INTERPOLATED_PIXEL_COUNT = 250_000;
/** The grid is rotated by up to 7° against the map; this density still gives each cell a pixel. */
const FULL_PIXELS_PER_CELL = 1.12;
const MIN_INTERPOLATED_PIXELS_PER_CELL = 1.6;
const MAX_PIXELS_PER_CELL = 6;
/** Zooming in renders new images when they would be sharper by this factor. */
const MIN_RESOLUTION_GAIN = 1.4;

/** The part of the map that the overlay's images cover. */
export interface OverlayArea {
  bounds: Bounds;
  /** The cells needed to fill `bounds`. */
  crop: GridCrop;
  /** Image size in pixels. */
  width: number;
  height: number;
  pixelsPerCell: number;
  /** Cells are large on screen, so values are interpolated to give smooth contours. */
  isInterpolated: boolean;
}

function getEnclosingCrop({ west, south, east, north }: Bounds): GridCrop {
  const longitudes = [west, clamp(GRID_CENTRAL_MERIDIAN, west, east), east];
  const positions = longitudes.flatMap((lon) =>
    [north, south].map((lat) => projectToGrid({ lat, lon })),
  );
  const columns = positions.map(({ x }) => clamp(x, FULL_GRID.left, FULL_GRID.right));
  const rows = positions.map(({ y }) => clamp(y, FULL_GRID.top, FULL_GRID.bottom));
  return {
    top: Math.floor(Math.min(...rows)),
    left: Math.floor(Math.min(...columns)),
    bottom: Math.ceil(Math.max(...rows)),
    right: Math.ceil(Math.max(...columns)),
  };
}

function selectPixelsPerCell(cellCount: number): number {
  const interpolatedDensity = Math.sqrt(MAX_INTERPOLATED_PIXEL_COUNT / cellCount);
  return interpolatedDensity >= MIN_INTERPOLATED_PIXELS_PER_CELL
    ? Math.min(interpolatedDensity, MAX_PIXELS_PER_CELL)
    : Math.min(Math.sqrt(MAX_PIXEL_COUNT / cellCount), FULL_PIXELS_PER_CELL);
}

export function createOverlayArea(bounds: Bounds): OverlayArea {
  const northWest = projectToMercator({ lat: bounds.north, lon: bounds.west });
  const southEast = projectToMercator({ lat: bounds.south, lon: bounds.east });
  const aspectRatio = (southEast.y - northWest.y) / (southEast.x - northWest.x);
  // The southern edge is the longest on the ground.
  const columnCount =
    projectToGrid({ lat: bounds.south, lon: bounds.east }).x -
    projectToGrid({ lat: bounds.south, lon: bounds.west }).x;
  const pixelsPerCell = selectPixelsPerCell(columnCount ** 2 * aspectRatio);
  const width = 2 * Math.floor((columnCount * pixelsPerCell) / 2);
  return {
    bounds,
    crop: getEnclosingCrop(bounds),
    width,
    height: Math.floor(width * aspectRatio),
    pixelsPerCell,
    isInterpolated: pixelsPerCell >= MIN_INTERPOLATED_PIXELS_PER_CELL,
  };
}

export function isCoverageVisible(viewport: Viewport): boolean {
  const bounds = getViewportBounds(viewport);
  return RADAR_SITES.some(
    (site) => getDistanceKm(site, clampPoint(site, bounds)) <= RADAR_RANGE_KM,
  );
}

/** Returns `currentArea` for as long as it fills `viewport` and is sharp enough. */
export function selectOverlayArea(
  viewport: Viewport,
  currentArea: OverlayArea | null,
): OverlayArea {
  const visibleBounds = clampBounds(getViewportBounds(viewport), RADAR_BOUNDS);
  const area = createOverlayArea(
    clampBounds(getViewportBounds(viewport, VIEWPORT_MARGIN_PT), RADAR_BOUNDS),
  );
  const isCurrentAreaSufficient =
    currentArea !== null &&
    containsBounds(currentArea.bounds, visibleBounds) &&
    area.pixelsPerCell < currentArea.pixelsPerCell * MIN_RESOLUTION_GAIN;
  return isCurrentAreaSufficient ? currentArea : area;
}
