import { promisify } from 'node:util';
import { inflate } from 'node:zlib';
import { createRadarSample, type RuleSample } from '../../core/alerts/samples';
import { getFrameByteLength, toFrameCells } from '../../core/radar/frameCells';
import { FULL_GRID } from '../../core/radar/grid';
import {
  getCurrentStepTime,
  RADAR_FUTURE_MS,
  RADAR_STEP_MS,
  RADAR_UNITS_PER_MM,
} from '../../core/radar/nowcast';
import type { RadarFrame, RadarRun } from '../../core/radar/radarRun';
import type { Timestamp } from '../../core/time/duration';

const FRAME_BYTE_LENGTH = getFrameByteLength(FULL_GRID);
const MAX_FRAME_COUNT = RADAR_FUTURE_MS / RADAR_STEP_MS + 1;

const inflateAsync = promisify(inflate);

export interface GridFrame {
  time: Timestamp;
  cells: Uint16Array;
}

async function decodeFrame({ time, compressedCells }: RadarFrame): Promise<GridFrame> {
  const bytes = await inflateAsync(Buffer.from(compressedCells, 'base64'), {
    maxOutputLength: FRAME_BYTE_LENGTH,
    // With a spare byte, zlib finishes in its first output buffer and copies nothing.
    chunkSize: FRAME_BYTE_LENGTH + 1,
  });
  return { time, cells: toFrameCells(bytes, FULL_GRID) };
}

/** Inflates the frames of a full-grid run from the current step on, on Node's thread pool. */
export function decodeUpcomingFrames(run: RadarRun, now: Timestamp): Promise<GridFrame[]> {
  const upcomingFrames = run.frames.filter((frame) => frame.time >= getCurrentStepTime(now));
  return Promise.all(upcomingFrames.slice(0, MAX_FRAME_COUNT).map(decodeFrame));
}

export function getCellSamples(frames: readonly GridFrame[], cellIndex: number): RuleSample[] {
  return frames.map(({ time, cells }) =>
    createRadarSample({ time, precipMm: (cells[cellIndex] ?? 0) / RADAR_UNITS_PER_MM }),
  );
}
