import { RequestError } from '../../core/http/requestError';
import { intersectsBounds } from '../../core/map/bounds';
import { getViewportBounds, type Viewport } from '../../core/map/camera';
import type { BrightSkyClient } from '../../core/providers/brightSky/client';
import { createFrameCache } from '../../core/radar/overlay/frameCache';
import { createFrameRenderer } from '../../core/radar/overlay/frameRenderer';
import { selectOverlayArea } from '../../core/radar/overlay/overlayArea';
import { getSlotTime } from '../../core/radar/timeline';
import type { HeadlessServices } from '../../core/services/services';
import type { Timestamp } from '../../core/time/duration';
import { runOverlayJob, type RenderTarget } from './overlayJob';
import { createOverlayStore, type OverlayStore } from './overlayStore';

export interface OverlayRequest {
  /** Must show some of the radar coverage. */
  viewport: Viewport;
  colors: readonly string[];
  /** The run of the place's nowcast, so that the map is never older than the rain bars. */
  minRunTime: Timestamp;
  isOnline: boolean;
}

interface OverlayLoader {
  store: OverlayStore;
  /** Never rejects: a failure clears the overlay and sets the status. */
  loadOverlay(request: OverlayRequest): Promise<void>;
  /** Frames are rendered in order of their distance from this offset. */
  setPriorityOffset(offsetMinutes: number): void;
  abortLoading(): void;
  clearOverlay(): void;
}

/** Runs one job at a time. A change of area, colour scheme or `isOnline` aborts the running one. */
export function createOverlayLoader(
  client: Pick<BrightSkyClient, 'fetchRadarRun'>,
  services: Pick<HeadlessServices, 'clock' | 'logger' | 'frameStore' | 'createUuid'>,
): OverlayLoader {
  const { clock, logger } = services;
  const cache = createFrameCache(client, clock);
  const store = createOverlayStore(services);
  let currentTarget: RenderTarget | null = null;
  let jobController: AbortController | null = null;
  let latestRequest: OverlayRequest | null = null;
  let priorityOffsetMinutes = 0;

  function setPriorityOffset(offsetMinutes: number): void {
    priorityOffsetMinutes = offsetMinutes;
  }

  function getPriorityTime(): Timestamp {
    return getSlotTime(priorityOffsetMinutes, clock.now());
  }

  function abortLoading(): void {
    jobController?.abort();
    jobController = null;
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
    const renderFrame = createFrameRenderer(area, colors);
    currentTarget = { area, colors, renderFrame, renderedFrames: new WeakSet() };
    return currentTarget;
  }

  async function loadOverlay(request: OverlayRequest): Promise<void> {
    if (request.isOnline !== latestRequest?.isOnline) abortLoading();
    latestRequest = request;
    const target = updateTarget(request);
    if (jobController) return;
    jobController = new AbortController();
    const { signal } = jobController;
    const { minRunTime, isOnline } = request;
    try {
      await runOverlayJob({ cache, store, target, minRunTime, isOnline, signal, getPriorityTime });
      if (signal.aborted) return;
      jobController = null;
      if (latestRequest.minRunTime > minRunTime) await loadOverlay(latestRequest);
    } catch (error) {
      if (signal.aborted) return;
      logger.warn(`radar overlay failed: ${String(error)}`);
      // A retry must download a damaged frame again.
      if (error instanceof RequestError && error.kind === 'malformed') cache.clearEntries();
      clearOverlay();
      store.setState({ status: 'failed' });
    }
  }

  return { store, loadOverlay, setPriorityOffset, abortLoading, clearOverlay };
}
