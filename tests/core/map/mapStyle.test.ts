import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { expect, it } from 'vitest';
import { ABOVE_RAIN_LAYER_ID } from '../../../core/map/geographyLayers';
import { createMapStyle } from '../../../core/map/mapStyle';
import { MAP_COLORS } from '../../../ui/radar/mapColors';

const style = createMapStyle('file:///map', MAP_COLORS.light, 'en');

it.each(['light', 'dark'])('is a valid MapLibre style in %s', (scheme) => {
  expect(validateStyleMin(createMapStyle('file:///map', MAP_COLORS[scheme], 'de'))).toEqual([]);
});

it('refers to no remote resource', () => {
  expect(JSON.stringify(style)).not.toContain('http');
});

it('draws borders and names above the rain', () => {
  const layerIds = style.layers.map((layer) => layer.id);
  expect(layerIds.slice(layerIds.indexOf(ABOVE_RAIN_LAYER_ID))).toEqual(
    expect.arrayContaining(['country_borders-line', 'state_borders-line', 'town-labels']),
  );
});
