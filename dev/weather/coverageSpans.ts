import { RADIANS_PER_DEGREE } from '../../core/places/coordinates';
import { RADAR_RANGE_KM, RADAR_SITES } from '../../core/radar/coverage';
import { projectToGrid, type GridCrop } from '../../core/radar/grid';

const TRUE_SCALE_LATITUDE = 60;
/** Covers the error of treating a range as a circle around the projected site. */
const RADIUS_MARGIN_CELLS = 2;

/** Consecutive cells of one row; both columns are inclusive. */
interface CellSpan {
  row: number;
  left: number;
  right: number;
}

/** The scale factor of the polar stereographic grid. */
function getCellsPerKm(lat: number): number {
  return (
    (1 + Math.sin(TRUE_SCALE_LATITUDE * RADIANS_PER_DEGREE)) /
    (1 + Math.sin(lat * RADIANS_PER_DEGREE))
  );
}

/** The cells of `crop` within range of a radar site. Spans of different sites overlap. */
export function getCoveredSpans(crop: GridCrop): CellSpan[] {
  const spans: CellSpan[] = [];
  for (const site of RADAR_SITES) {
    const { x, y } = projectToGrid(site);
    const radius = RADAR_RANGE_KM * getCellsPerKm(site.lat) + RADIUS_MARGIN_CELLS;
    const lastRow = Math.min(crop.bottom, y + radius);
    for (let row = Math.max(crop.top, Math.ceil(y - radius)); row <= lastRow; row++) {
      const halfWidth = Math.sqrt(radius ** 2 - (row - y) ** 2);
      const left = Math.max(crop.left, Math.ceil(x - halfWidth));
      const right = Math.min(crop.right, Math.floor(x + halfWidth));
      if (left <= right) spans.push({ row, left, right });
    }
  }
  return spans;
}
