import type { FrameCache } from '../../core/radar/overlay/frameCache';
import type { CroppedFrame, FrameRenderer } from '../../core/radar/overlay/frameRenderer';
import type { OverlayArea } from '../../core/radar/overlay/overlayArea';
import { waitForTimeout } from '../../core/radar/overlay/waitForTimeout';
import type { Timestamp } from '../../core/time/duration';
import type { OverlayStore } from './overlayStore';

/** MapLibre loads an image asynchronously and has no event for it. */
const IMAGE_LOAD_DELAY_MS = 120;

/** An area in one colour scheme, and the frames that are already rendered for it. */
export interface RenderTarget {
  area: OverlayArea;
  colors: readonly string[];
  renderFrame: FrameRenderer;
  renderedFrames: WeakSet<CroppedFrame>;
}

interface OverlayJob {
  cache: FrameCache;
  store: OverlayStore;
  target: RenderTarget;
  minRunTime: Timestamp;
  isOnline: boolean;
  signal: AbortSignal;
  /** The time that the user is looking at, which can change while the job runs. */
  getPriorityTime(): Timestamp;
}

async function publishFrame(job: OverlayJob, frame: CroppedFrame): Promise<void> {
  const { store, target, signal } = job;
  const png = await target.renderFrame(frame);
  if (signal.aborted) return;
  const image = store.addImage(png, target.area.bounds);

  const isReplacement = store.getState().frames.some(({ time }) => time === frame.time);
  // The visible image stays until the map has loaded its replacement.
  if (isReplacement && frame.time === job.getPriorityTime()) {
    await waitForTimeout(IMAGE_LOAD_DELAY_MS);
  }
  if (signal.aborted) return;
  store.setFrame(frame, image);
  target.renderedFrames.add(frame);
}

function findNextFrame(job: OverlayJob, frames: CroppedFrame[]): CroppedFrame | undefined {
  const priorityTime = job.getPriorityTime();
  const getDistanceMs = (frame: CroppedFrame): number => Math.abs(frame.time - priorityTime);
  return frames
    .filter((frame) => !job.target.renderedFrames.has(frame))
    .sort((left, right) => getDistanceMs(left) - getDistanceMs(right))[0];
}

/** Downloads and renders every frame that is missing or outdated, nearest to the user's first. */
export async function runOverlayJob(job: OverlayJob): Promise<void> {
  const { cache, store, target, minRunTime, isOnline, signal } = job;
  const request = { crop: target.area.crop, minRunTime, isOnline, signal };

  if (!cache.hasValidRun(request)) {
    store.setState({ status: 'loading' });
    const priorityFrame = await cache.fetchFrame(request, job.getPriorityTime());
    if (priorityFrame) await publishFrame(job, priorityFrame);
    if (signal.aborted) return;
  }

  const { runTime, frames } = await cache.loadRun(request);
  if (signal.aborted) return;
  store.retainFrames(({ time }) => frames.some((frame) => frame.time === time));

  for (let frame = findNextFrame(job, frames); frame; frame = findNextFrame(job, frames)) {
    store.setState({ status: 'loading' });
    await publishFrame(job, frame);
    if (signal.aborted) return;
  }
  store.setState({ status: 'ready', runTime });
}
