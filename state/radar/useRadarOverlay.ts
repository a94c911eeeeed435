import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { isCoverageVisible } from '../../core/radar/overlay/overlayArea';
import { useNow, useSession } from '../hooks';
import { useRuntime } from '../RuntimeProvider';
import { createOverlayLoader, type OverlayRequest } from './overlayLoader';
import type { OverlayState } from './overlayStore';

export interface RadarOverlay extends Omit<OverlayState, 'status'> {
  /** "outOfView": the map shows none of the radar coverage. */
  status: OverlayState['status'] | 'outOfView';
  setPriorityOffset(offsetMinutes: number): void;
  reloadOverlay(): void;
}

/** Keeps the overlay up to date while `isVisible`, and does no work otherwise. */
export function useRadarOverlay(
  { viewport, colors, minRunTime }: Omit<OverlayRequest, 'isOnline'>,
  isVisible: boolean,
): RadarOverlay {
  const { providers, services } = useRuntime();
  const now = useNow();
  const isOnline = useSession((session) => session.isOnline);
  const [loader] = useState(() => createOverlayLoader(providers.brightSky, services));
  const state = useStore(loader.store);
  const isInView = useMemo(() => isCoverageVisible(viewport), [viewport]);

  const reloadOverlay = useCallback(() => {
    if (isVisible && isInView) void loader.loadOverlay({ viewport, colors, minRunTime, isOnline });
    else loader.abortLoading();
  }, [loader, isVisible, isInView, viewport, colors, minRunTime, isOnline]);

  // Each minute refreshes expired frames or retries after a failure.
  useEffect(reloadOverlay, [reloadOverlay, now]);
  useEffect(() => loader.clearOverlay, [loader]);

  return {
    ...state,
    status: isInView ? state.status : 'outOfView',
    setPriorityOffset: loader.setPriorityOffset,
    reloadOverlay,
  };
}
