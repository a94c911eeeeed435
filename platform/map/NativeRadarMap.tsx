import {
  Camera,
  GeoJSONSource,
  ImageSource,
  Layer,
  Map as MapView,
  type CameraRef,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import type { NativeSyntheticEvent } from 'react-native';
import { MAX_ZOOM, MIN_ZOOM, toCameraOptions } from '../../core/map/camera';
import { ABOVE_RAIN_LAYER_ID } from '../../core/map/geographyLayers';
import { createMapStyle } from '../../core/map/mapStyle';
import {
  createMarkerFeature,
  createMarkerLayers,
  MARKER_SOURCE_ID,
} from '../../core/map/markerLayers';
import { createRainLayer, getImageCorners } from '../../core/map/rainLayer';
import type { OverlayImage, RadarMapProps } from '../../core/services/radarMap';
import { installBaseMap } from './installBaseMap';

interface RainImageProps {
  image: OverlayImage;
  isVisible: boolean;
}

const RainImage = memo(function RainImage({ image, isVisible }: RainImageProps): ReactElement {
  return (
    <ImageSource id={image.id} url={image.url} coordinates={getImageCorners(image.bounds)}>
      <Layer {...createRainLayer(image.id, isVisible)} beforeId={ABOVE_RAIN_LAYER_ID} />
    </ImageSource>
  );
});

const PlaceMarker = memo(function PlaceMarker({
  marker,
  colors,
}: Pick<RadarMapProps, 'marker' | 'colors'>): ReactElement {
  return (
    <GeoJSONSource id={MARKER_SOURCE_ID} data={createMarkerFeature(marker)}>
      {createMarkerLayers(colors).map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

/** Null until the files are in place. A failure goes to the nearest error boundary. */
function useBaseMapUrl(): string | null {
  const [result, setResult] = useState<{ url: string | null; error?: unknown }>({ url: null });
  useEffect(() => {
    installBaseMap().then(
      (url) => setResult({ url }),
      (error: unknown) => setResult({ url: null, error }),
    );
  }, []);
  if (result.error) throw result.error;
  return result.url;
}

export function NativeRadarMap({
  colors,
  language,
  targetCamera,
  cameraAnimationMs,
  marker,
  images,
  visibleImageId,
  onCameraChange,
}: RadarMapProps): ReactElement | null {
  const cameraRef = useRef<CameraRef>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const baseMapUrl = useBaseMapUrl();
  const mapStyle = useMemo(
    () => (baseMapUrl === null ? null : createMapStyle(baseMapUrl, colors, language)),
    [baseMapUrl, colors, language],
  );

  useEffect(() => {
    // The native camera ignores commands until it is attached to a loaded map.
    if (!isMapReady) return;
    cameraRef.current?.easeTo({ ...toCameraOptions(targetCamera), duration: cameraAnimationMs });
  }, [isMapReady, targetCamera, cameraAnimationMs]);

  function reportCamera({ nativeEvent }: NativeSyntheticEvent<ViewStateChangeEvent>): void {
    // Earlier events describe MapLibre's default camera.
    if (!isMapReady) return;
    const [lon, lat] = nativeEvent.center;
    onCameraChange({ center: { lat, lon }, zoom: nativeEvent.zoom });
  }

  if (mapStyle === null) return null;
  return (
    <MapView
      testID="radar-map"
      mapStyle={mapStyle}
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      compass={false}
      onDidFinishLoadingStyle={() => setIsMapReady(true)}
      onRegionDidChange={reportCamera}
    >
      <Camera
        ref={cameraRef}
        initialViewState={toCameraOptions(targetCamera)}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      <PlaceMarker marker={marker} colors={colors} />
      {images.map((image) => (
        <RainImage key={image.id} image={image} isVisible={image.id === visibleImageId} />
      ))}
    </MapView>
  );
}
