import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { ABOVE_RAIN_LAYER_ID } from '../../core/map/geographyLayers';
import { createMapStyle } from '../../core/map/mapStyle';
import {
  createMarkerFeature,
  createMarkerLayers,
  MARKER_SOURCE_ID,
} from '../../core/map/markerLayers';
import { createRainLayer, getImageCorners } from '../../core/map/rainLayer';
import type { RadarMapProps } from '../../core/services/radarMap';
import { BASE_MAP_URL } from './baseMapProtocols';

type MapContent = Pick<
  RadarMapProps,
  'colors' | 'language' | 'marker' | 'images' | 'visibleImageId'
>;

/** The base style plus the sources and layers that the native map mounts as components. */
export function createBrowserMapStyle(content: MapContent): StyleSpecification {
  const { colors, language, marker, images, visibleImageId } = content;
  const style = createMapStyle(BASE_MAP_URL, colors, language);

  for (const { id, url, bounds } of images) {
    style.sources[id] = { type: 'image', url, coordinates: getImageCorners(bounds) };
    const layerIndex = style.layers.findIndex((layer) => layer.id === ABOVE_RAIN_LAYER_ID);
    style.layers.splice(layerIndex, 0, createRainLayer(id, id === visibleImageId));
  }
  style.sources[MARKER_SOURCE_ID] = { type: 'geojson', data: createMarkerFeature(marker) };
  style.layers.push(...createMarkerLayers(colors));
  // A transition would redraw the map continuously after every added frame.
  return { ...style, transition: { duration: 0, delay: 0 } };
}
