import { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { MAX_ZOOM, MIN_ZOOM, toCameraOptions, type Camera } from '../../core/map/camera';
import type { RadarMapProps } from '../../core/services/radarMap';
import { registerBaseMapProtocols } from './baseMapProtocols';
import { createBrowserMapStyle } from './browserMapStyle';

/** Hidden images are added in batches; larger ones in browser tests, which draw without a GPU. */
const IMAGE_DEBOUNCE_MS = navigator.webdriver ? 1500 : 100;

const CONTAINER_STYLE = {
  position: 'absolute',
  inset: 0,
  overflow: 'hidden',
  touchAction: 'none',
} as const;

function createMap(container: HTMLElement, camera: Camera): MapLibreMap {
  registerBaseMapProtocols();
  const map = new MapLibreMap({
    container,
    style: { version: 8, sources: {}, layers: [] },
    ...toCameraOptions(camera),
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    dragRotate: false,
    touchPitch: false,
    attributionControl: false,
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();
  // Browser tests wait for `data-idle` before they take a screenshot.
  map.on('render', () => container.setAttribute('data-idle', 'false'));
  map.on('idle', () => container.setAttribute('data-idle', 'true'));
  return map;
}

export function BrowserRadarMap({
  colors,
  language,
  targetCamera,
  cameraAnimationMs,
  marker,
  images,
  visibleImageId,
  onCameraChange,
}: RadarMapProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const getTargetCamera = useEffectEvent(() => targetCamera);
  const reportCamera = useEffectEvent((map: MapLibreMap) => {
    const { lat, lng } = map.getCenter().wrap();
    onCameraChange({ center: { lat, lon: lng }, zoom: map.getZoom() });
  });

  const applyStyle = useEffectEvent(() => {
    // maplibre-gl applies only the difference from the current style.
    const style = createBrowserMapStyle({ colors, language, marker, images, visibleImageId });
    loadedMap?.setStyle(style, { validate: false });
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createMap(containerRef.current, getTargetCamera());
    map.on('style.load', () => setLoadedMap(map));
    map.on('moveend', () => reportCamera(map));
    return () => map.remove();
  }, []);

  useEffect(() => applyStyle(), [loadedMap, colors, language, marker, visibleImageId]);

  useEffect(() => {
    const timer = setTimeout(applyStyle, IMAGE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [images]);

  useEffect(() => {
    loadedMap?.easeTo({ ...toCameraOptions(targetCamera), duration: cameraAnimationMs });
  }, [loadedMap, targetCamera, cameraAnimationMs]);

  return <div ref={containerRef} data-testid="radar-map" style={CONTAINER_STYLE} />;
}
