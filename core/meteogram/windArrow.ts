import { roundToDecimals } from '../math';

/** Side length of the square that holds the arrow at any angle. */
export const WIND_ARROW_SIZE = 12;
const HALF_LENGTH = 5;
const HEAD_SIZE = 3;

/** An arrow that points where the wind blows to: down for a wind from the north (0°). */
export function createWindArrowPath(windDirDeg: number, centerX: number, centerY: number): string {
  const sine = Math.sin((windDirDeg * Math.PI) / 180);
  const cosine = Math.cos((windDirDeg * Math.PI) / 180);
  const rotatePoint = (x: number, y: number): string =>
    [centerX + x * cosine - y * sine, centerY + x * sine + y * cosine]
      .map((coordinate) => roundToDecimals(coordinate, 1))
      .join(',');
  const tail = rotatePoint(0, -HALF_LENGTH);
  const tip = rotatePoint(0, HALF_LENGTH);
  const headStart = rotatePoint(-HEAD_SIZE, HALF_LENGTH - HEAD_SIZE);
  const headEnd = rotatePoint(HEAD_SIZE, HALF_LENGTH - HEAD_SIZE);
  return `M${tail}L${tip}M${headStart}L${tip}L${headEnd}`;
}
