import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Language } from '../i18n/locale';
import type { MapColors } from '../services/radarMap';
import { interpolateByZoom } from './geographyLayers';
import { BOLD_LABEL_FONT, LABEL_FONT } from './glyphs';

export const LABEL_SOURCE_ID = 'labels';

export function createLabelPaint(
  color: string,
  haloColor: string,
): SymbolLayerSpecification['paint'] {
  return { 'text-color': color, 'text-halo-color': haloColor, 'text-halo-width': 1.6 };
}

/** A town's `rank` is 1 from 500,000 people, 2 from 50,000, and 3 below. */
function selectByRank(first: number, second: number, third: number): ExpressionSpecification {
  return ['step', ['get', 'rank'], first, 2, second, 3, third];
}

/** Each zoom level's tiles hold only the labels that fit, so the layers need no zoom filter. */
export function createLabelLayers(colors: MapColors, language: Language): LayerSpecification[] {
  const name: ExpressionSpecification = ['coalesce', ['get', `name_${language}`], ['get', 'name']];
  return [
    {
      id: 'town-dots',
      type: 'circle',
      source: LABEL_SOURCE_ID,
      'source-layer': 'towns',
      paint: {
        'circle-radius': selectByRank(2.6, 2.1, 1.7),
        'circle-color': colors.label,
        'circle-stroke-color': colors.labelHalo,
        'circle-stroke-width': 1,
      },
    },
    {
      id: 'country-labels',
      type: 'symbol',
      source: LABEL_SOURCE_ID,
      'source-layer': 'countries',
      layout: {
        'text-field': name,
        'text-font': [BOLD_LABEL_FONT],
        'text-size': interpolateByZoom(10, 14),
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.12,
        'text-max-width': 8,
      },
      paint: createLabelPaint(colors.secondaryLabel, colors.labelHalo),
    },
    {
      id: 'town-labels',
      type: 'symbol',
      source: LABEL_SOURCE_ID,
      'source-layer': 'towns',
      layout: {
        'text-field': name,
        'text-font': [LABEL_FONT],
        'text-size': selectByRank(13.5, 12, 11),
        'text-anchor': 'top',
        'text-offset': [0, 0.35],
        'symbol-sort-key': ['get', 'rank'],
      },
      paint: createLabelPaint(colors.label, colors.labelHalo),
    },
  ];
}
