import proj4 from 'proj4';
import type { Coordinates } from '../places/coordinates';

/** DWD's composite grid: cells of 1 km, row 0 in the north, column 0 in the west. */
export const GRID_WIDTH = 1100;
export const GRID_HEIGHT = 1200;
const CELL_SIZE_M = 1000;

const projection = proj4(
  '+proj=stere +lat_0=90 +lat_ts=60 +lon_0=10 +a=6378137 +b=6356752.3142451802 ' +
    '+x_0=543196.83521776402 +y_0=3622588.8619310018',
);

/** A fractional position in the grid. Integers are cell centres. */
export interface GridPosition {
  x: number;
  y: number;
}

export interface GridCell {
  row: number;
  column: number;
}

/** A rectangle of cells; all four indices are inclusive. */
export interface GridCrop {
  top: number;
  left: number;
  bottom: number;
  right: number;
}

export const FULL_GRID: GridCrop = {
  top: 0,
  left: 0,
  bottom: GRID_HEIGHT - 1,
  right: GRID_WIDTH - 1,
};

export function projectToGrid({ lat, lon }: Coordinates): GridPosition {
  const { x, y } = projection.forward({ x: lon, y: lat });
  return { x: x / CELL_SIZE_M, y: -y / CELL_SIZE_M };
}

export function unprojectFromGrid(position: GridPosition): Coordinates {
  const { x, y } = projection.inverse({
    x: position.x * CELL_SIZE_M,
    y: -position.y * CELL_SIZE_M,
  });
  return { lat: y, lon: x };
}

/** The cell that contains `coordinates`, or null outside the grid. */
export function findGridCell(coordinates: Coordinates): GridCell | null {
  const { x, y } = projectToGrid(coordinates);
  const row = Math.floor(y + 0.5);
  const column = Math.floor(x + 0.5);
  const isInside = row >= 0 && row < GRID_HEIGHT && column >= 0 && column < GRID_WIDTH;
  return isInside ? { row, column } : null;
}

export function getCropSize({ top, left, bottom, right }: GridCrop): {
  width: number;
  height: number;
} {
  return { width: right - left + 1, height: bottom - top + 1 };
}
