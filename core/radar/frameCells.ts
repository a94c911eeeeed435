import { RequestError } from '../http/requestError';
import { getCropSize, type GridCrop } from './grid';

export function getFrameByteLength(crop: GridCrop): number {
  const { width, height } = getCropSize(crop);
  return width * height * Uint16Array.BYTES_PER_ELEMENT;
}

/**
 * A view of an inflated frame as cell values, row by row. `bytes` must start at an even offset.
 * The wire format is little-endian, like every supported processor.
 */
export function toFrameCells(bytes: Uint8Array, crop: GridCrop): Uint16Array {
  const { width, height } = getCropSize(crop);
  const expectedLength = getFrameByteLength(crop);
  if (bytes.length !== expectedLength) {
    throw new RequestError(
      'malformed',
      `radar frame has ${bytes.length} bytes, expected ${expectedLength} ` +
        `(width=${width}, height=${height})`,
    );
  }
  return new Uint16Array(bytes.buffer, bytes.byteOffset, width * height);
}
