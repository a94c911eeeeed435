import { unzlibSync } from 'fflate';
import { RequestError } from '../../http/requestError';
import { getFrameByteLength, toFrameCells } from '../frameCells';
import type { GridCrop } from '../grid';

/** Room for the zlib header, block headers and checksum of a frame that does not compress. */
const MAX_ZLIB_OVERHEAD_BYTES = 1024;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

function decodeBase64(text: string): Uint8Array {
  const binary = atob(text);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

function inflateFrame(compressedCells: string, maxByteLength: number): Uint8Array {
  try {
    return unzlibSync(decodeBase64(compressedCells), { out: new Uint8Array(maxByteLength) });
  } catch (error) {
    throw new RequestError(
      'malformed',
      `radar frame is not a base64 zlib stream (${String(error)})`,
    );
  }
}

/** Allocates in proportion to the size of `crop`, whatever `compressedCells` contains. */
export function decodeFrame(compressedCells: string, crop: GridCrop): Uint16Array {
  const expectedLength = getFrameByteLength(crop);
  const compressedLength = Math.floor(compressedCells.length * BYTES_PER_BASE64_CHARACTER);
  const maxCompressedLength = expectedLength + MAX_ZLIB_OVERHEAD_BYTES;
  if (compressedLength > maxCompressedLength) {
    throw new RequestError(
      'malformed',
      `radar frame has ${compressedLength} compressed bytes, expected at most ${maxCompressedLength}`,
    );
  }
  // fflate cuts its output at the end of the buffer; one spare byte reveals an oversized frame.
  return toFrameCells(inflateFrame(compressedCells, expectedLength + 1), crop);
}
