import { strToU8, zlibSync } from 'fflate';
import { sum } from '../../math';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const BIT_DEPTH = 4;
const INDEXED_COLOR_TYPE = 3;
const CRC_POLYNOMIAL = 0xedb88320;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? CRC_POLYNOMIAL ^ (crc >>> 1) : crc >>> 1;
  return crc;
});

export interface IndexedImage {
  /** Even, so that each row fills whole bytes. */
  width: number;
  height: number;
  /** Two colour indices per byte, the left one in the high bits. This halves the checksum work. */
  pixels: Uint8Array;
}

export function createIndexedImage(width: number, height: number): IndexedImage {
  return { width, height, pixels: new Uint8Array((width * height) / 2) };
}

function computeCrc(bytes: Uint8Array): number {
  const { length } = bytes;
  let crc = -1;
  for (let index = 0; index < length; index++) {
    crc = (CRC_TABLE[(crc ^ (bytes[index] ?? 0)) & 0xff] ?? 0) ^ (crc >>> 8);
  }
  return ~crc;
}

function encodeUint32(value: number): number[] {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}

function concatenateBytes(parts: readonly ArrayLike<number>[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(sum(parts.map((part) => part.length)));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

function encodeChunk(type: string, data: ArrayLike<number>): Uint8Array {
  const body = concatenateBytes([strToU8(type), data]);
  return concatenateBytes([encodeUint32(data.length), body, encodeUint32(computeCrc(body))]);
}

function parseHexColor(color: string): number[] {
  return [1, 3, 5].map((start) => parseInt(color.slice(start, start + 2), 16));
}

/** Colour index 0 is transparent; `colors` holds "#RRGGBB" for the indices from 1. */
export function encodePng(image: IndexedImage, colors: readonly string[]): Uint8Array<ArrayBuffer> {
  const { width, height, pixels } = image;
  const rowLength = width / 2;
  // Each scanline starts with its filter type, here 0 for none.
  const scanlines = new Uint8Array((rowLength + 1) * height);
  for (let row = 0; row < height; row++) {
    scanlines.set(
      pixels.subarray(row * rowLength, (row + 1) * rowLength),
      row * (rowLength + 1) + 1,
    );
  }
  const size = [...encodeUint32(width), ...encodeUint32(height)];
  return concatenateBytes([
    SIGNATURE,
    encodeChunk('IHDR', [...size, BIT_DEPTH, INDEXED_COLOR_TYPE, 0, 0, 0]),
    encodeChunk('PLTE', ['#000000', ...colors].flatMap(parseHexColor)),
    encodeChunk('tRNS', [0]),
    // The file is local and short-lived, so compression would only cost time.
    encodeChunk('IDAT', zlibSync(scanlines, { level: 0 })),
    encodeChunk('IEND', []),
  ]);
}
