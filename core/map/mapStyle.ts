import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Language } from '../i18n/locale';
import type { MapColors } from '../services/radarMap';
import { createGeographyLayers, GEOGRAPHY_SOURCE_ID } from './geographyLayers';
import { createLabelLayers, LABEL_SOURCE_ID } from './labelLayers';

/** `directoryUrl` is where the map can read the files of assets/map, without a trailing slash. */
export function createMapStyle(
  directoryUrl: string,
  colors: MapColors,
  language: Language,
): StyleSpecification {
  return {
    version: 8,
    glyphs: `${directoryUrl}/{fontstack}-{range}.pbf`,
    sources: {
      [GEOGRAPHY_SOURCE_ID]: { type: 'vector', url: `pmtiles://${directoryUrl}/geography.pmtiles` },
      [LABEL_SOURCE_ID]: { type: 'vector', url: `pmtiles://${directoryUrl}/labels.pmtiles` },
    },
    layers: [...createGeographyLayers(colors), ...createLabelLayers(colors, language)],
  };
}
