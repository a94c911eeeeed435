import type {
  CircleLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, Point } from 'geojson';
import type { MapColors, MapMarker } from '../services/radarMap';
import { BOLD_LABEL_FONT, removeUnsupportedCharacters } from './glyphs';
import { createLabelPaint } from './labelLayers';

export const MARKER_SOURCE_ID = 'marker';

export function createMarkerFeature({ lat, lon, label }: MapMarker): Feature<Point> {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties: { label: removeUnsupportedCharacters(label) },
  };
}

export function createMarkerLayers(
  colors: MapColors,
): (CircleLayerSpecification | SymbolLayerSpecification)[] {
  return [
    {
      id: 'marker-halo',
      type: 'circle',
      source: MARKER_SOURCE_ID,
      paint: { 'circle-radius': 17, 'circle-color': colors.marker, 'circle-opacity': 0.28 },
    },
    {
      id: 'marker-dot',
      type: 'circle',
      source: MARKER_SOURCE_ID,
      paint: {
        'circle-radius': 6.5,
        'circle-color': colors.marker,
        'circle-stroke-color': colors.markerOutline,
        'circle-stroke-width': 3,
      },
    },
    {
      id: 'marker-label',
      type: 'symbol',
      source: MARKER_SOURCE_ID,
      layout: {
        'text-field': ['get', 'label'],
        'text-font': [BOLD_LABEL_FONT],
        'text-size': 15,
        'text-anchor': 'top',
        'text-offset': [0, 1.15],
        // Overlaps the base map's label of the same town, which collision detection then hides.
        'text-padding': 8,
      },
      paint: createLabelPaint(colors.label, colors.labelHalo),
    },
  ];
}
