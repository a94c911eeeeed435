/** Checks the production bundles that `expo export --source-maps` wrote to dist/. */
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist';
const MAX_BYTECODE_BYTES = 6_000_000;
const FORBIDDEN_SOURCE =
  /^\/?(dev|tests|bench|scripts|server)\/|node_modules\/(maplibre-gl|react-native-web|react-native-reanimated)\//;

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const { fileMetadata } = readJson<ExportMetadata>(path.join(EXPORT_DIRECTORY, 'metadata.json'));

for (const platform of ['ios', 'android'] as const) {
  const bundlePath = path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const byteCount = statSync(bundlePath).size;

  assert(
    sources.includes('/createApp.tsx'),
    `${platform} source map must list paths from the project root`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
  );
  assert(
    byteCount <= MAX_BYTECODE_BYTES,
    `${platform} bytecode has ${byteCount} bytes, expected at most ${MAX_BYTECODE_BYTES}`,
  );
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode from ${sources.length} production modules`,
  );
}
