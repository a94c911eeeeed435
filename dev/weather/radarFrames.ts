import { getCropSize, type GridCrop } from '../../core/radar/grid';
import { RADAR_STEPS_PER_HOUR, RADAR_UNITS_PER_MM } from '../../core/radar/nowcast';
import type { Timestamp } from '../../core/time/duration';
import type { Scenario } from '../scenario';
import { createParcelLocator, DRIFT_PER_STEP } from './airMass';
import { getCoveredSpans } from './coverageSpans';
import { getParcelPrecipitationRate } from './precipitation';
import { PRESET_DEFINITIONS } from './presets';

const RADAR_UNITS_PER_MM_PER_HOUR = RADAR_UNITS_PER_MM / RADAR_STEPS_PER_HOUR;

/** Cell values of `area`, which may exceed the grid, row by row. */
function renderField(scenario: Scenario, area: GridCrop, time: Timestamp): Uint16Array {
  const preset = PRESET_DEFINITIONS[scenario.weather];
  const locateParcel = createParcelLocator(scenario);
  const { width, height } = getCropSize(area);
  const field = new Uint16Array(width * height);
  let index = 0;
  for (let row = area.top; row <= area.bottom; row++) {
    for (let column = area.left; column <= area.right; column++) {
      const rate = getParcelPrecipitationRate(preset, locateParcel({ row, column }, time));
      field[index++] = Math.round(rate * RADAR_UNITS_PER_MM_PER_HOUR);
    }
  }
  return field;
}

/**
 * Cell values of `frameCount` consecutive frames from `startTime`, with zeros outside radar
 * coverage. The field is rendered once, with an upwind margin, and each frame copies a part of it.
 */
export function simulateRadarFrames(
  scenario: Scenario,
  crop: GridCrop,
  startTime: Timestamp,
  frameCount: number,
): Uint16Array[] {
  const area = {
    ...crop,
    left: crop.left - frameCount * DRIFT_PER_STEP.columns,
    bottom: crop.bottom - frameCount * DRIFT_PER_STEP.rows,
  };
  const field = renderField(scenario, area, startTime);
  const fieldWidth = getCropSize(area).width;
  const { width, height } = getCropSize(crop);
  const spans = getCoveredSpans(crop);

  return Array.from({ length: frameCount }, (_, frameIndex) => {
    const cells = new Uint16Array(width * height);
    for (const { row, left, right } of spans) {
      const fieldRow = row - frameIndex * DRIFT_PER_STEP.rows - area.top;
      const fieldColumn = left - frameIndex * DRIFT_PER_STEP.columns - area.left;
      const fieldIndex = fieldRow * fieldWidth + fieldColumn;
      const values = field.subarray(fieldIndex, fieldIndex + right - left + 1);
      cells.set(values, (row - crop.top) * width + left - crop.left);
    }
    return cells;
  });
}
