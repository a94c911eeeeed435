import { deflateSync, inflateSync } from 'node:zlib';
import { getCropSize, GRID_WIDTH, type GridCrop } from '../../core/radar/grid';
import { readRecording } from '../recordings';

const BYTES_PER_CELL = Uint16Array.BYTES_PER_ELEMENT;

interface WireFrame {
  timestamp: string;
  source: string;
  precipitation_5: string;
}

function cropCells(compressedCells: string, crop: GridCrop): string {
  const bytes = inflateSync(Buffer.from(compressedCells, 'base64'));
  const { width, height } = getCropSize(crop);
  const rows = Array.from({ length: height }, (_, rowOffset) => {
    const start = ((crop.top + rowOffset) * GRID_WIDTH + crop.left) * BYTES_PER_CELL;
    return bytes.subarray(start, start + width * BYTES_PER_CELL);
  });
  return deflateSync(Buffer.concat(rows)).toString('base64');
}

/** The 25 frames of a recorded run with heavy rain, as Bright Sky would send them for `crop`. */
export function cropRecordedRun(crop: GridCrop): WireFrame[] {
  const response: { radar: WireFrame[] } = JSON.parse(
    readRecording('bright-sky/radar-full-grid-20250615T1820Z.json'),
  );
  return response.radar.map((frame) => ({
    ...frame,
    precipitation_5: cropCells(frame.precipitation_5, crop),
  }));
}
