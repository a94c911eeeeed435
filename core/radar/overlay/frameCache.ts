import { RequestError } from '../../http/requestError';
import type { BrightSkyClient } from '../../providers/brightSky/client';
import type { Clock } from '../../services/system';
import type { Timestamp } from '../../time/duration';
import type { GridCrop } from '../grid';
import {
  getCurrentStepTime,
  RADAR_CACHE_MS,
  RADAR_FUTURE_MS,
  RADAR_PAST_MS,
  RADAR_STEP_MS,
} from '../nowcast';
import type { RadarRun } from '../radarRun';
import type { CroppedFrame } from './frameRenderer';

/** Enough to switch between a few places. One entry is 11 MB at worst. */
const MAX_ENTRY_COUNT = 3;

interface CachedRun {
  runTime: Timestamp;
  frames: CroppedFrame[];
}

interface CacheEntry extends CachedRun {
  /** Every frame covers at least this crop. */
  crop: GridCrop;
  requestedAt: Timestamp;
}

interface FrameRequest {
  crop: GridCrop;
  /** A run known from another request. A cached run before it is outdated. */
  minRunTime: Timestamp;
  /** When false, an outdated run stays valid for as long as it has a frame for the current step. */
  isOnline: boolean;
  signal: AbortSignal;
}

export interface FrameCache {
  hasValidRun(request: FrameRequest): boolean;
  /** A single frame, which arrives long before all of them; null when it does not exist. */
  fetchFrame(request: FrameRequest, time: Timestamp): Promise<CroppedFrame | null>;
  /** All frames from −60 to +120 min. A frame that has not changed keeps its identity. */
  loadRun(request: FrameRequest): Promise<CachedRun>;
  clearEntries(): void;
}

function containsCrop(outer: GridCrop, inner: GridCrop): boolean {
  return (
    outer.top <= inner.top &&
    outer.left <= inner.left &&
    outer.bottom >= inner.bottom &&
    outer.right >= inner.right
  );
}

function isEntryValid(entry: CacheEntry, request: FrameRequest, now: Timestamp): boolean {
  if (!request.isOnline) return entry.frames.some(({ time }) => time === getCurrentStepTime(now));
  return now - entry.requestedAt < RADAR_CACHE_MS && entry.runTime >= request.minRunTime;
}

function toCroppedFrames({ frames, crop }: RadarRun): CroppedFrame[] {
  return frames.map((frame) => ({ ...frame, crop }));
}

export function createFrameCache(
  client: Pick<BrightSkyClient, 'fetchRadarRun'>,
  clock: Pick<Clock, 'now'>,
): FrameCache {
  /** Newest first. */
  let entries: CacheEntry[] = [];

  function findEntry(crop: GridCrop): CacheEntry | undefined {
    return entries.find((entry) => containsCrop(entry.crop, crop));
  }

  function findValidEntry(request: FrameRequest): CacheEntry | undefined {
    const entry = findEntry(request.crop);
    return entry && isEntryValid(entry, request, clock.now()) ? entry : undefined;
  }

  async function fetchEntry({ crop, signal }: FrameRequest): Promise<CacheEntry> {
    const requestedAt = clock.now();
    const stepTime = getCurrentStepTime(requestedAt);
    const firstTime = stepTime - RADAR_PAST_MS;
    // A new run replaces only the forecast frames.
    const outdatedEntry = findEntry(crop);
    const observedFrames =
      outdatedEntry?.frames.filter(
        ({ time }) => time >= firstTime && time <= outdatedEntry.runTime,
      ) ?? [];
    const from = Math.max(firstTime, ...observedFrames.map(({ time }) => time + RADAR_STEP_MS));
    const to = stepTime + RADAR_FUTURE_MS;
    const run = await client.fetchRadarRun({ crop, from, to, signal });
    const newFrames = toCroppedFrames(run).filter(({ time }) => time >= from && time <= to);
    return { crop, requestedAt, runTime: run.runTime, frames: [...observedFrames, ...newFrames] };
  }

  async function fetchFrame(
    { crop, signal }: FrameRequest,
    time: Timestamp,
  ): Promise<CroppedFrame | null> {
    try {
      const run = await client.fetchRadarRun({ crop, from: time, to: time, signal });
      return toCroppedFrames(run)[0] ?? null;
    } catch (error) {
      // The client rejects a response without frames as malformed.
      if (error instanceof RequestError && error.kind === 'malformed') return null;
      throw error;
    }
  }

  async function loadRun(request: FrameRequest): Promise<CachedRun> {
    const validEntry = findValidEntry(request);
    if (validEntry) return validEntry;
    const entry = await fetchEntry(request);
    const otherEntries = entries.filter(({ crop }) => !containsCrop(entry.crop, crop));
    entries = [entry, ...otherEntries].slice(0, MAX_ENTRY_COUNT);
    return entry;
  }

  function clearEntries(): void {
    entries = [];
  }

  return {
    hasValidRun: (request) => findValidEntry(request) !== undefined,
    fetchFrame,
    loadRun,
    clearEntries,
  };
}
