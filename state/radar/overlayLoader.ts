import { intersectsBounds } from '../../core/map/bounds';
import { getViewportBounds, type Viewport } from '../../core/map/camera';
import type { BrightSkyClient } from '../../core/providers/brightSky/client';
import { createFrameCache, type FrameRequest } from '../../core/radar/overlay/frameCache';
import {
  createFrameRenderer,
  type CroppedFrame,
  type FrameRenderer,
} from '../../core/radar/overlay/frameRenderer';
import { selectOverlayArea, type OverlayArea } from '../../core/radar/overlay/overlayArea';
import { waitForTimeout } from '../../core/radar/overlay/waitForTimeout';
import { getSlotTime } from '../../core/radar/timeline';
import type { HeadlessServices } from '../../core/services/services';
import type { Timestamp } from '../../core/time/duration';
import { createOverlayStore, type OverlayStore } from './overlayStore';

/** MapLibre loads an image asynchronously and has no event for it. */
const IMAGE_LOAD_DELAY_MS = 120;

export interface OverlayRequest {
  /** Must show some of the radar coverage. */
  viewport: Viewport;
  colors: readonly string[];
  minRunTime: Timestamp;
}

/** An area in one colour scheme, and the frames that are already rendered for it. */
interface RenderTarget {
  area: OverlayArea;
  colors: readonly string[];
  renderFrame: FrameRenderer;
  renderedFrames: WeakSet<CroppedFrame>;
}

export interface OverlayLoader {
  store: OverlayStore;
  /** Downloads and renders whatever is missing or outdated. */
  loadOverlay(request: OverlayRequest): Promise<void>;
  /** Frames are rendered in order of their distance from this slot. */
  setPriorityOffset(offsetMinutes: number): void;
  abortLoading(): void;
  clearOverlay(): void;
}

export function createOverlayLoader(
  client: Pick<BrightSkyClient, 'fetchRadarRun'>,
  services: Pick<HeadlessServices, 'clock' | 'logger' | 'frameStore' | 'createUuid'>,
): OverlayLoader {
  const { clock, logger } = services;
  const cache = createFrameCache(client, clock);
  const store = createOverlayStore(services);
  let currentTarget: RenderTarget | null = null;
  let runningJob: AbortController | null = null;
  let priorityOffsetMinutes = 0;

  const getPriorityTime = (): Timestamp => getSlotTime(priorityOffsetMinutes, clock.now());

  function abortLoading(): void {
    runningJob?.abort();
    runningJob = null;
  }

  function clearOverlay(): void {
    abortLoading();
    currentTarget = null;
    store.retainFrames(() => false);
  }

  function updateTarget({ viewport, colors }: OverlayRequest): RenderTarget {
    const area = selectOverlayArea(viewport, currentTarget?.area ?? null);
    if (currentTarget?.area === area && currentTarget.colors === colors) return currentTarget;
    abortLoading();
    // Images that are still in view stay until they are replaced.
    store.retainFrames(({ image }) => intersectsBounds(image.bounds, getViewportBounds(viewport)));
    currentTarget = {
      area,
      colors,
      renderFrame: createFrameRenderer(area, colors),
      renderedFrames: new WeakSet(),
    };
    return currentTarget;
  }

  async function showFrame(
    frame: CroppedFrame,
    target: RenderTarget,
    signal: AbortSignal,
  ): Promise<void> {
    const png = await target.renderFrame(frame);
    if (signal.aborted) return;
    const image = store.addImage(png, target.area.bounds);
    const replacesVisibleFrame =
      frame.time === getPriorityTime() &&
      store.getState().frames.some(({ time }) => time === frame.time);
    if (replacesVisibleFrame) await waitForTimeout(IMAGE_LOAD_DELAY_MS);
    if (signal.aborted) return;
    store.setFrame(frame, image);
    target.renderedFrames.add(frame);
  }

  function findNextFrame(frames: CroppedFrame[], target: RenderTarget): CroppedFrame | undefined {
    const priorityTime = getPriorityTime();
    return frames
      .filter((frame) => !target.renderedFrames.has(frame))
      .sort(
        (left, right) => Math.abs(left.time - priorityTime) - Math.abs(right.time - priorityTime),
      )[0];
  }

  async function showAllFrames(request: FrameRequest, target: RenderTarget): Promise<void> {
    const { signal } = request;
    if (!cache.hasFreshFrames(request)) {
      store.setState({ status: 'loading' });
      const priorityFrame = await cache.fetchFrame(request, getPriorityTime());
      if (priorityFrame) await showFrame(priorityFrame, target, signal);
      if (signal.aborted) return;
    }
    const frames = await cache.loadFrames(request);
    store.retainFrames(({ time }) => frames.some((frame) => frame.time === time));
    while (!signal.aborted) {
      const frame = findNextFrame(frames, target);
      if (!frame) return;
      store.setState({ status: 'loading' });
      await showFrame(frame, target, signal);
    }
  }

  async function loadOverlay(request: OverlayRequest): Promise<void> {
    const target = updateTarget(request);
    if (runningJob) return;
    runningJob = new AbortController();
    const { signal } = runningJob;
    try {
      await showAllFrames(
        { crop: target.area.crop, minRunTime: request.minRunTime, signal },
        target,
      );
      if (signal.aborted) return;
      runningJob = null;
      store.setState({ status: 'ready' });
    } catch (error) {
      if (signal.aborted) return;
      logger.warn(`radar overlay failed: ${String(error)}`);
      clearOverlay();
      store.setState({ status: 'failed' });
    }
  }

  function setPriorityOffset(offsetMinutes: number): void {
    priorityOffsetMinutes = offsetMinutes;
  }

  return { store, loadOverlay, setPriorityOffset, abortLoading, clearOverlay };
}
