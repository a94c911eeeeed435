import { useMemo, useState } from 'react';
import type { Camera, Viewport } from '../../core/map/camera';
import type { Coordinates } from '../../core/places/coordinates';
import { getCoverageCamera, getPlaceCamera } from '../../core/radar/radarCamera';
import { useRadarLayout } from './useRadarLayout';

interface RadarCamera {
  /** Where the map was last told to go. */
  targetCamera: Camera;
  /** What the map shows, or will show at the end of its animation. */
  viewport: Viewport;
  setCurrentCamera(camera: Camera): void;
  showPlace(): void;
  showCoverage(): void;
}

/** Centres on `place` at first, and again when it or the layout changes. */
export function useRadarCamera({ lat, lon }: Coordinates): RadarCamera {
  const { width, height, focusArea } = useRadarLayout();
  const placeCamera = useMemo(() => getPlaceCamera({ lat, lon }, focusArea), [lat, lon, focusArea]);
  const [previousPlaceCamera, setPreviousPlaceCamera] = useState(placeCamera);
  const [targetCamera, setTargetCamera] = useState(placeCamera);
  const [currentCamera, setCurrentCamera] = useState(placeCamera);
  const viewport = useMemo(
    () => ({ ...currentCamera, width, height }),
    [currentCamera, width, height],
  );

  function moveCamera(camera: Camera): void {
    // The copy also moves the map when the user has panned away from an equal target.
    setTargetCamera({ ...camera });
    setCurrentCamera(camera);
  }

  if (placeCamera !== previousPlaceCamera) {
    setPreviousPlaceCamera(placeCamera);
    moveCamera(placeCamera);
  }

  return {
    targetCamera,
    viewport,
    setCurrentCamera,
    showPlace: () => moveCamera(placeCamera),
    showCoverage: () => moveCamera(getCoverageCamera(focusArea)),
  };
}
