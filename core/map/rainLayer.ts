import type {
  ImageSourceSpecification,
  RasterLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Bounds } from './bounds';

/** Roads and lakes stay faintly visible, and the colours still match the legend. */
const RAIN_OPACITY = 0.88;

/** Clockwise from the north-west corner. */
export function getImageCorners(bounds: Bounds): ImageSourceSpecification['coordinates'] {
  const { west, south, east, north } = bounds;
  return [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
}

export function createRainLayer(imageId: string, isVisible: boolean): RasterLayerSpecification {
  return {
    id: `${imageId}-raster`,
    type: 'raster',
    source: imageId,
    paint: {
      'raster-opacity': isVisible ? RAIN_OPACITY : 0,
      // A cross-fade of two translucent frames would flicker on every step.
      'raster-opacity-transition': { duration: 0, delay: 0 },
      'raster-fade-duration': 0,
    },
  };
}
