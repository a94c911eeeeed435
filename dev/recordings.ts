import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Resolves a file of recorded provider data, such as "met-norway/symbol-codes.json". */
export function getRecordingPath(relativePath: string): string {
  const directory = process.env.RECORDINGS_DIR;
  if (!directory) throw new Error('RECORDINGS_DIR must name the directory of provider recordings');
  return path.resolve(directory, relativePath);
}

export function readRecording(relativePath: string): string {
  return readFileSync(getRecordingPath(relativePath), 'utf8');
}
