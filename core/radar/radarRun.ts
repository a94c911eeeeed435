import type { Timestamp } from '../time/duration';
import type { GridCrop } from './grid';

export interface RadarFrame {
  time: Timestamp;
  isNowcast: boolean;
  /** Base64 of a zlib stream of little-endian 16-bit cell values, row by row. */
  compressedCells: string;
}

export interface RadarRun {
  /** Time of the newest run among `frames`. */
  runTime: Timestamp;
  crop: GridCrop;
  frames: RadarFrame[];
}
