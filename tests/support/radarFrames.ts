import { deflateSync, inflateSync } from 'node:zlib';
import { projectToMercator, unprojectFromMercator } from '../../core/map/mercator';
import { sum } from '../../core/math';
import { getCropSize } from '../../core/radar/grid';
import { createFrameRenderer } from '../../core/radar/overlay/frameRenderer';
import { selectOverlayArea } from '../../core/radar/overlay/overlayArea';
import { PALETTES } from '../../theme/palettes';
import { MUNICH } from './factories';

export const RAIN_COLORS = PALETTES.light.radarClasses;

/** A phone screen, by default centred on Munich at the initial zoom. */
export function createViewport(overrides = {}) {
  return { center: MUNICH, zoom: 6.3, width: 390, height: 844, ...overrides };
}

export const GERMANY_VIEWPORT = createViewport({ center: { lat: 51.2, lon: 10.4 }, zoom: 4 });

export function compressCells(cells) {
  return deflateSync(Uint16Array.from(cells)).toString('base64');
}

export function readPngChunks(png) {
  const bytes = Buffer.from(png);
  const chunks = {};
  for (let offset = 8; offset < bytes.length;) {
    const end = offset + 8 + bytes.readUInt32BE(offset);
    const type = bytes.toString('ascii', offset + 4, offset + 8);
    chunks[type] = { data: bytes.subarray(offset + 8, end), crc: bytes.readUInt32BE(end) };
    offset = end + 4;
  }
  return chunks;
}

/** The rows of an unfiltered 4-bit PNG, with one hexadecimal digit per colour index. */
export function readPngRows(png) {
  const { IHDR, IDAT } = readPngChunks(png);
  const stride = IHDR.data.readUInt32BE(0) / 2 + 1;
  const scanlines = inflateSync(IDAT.data);
  return Array.from({ length: IHDR.data.readUInt32BE(4) }, (_, y) =>
    scanlines.toString('hex', y * stride + 1, (y + 1) * stride),
  );
}

/** The coloured pixels, located as a map does that stretches the image between its corners. */
export function readWetPixels(png, { west, south, east, north }) {
  const rows = readPngRows(png);
  const topY = projectToMercator({ lat: north, lon: 0 }).y;
  const bottomY = projectToMercator({ lat: south, lon: 0 }).y;
  return rows.flatMap((row, y) => {
    const { lat } = unprojectFromMercator({
      x: 0,
      y: topY + ((bottomY - topY) * (y + 0.5)) / rows.length,
    });
    return [...row.matchAll(/[^0]/g)].map((match) => ({
      lat,
      lon: west + ((east - west) * (match.index + 0.5)) / row.length,
      rainClass: Number(match[0]),
    }));
  });
}

export function getCentroid(pixels) {
  return {
    lat: sum(pixels.map((pixel) => pixel.lat)) / pixels.length,
    lon: sum(pixels.map((pixel) => pixel.lon)) / pixels.length,
  };
}

/** Renders a frame with a single wet cell for `viewport` and returns the coloured pixels. */
export async function renderWetCell({ row, column, value = 10 }, viewport) {
  const area = selectOverlayArea(viewport, null);
  const { crop } = area;
  const { width, height } = getCropSize(crop);
  const cells = new Uint16Array(width * height);
  cells[(row - crop.top) * width + column - crop.left] = value;
  const png = await createFrameRenderer(
    area,
    RAIN_COLORS,
  )({ crop, compressedCells: compressCells(cells) });
  return readWetPixels(png, area.bounds);
}
