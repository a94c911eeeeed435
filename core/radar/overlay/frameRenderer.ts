import type { GridCrop } from '../grid';
import type { RadarFrame } from '../radarRun';
import { decodeFrame } from './decodeFrame';
import type { OverlayArea } from './overlayArea';
import { createIndexedImage, encodePng } from './png';
import { drawInterpolatedCells, drawNearestCells } from './resample';
import { createSampleTable, type SampleTable } from './sampleTable';
import { waitForTimeout } from './waitForTimeout';

/** Frames of one timeline can come from requests for different crops. */
export interface CroppedFrame extends RadarFrame {
  crop: GridCrop;
}

/** Resolves to a PNG in Web Mercator. Rejects with a `RequestError` for a damaged frame. */
export type FrameRenderer = (frame: CroppedFrame) => Promise<Uint8Array<ArrayBuffer>>;

/** The renderer splits each frame into two similar tasks, so that touches are not blocked. */
export function createFrameRenderer(area: OverlayArea, colors: readonly string[]): FrameRenderer {
  const tablesByCrop = new Map<GridCrop, SampleTable>();
  const drawCells = area.isInterpolated ? drawInterpolatedCells : drawNearestCells;

  function getSampleTable(crop: GridCrop): SampleTable {
    const table = tablesByCrop.get(crop) ?? createSampleTable(area, crop);
    tablesByCrop.set(crop, table);
    return table;
  }

  return async function renderFrame({ compressedCells, crop }) {
    await waitForTimeout(0);
    const cells = decodeFrame(compressedCells, crop);
    await waitForTimeout(0);
    const image = createIndexedImage(area.width, area.height);
    drawCells(image.pixels, cells, getSampleTable(crop));
    return encodePng(image, colors);
  };
}
