import { describe, expect, it } from 'vitest';
import { isInRadarCoverage } from '../../core/radar/coverage';
import { findGridCell, projectToGrid } from '../../core/radar/grid';
import { readRecording } from '../../dev/recordings';

const { points } = JSON.parse(readRecording('bright-sky/grid-reference-points.json'));

describe.each(points)('reference point $name', (point) => {
  it('projects to within 5 m of the reference', () => {
    expect(projectToGrid(point)).toEqual({
      x: expect.closeTo(point.x, 2),
      y: expect.closeTo(point.y, 2),
    });
  });

  it('lies in the reference cell', () => {
    const expectedCell = point.isInsideGrid ? { row: point.row, column: point.column } : null;

    expect(findGridCell(point)).toEqual(expectedCell);
  });

  it('agrees with the measured coverage', () => {
    expect(isInRadarCoverage(point)).toBe(point.isInsideCoverage);
  });
});
