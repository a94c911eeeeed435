import type { Coordinates } from '../../core/places/coordinates';
import { findGridCell, type GridCell } from '../../core/radar/grid';
import { getCurrentStepTime, RADAR_STEP_MS, RADAR_STEPS_PER_HOUR } from '../../core/radar/nowcast';
import type { Timestamp } from '../../core/time/duration';
import type { Scenario } from '../scenario';

/** Whole cells towards the north-east, so that each radar frame is a shifted copy of the last. */
export const DRIFT_PER_STEP = { columns: 3, rows: -2 };
const STEP_DISTANCE_KM = Math.hypot(DRIFT_PER_STEP.columns, DRIFT_PER_STEP.rows);
export const DRIFT_SPEED_KMH = STEP_DISTANCE_KM * RADAR_STEPS_PER_HOUR;

/**
 * A position in the air mass: one rigid weather pattern that drifts across the radar grid.
 * Forecast and radar both sample it, which keeps them consistent.
 */
export interface Parcel {
  /** Hours after the scenario's start at which the parcel is closest to the scenario's center. */
  arrivalHours: number;
  /** Its signed distance from the center at that time. */
  offsetKm: number;
}

/** Maps a location outside the radar grid to an arbitrary but fixed cell near the grid's middle. */
export function getSampleCell(coordinates: Coordinates): GridCell {
  return (
    findGridCell(coordinates) ?? {
      row: 500 + (Math.round(Math.abs(coordinates.lat) * 111) % 400),
      column: 450 + (Math.round(Math.abs(coordinates.lon) * 71) % 300),
    }
  );
}

/** Returns a function that finds the parcel above a cell at a time. */
export function createParcelLocator(
  scenario: Scenario,
): (cell: GridCell, time: Timestamp) => Parcel {
  const centerCell = getSampleCell(scenario.center);
  const startTime = getCurrentStepTime(scenario.startedAt);
  const { columns, rows } = DRIFT_PER_STEP;

  return (cell, time) => {
    const x = cell.column - centerCell.column;
    const y = cell.row - centerCell.row;
    const downwindSteps = (x * columns + y * rows) / (columns ** 2 + rows ** 2);
    return {
      arrivalHours: ((time - startTime) / RADAR_STEP_MS - downwindSteps) / RADAR_STEPS_PER_HOUR,
      offsetKm: (y * columns - x * rows) / STEP_DISTANCE_KM,
    };
  };
}
