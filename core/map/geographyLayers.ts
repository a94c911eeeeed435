import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { MapColors } from '../services/radarMap';
import { MAX_ZOOM, MIN_ZOOM } from './camera';

export const GEOGRAPHY_SOURCE_ID = 'geography';
/** The lowest layer that is drawn above the rain. */
export const ABOVE_RAIN_LAYER_ID = 'land-line';

export function interpolateByZoom(atMinZoom: number, atMaxZoom: number): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], MIN_ZOOM, atMinZoom, MAX_ZOOM, atMaxZoom];
}

function createFillLayer(sourceLayer: string, color: string): FillLayerSpecification {
  return {
    id: `${sourceLayer}-fill`,
    type: 'fill',
    source: GEOGRAPHY_SOURCE_ID,
    'source-layer': sourceLayer,
    paint: { 'fill-color': color },
  };
}

function createLineLayer(
  sourceLayer: string,
  color: string,
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification {
  return {
    id: `${sourceLayer}-line`,
    type: 'line',
    source: GEOGRAPHY_SOURCE_ID,
    'source-layer': sourceLayer,
    layout: { 'line-join': 'round' },
    paint: { 'line-color': color, ...paint },
  };
}

export function createGeographyLayers(colors: MapColors): LayerSpecification[] {
  return [
    { id: 'sea', type: 'background', paint: { 'background-color': colors.water } },
    createFillLayer('land', colors.land),
    createFillLayer('urban_areas', colors.urbanArea),
    createLineLayer('rivers', colors.shoreline, {
      'line-width': interpolateByZoom(0.3, 1.6),
      'line-opacity': 0.6,
    }),
    createFillLayer('lakes', colors.water),
    createLineLayer('roads', colors.road, { 'line-width': interpolateByZoom(0.1, 2.2) }),
    createFillLayer('coverage_mask', colors.coverageMask),
    createLineLayer('coverage_mask', colors.border, { 'line-width': 1, 'line-opacity': 0.35 }),
    createLineLayer('land', colors.shoreline, { 'line-width': interpolateByZoom(0.5, 1.2) }),
    createLineLayer('lakes', colors.shoreline, { 'line-width': interpolateByZoom(0.2, 1) }),
    createLineLayer('state_borders', colors.border, {
      'line-width': interpolateByZoom(0.4, 1),
      'line-opacity': 0.6,
      'line-dasharray': [4, 3],
    }),
    createLineLayer('country_borders', colors.border, {
      'line-width': interpolateByZoom(0.6, 1.6),
    }),
  ];
}
