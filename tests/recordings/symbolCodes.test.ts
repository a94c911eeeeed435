import { describe, expect, it } from 'vitest';
import { readRecording } from '../../dev/recordings';
import { SYMBOL_CODES } from '../../targets/plugin/symbolCodes';

describe('symbol images of the Apple targets', () => {
  it("are named after exactly MET Norway's codes", () => {
    const codes = JSON.parse(readRecording('met-norway/symbol-codes.json'));
    expect(new Set(SYMBOL_CODES)).toEqual(new Set(codes));
  });
});
