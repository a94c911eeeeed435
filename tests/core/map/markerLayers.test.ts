import { expect, it } from 'vitest';
import { createMarkerFeature } from '../../../core/map/markerLayers';

it.each([
  ['Łódź – Oma’s', 'Łódź – Oma’s'],
  ['Garden 🌧', 'Garden'],
  ['Дача', ''],
])('labels "%s" as "%s", which needs only bundled glyph ranges', (label, expected) => {
  expect(createMarkerFeature({ lat: 48, lon: 11, label }).properties.label).toBe(expected);
});
