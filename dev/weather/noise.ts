import { clamp } from '../../core/math';

const OCTAVE_GAIN = 0.58;

export function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Eases from 0 at `start` to 1 at `end`. `start` may exceed `end`. */
export function getSmoothStep(start: number, end: number, value: number): number {
  const fraction = clamp((value - start) / (end - start), 0, 1);
  return easeFraction(fraction);
}

function easeFraction(fraction: number): number {
  return fraction * fraction * (3 - 2 * fraction);
}

// Jest resolves globals through a slow proxy, and a radar run calls these millions of times.
const { floor, imul } = Math;

function hashLatticePoint(column: number, row: number, seed: number): number {
  let hash = imul(column, 0x27d4eb2d) ^ imul(row, 0x165667b1) ^ imul(seed, 0x9e3779b1);
  hash = imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash >>> 8) / 0x1000000;
}

/** Value noise from 0 to 1, with features about 1 wide. */
export function sampleNoise(x: number, y: number, seed: number): number {
  const column = floor(x);
  const row = floor(y);
  const xFraction = easeFraction(x - column);
  return interpolate(
    interpolate(
      hashLatticePoint(column, row, seed),
      hashLatticePoint(column + 1, row, seed),
      xFraction,
    ),
    interpolate(
      hashLatticePoint(column, row + 1, seed),
      hashLatticePoint(column + 1, row + 1, seed),
      xFraction,
    ),
    easeFraction(y - row),
  );
}

/** Noise from 0 to 1. Each octave has twice the frequency and is rotated to hide the lattice. */
export function sampleFractalNoise(
  x: number,
  y: number,
  seed: number,
  octaveCount: number,
): number {
  let total = 0;
  let totalWeight = 0;
  let weight = 1;
  let octaveX = x;
  let octaveY = y;
  for (let octave = 0; octave < octaveCount; octave++) {
    total += weight * sampleNoise(octaveX, octaveY, seed + octave);
    totalWeight += weight;
    weight *= OCTAVE_GAIN;
    const rotatedX = 1.6 * octaveX - 1.2 * octaveY;
    octaveY = 1.2 * octaveX + 1.6 * octaveY;
    octaveX = rotatedX;
  }
  return total / totalWeight;
}
