import { promisify } from 'node:util';
import { inflate } from 'node:zlib';
import { getLastWindowTime } from '../../core/alerts/evaluateRule';
import { LEAD_MINUTES_LIMITS, THRESHOLD_LIMITS, type RuleCondition } from '../../core/alerts/rule';
import { createRadarSample, type RuleSample } from '../../core/alerts/samples';
import { getFrameByteLength, toFrameCells } from '../../core/radar/frameCells';
import { FULL_GRID, GRID_HEIGHT, GRID_WIDTH } from '../../core/radar/grid';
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
const MOST_SENSITIVE_RULE: RuleCondition = {
  type: 'rainSoon',
  threshold: THRESHOLD_LIMITS.rainSoon.min,
  leadMinutes: LEAD_MINUTES_LIMITS.max,
};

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

/** One bit per cell, lowest bit first. It is set where the most sensitive rule would match. */
export function createRainMask(frames: readonly GridFrame[], now: Timestamp): Buffer {
  const mask = Buffer.alloc(Math.ceil((GRID_WIDTH * GRID_HEIGHT) / 8));
  const minValue = Math.floor(MOST_SENSITIVE_RULE.threshold * RADAR_UNITS_PER_MM);
  const lastTime = getLastWindowTime(MOST_SENSITIVE_RULE, now);
  for (const { cells } of frames.filter((frame) => frame.time <= lastTime)) {
    for (let index = 0; index < cells.length; index++) {
      if ((cells[index] ?? 0) < minValue) continue;
      const byteIndex = Math.floor(index / 8);
      mask[byteIndex] = (mask[byteIndex] ?? 0) | (1 << (index % 8));
    }
  }
  return mask;
}
