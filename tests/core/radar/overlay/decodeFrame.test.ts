import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { decodeFrame } from '../../../../core/radar/overlay/decodeFrame';
import { compressCells } from '../../../support/radarFrames';

const CROP = { top: 0, left: 0, bottom: 200, right: 200 };
const CELL_COUNT = 201 * 201;
const VALID_FRAME = compressCells(Array.from({ length: CELL_COUNT }, (_, index) => index % 97));

/** The size of the decoded buffer in bytes, or the kind of the error. */
function getDecodeOutcome(compressedCells) {
  try {
    return decodeFrame(compressedCells, CROP).buffer.byteLength;
  } catch (error) {
    return error.kind;
  }
}

it('decodes 16-bit cell values row by row', () => {
  const cells = decodeFrame(compressCells([0, 10, 1116, 258]), { ...CROP, bottom: 1, right: 1 });
  expect([...cells]).toEqual([0, 10, 1116, 258]);
});

it('accepts a frame that does not compress', () => {
  const cells = fc.sample(fc.noBias(fc.nat(65535)), { seed: 1, numRuns: CELL_COUNT });
  expect(decodeFrame(compressCells(cells), CROP)).toHaveLength(40401);
});

it('rejects a frame with too few cells', () => {
  expect(() => decodeFrame(compressCells(new Uint16Array(600)), CROP)).toThrow(
    'radar frame has 1200 bytes, expected 80802 (width=201, height=201)',
  );
});

it('rejects a frame with one cell too many', () => {
  expect(getDecodeOutcome(compressCells(new Uint16Array(CELL_COUNT + 1)))).toBe('malformed');
});

it('keeps only one surplus byte of a frame that inflates to 20 MB', () => {
  expect(() => decodeFrame(compressCells(new Uint16Array(10_000_000)), CROP)).toThrow(
    'radar frame has 80803 bytes',
  );
});

it('rejects an oversized payload before decoding it', () => {
  expect(() => decodeFrame('A'.repeat(4_000_000), CROP)).toThrow(
    'radar frame has 3000000 compressed bytes, expected at most 81826',
  );
});

it.each([
  ['empty', ''],
  ['not base64', '<html>'],
  ['not zlib', btoa('precipitation')],
])('rejects a frame that is %s', (_, compressedCells) => {
  expect(getDecodeOutcome(compressedCells)).toBe('malformed');
});

it('rejects a frame that is truncated at any position', () => {
  fc.assert(
    fc.property(fc.nat(VALID_FRAME.length - 8), (length) => {
      expect(getDecodeOutcome(VALID_FRAME.slice(0, length))).toBe('malformed');
    }),
    { seed: 1 },
  );
});

it('either rejects a frame with damaged bytes or decodes it to the expected size', () => {
  const validBytes = Buffer.from(VALID_FRAME, 'base64');
  const damageArbitrary = fc.array(fc.tuple(fc.nat(validBytes.length - 1), fc.nat(255)), {
    minLength: 1,
  });
  fc.assert(
    fc.property(damageArbitrary, (replacements) => {
      const bytes = Buffer.from(validBytes);
      for (const [index, value] of replacements) bytes[index] = value;
      expect(getDecodeOutcome(bytes.toString('base64'))).toBeOneOf(['malformed', 80803]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
