import { crc32 } from 'node:zlib';
import { expect, it } from 'vitest';
import { encodePng } from '../../../../core/radar/overlay/png';
import { readPngChunks, readPngRows } from '../../../support/radarFrames';

function createPng() {
  const image = { width: 4, height: 2, pixels: Uint8Array.of(0x12, 0x00, 0x00, 0x02) };
  return encodePng(image, ['#BFE9F8', '#4A0B45']);
}

it('starts with the PNG signature', () => {
  expect(Buffer.from(createPng()).toString('hex', 0, 8)).toBe('89504e470d0a1a0a');
});

it('stores the colour index of each pixel', () => {
  expect(readPngRows(createPng())).toEqual(['1200', '0002']);
});

it('lists the colours after the entry for dry pixels', () => {
  expect(readPngChunks(createPng()).PLTE.data.toString('hex')).toBe('000000bfe9f84a0b45');
});

it('makes only colour index 0 transparent', () => {
  expect([...readPngChunks(createPng()).tRNS.data]).toEqual([0]);
});

it.each(['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND'])('gives the %s chunk a valid checksum', (type) => {
  const { data, crc } = readPngChunks(createPng())[type];
  expect(crc).toBe(crc32(Buffer.concat([Buffer.from(type), data])));
});
