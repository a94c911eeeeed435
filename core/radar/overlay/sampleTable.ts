import { projectToMercator, unprojectFromMercator } from '../../map/mercator';
import type { Coordinates } from '../../places/coordinates';
import { getCropSize, projectToGrid, type GridCrop } from '../grid';
import type { OverlayArea } from './overlayArea';

/** Positions are fixed-point numbers, because integer arithmetic is faster without a JIT. */
export const FRACTION_BITS = 4;
export const FRACTION_SCALE = 1 << FRACTION_BITS;
/** Only the ends of a segment are projected; the pixels between deviate by at most 0.1 km. */
const SEGMENT_LENGTH_PX = 32;

/** For each pixel of an overlay area, row by row, where to read a frame. */
export interface SampleTable {
  /**
   * The nearest cell or, in an interpolated area, the north-western of the four nearest.
   * Past the end of the frame for a pixel outside the crop.
   */
  cellIndices: Int32Array;
  /** The pixel's distance from that cell, in 1/`FRACTION_SCALE` of a cell. */
  columnFractions: Uint8Array;
  rowFractions: Uint8Array;
  /** Width of the crop in cells. */
  columnCount: number;
}

/** The location of a pixel's centre. */
function getPixelCoordinates(area: OverlayArea, x: number, y: number): Coordinates {
  const { west, south, east, north } = area.bounds;
  const northWest = projectToMercator({ lat: north, lon: west });
  const southEast = projectToMercator({ lat: south, lon: east });
  return unprojectFromMercator({
    x: northWest.x + ((southEast.x - northWest.x) * (x + 0.5)) / area.width,
    y: northWest.y + ((southEast.y - northWest.y) * (y + 0.5)) / area.height,
  });
}

export function createSampleTable(area: OverlayArea, crop: GridCrop): SampleTable {
  const { width, height } = area;
  const { width: columnCount, height: rowCount } = getCropSize(crop);
  const cellIndices = new Int32Array(width * height).fill(columnCount * rowCount);
  const columnFractions = new Uint8Array(width * height);
  const rowFractions = new Uint8Array(width * height);
  // Half a cell turns rounding down into rounding to the nearest cell.
  const cellOffset = area.isInterpolated ? 0 : 0.5;

  function projectPixel(x: number, y: number): [column: number, row: number] {
    const position = projectToGrid(getPixelCoordinates(area, x, y));
    return [
      (position.x - crop.left + cellOffset) * FRACTION_SCALE,
      (position.y - crop.top + cellOffset) * FRACTION_SCALE,
    ];
  }

  function fillSegment(startX: number, y: number): void {
    const length = Math.min(SEGMENT_LENGTH_PX, width - startX);
    const [startColumn, startRow] = projectPixel(startX, y);
    const [endColumn, endRow] = projectPixel(startX + length, y);
    const columnStep = (endColumn - startColumn) / length;
    const rowStep = (endRow - startRow) / length;
    for (let offset = 0; offset < length; offset++) {
      const scaledColumn = startColumn + offset * columnStep;
      const scaledRow = startRow + offset * rowStep;
      const column = scaledColumn >> FRACTION_BITS;
      const row = scaledRow >> FRACTION_BITS;
      if (column < 0 || column >= columnCount || row < 0 || row >= rowCount) continue;
      const pixelIndex = y * width + startX + offset;
      cellIndices[pixelIndex] = row * columnCount + column;
      columnFractions[pixelIndex] = scaledColumn & (FRACTION_SCALE - 1);
      rowFractions[pixelIndex] = scaledRow & (FRACTION_SCALE - 1);
    }
  }

  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x += SEGMENT_LENGTH_PX) fillSegment(x, y);
  }
  return { cellIndices, columnFractions, rowFractions, columnCount };
}
