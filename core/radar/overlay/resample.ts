import { RADAR_STEPS_PER_HOUR, RADAR_UNITS_PER_MM } from '../nowcast';
import { getRainClass, RAIN_CLASS_RATES, toHourlyRate } from '../rainClasses';
import { FRACTION_BITS, FRACTION_SCALE, type SampleTable } from './sampleTable';

const HEAVIEST_CLASS = RAIN_CLASS_RATES.length;
const HEAVIEST_CLASS_MIN_VALUE = Math.ceil(
  (Math.max(...RAIN_CLASS_RATES) / RADAR_STEPS_PER_HOUR) * RADAR_UNITS_PER_MM,
);
/** A cell value beyond the end of this table is in the heaviest class. */
const CLASSES_BY_VALUE = Uint8Array.from({ length: HEAVIEST_CLASS_MIN_VALUE }, (_, value) =>
  getRainClass(toHourlyRate(value / RADAR_UNITS_PER_MM)),
);

/** Gives each pixel of an `IndexedImage` the rain class of its nearest cell. */
export function drawNearestCells(pixels: Uint8Array, cells: Uint16Array, table: SampleTable): void {
  const { cellIndices } = table;
  const pixelCount = cellIndices.length;
  for (let pixelIndex = 0; pixelIndex < pixelCount; pixelIndex += 2) {
    const leftValue = cells[cellIndices[pixelIndex] ?? 0] ?? 0;
    const rightValue = cells[cellIndices[pixelIndex + 1] ?? 0] ?? 0;
    if (leftValue + rightValue === 0) continue;
    const leftClass = CLASSES_BY_VALUE[leftValue] ?? HEAVIEST_CLASS;
    const rightClass = CLASSES_BY_VALUE[rightValue] ?? HEAVIEST_CLASS;
    pixels[pixelIndex >> 1] = (leftClass << 4) | rightClass;
  }
}

/** Gives each pixel the rain class of the bilinear mean of its four nearest cells. */
export function drawInterpolatedCells(
  pixels: Uint8Array,
  cells: Uint16Array,
  table: SampleTable,
): void {
  const { cellIndices, columnFractions, rowFractions, columnCount } = table;
  const pixelCount = cellIndices.length;
  const roundingOffset = FRACTION_SCALE ** 2 / 2;
  for (let pixelIndex = 0; pixelIndex < pixelCount; pixelIndex++) {
    const cellIndex = cellIndices[pixelIndex] ?? 0;
    const northWest = cells[cellIndex] ?? 0;
    const northEast = cells[cellIndex + 1] ?? 0;
    const southWest = cells[cellIndex + columnCount] ?? 0;
    const southEast = cells[cellIndex + columnCount + 1] ?? 0;
    if (northWest + northEast + southWest + southEast === 0) continue;

    const columnFraction = columnFractions[pixelIndex] ?? 0;
    const north = northWest * FRACTION_SCALE + (northEast - northWest) * columnFraction;
    const south = southWest * FRACTION_SCALE + (southEast - southWest) * columnFraction;
    const scaledValue = north * FRACTION_SCALE + (south - north) * (rowFractions[pixelIndex] ?? 0);
    const value = (scaledValue + roundingOffset) >> (2 * FRACTION_BITS);
    const rainClass = CLASSES_BY_VALUE[value] ?? HEAVIEST_CLASS;
    const byteIndex = pixelIndex >> 1;
    const isLeftPixel = pixelIndex % 2 === 0;
    pixels[byteIndex] = isLeftPixel ? rainClass << 4 : (pixels[byteIndex] ?? 0) | rainClass;
  }
}
