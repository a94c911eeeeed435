import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import { findSyntaxErrorLines, listSwiftFiles } from './swiftSyntax';

describe('Swift syntax', () => {
  it('reports the line of an unclosed call', () => {
    assert.deepEqual(findSyntaxErrorLines('let a = 1\nlet b = max(a, 2'), [2]);
  });

  it('is valid in every file', () => {
    const filePaths = ['Package.swift', ...listSwiftFiles('modules', 'targets', 'tests/swift')];
    const errorLocations = filePaths.flatMap((filePath) =>
      findSyntaxErrorLines(readFileSync(filePath, 'utf8')).map((line) => `${filePath}:${line}`),
    );
    assert.deepEqual(errorLocations, []);
  });
});
