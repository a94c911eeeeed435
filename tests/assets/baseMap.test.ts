import { readdirSync, readFileSync, statSync } from 'node:fs';
import { FileSource, PMTiles } from 'pmtiles';
import { expect, it } from 'vitest';
import { BOLD_LABEL_FONT, GLYPH_RANGE_STARTS, LABEL_FONT } from '../../core/map/glyphs';
import { createMapStyle } from '../../core/map/mapStyle';
import { projectToMercator } from '../../core/map/mercator';
import { sum } from '../../core/math';
import { MAP_COLORS } from '../../ui/radar/mapColors';
import { MUNICH, NEW_YORK } from '../support/factories';

const MAP_DIRECTORY = 'assets/map';

function openArchive(name) {
  return new PMTiles(new FileSource(new File([readFileSync(`${MAP_DIRECTORY}/${name}.pmtiles`)], name)));
}

/** A vector tile stores its strings as plain UTF-8. */
async function readLabelTileText(coordinates, zoom) {
  const { x, y } = projectToMercator(coordinates);
  const tile = await openArchive('labels').getZxy(zoom, Math.floor(x * 2 ** zoom), Math.floor(y * 2 ** zoom));
  return Buffer.from(tile.data).toString();
}

it('is at most 8 MB', () => {
  const sizes = readdirSync(MAP_DIRECTORY).map((name) => statSync(`${MAP_DIRECTORY}/${name}`).size);
  expect(sum(sizes)).toBeLessThanOrEqual(8_000_000);
});

it.each([LABEL_FONT, BOLD_LABEL_FONT])('has every glyph range of %s', (font) => {
  const fileNames = GLYPH_RANGE_STARTS.map((start) => `${font}-${start}-${start + 255}.pbf`);
  expect(readdirSync(MAP_DIRECTORY)).toEqual(expect.arrayContaining(fileNames));
});

it.each(['geography', 'labels'])('has exactly the %s layers that the style draws', async (source) => {
  const styleLayers = createMapStyle('', MAP_COLORS.light, 'en').layers.filter((layer) => layer.source === source);
  const metadata = await openArchive(source).getMetadata();
  expect(new Set(metadata.vector_layers.map((layer) => layer.id))).toEqual(new Set(styleLayers.map((layer) => layer['source-layer'])));
});

it.each([
  ['Munich', MUNICH],
  ['München', MUNICH],
  ['New York', NEW_YORK],
  ['Sydney', { lat: -33.868, lon: 151.207 }],
])('names %s at the initial zoom', async (name, coordinates) => {
  expect(await readLabelTileText(coordinates, 6)).toContain(name);
});
