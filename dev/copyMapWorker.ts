import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

// maplibre-gl loads its worker by URL, so Metro must serve these files unbundled.
const WORKER_FILES = ['maplibre-gl-worker.mjs', 'maplibre-gl-shared.mjs'];
const outputDirectory = path.join(__dirname, 'public');

mkdirSync(outputDirectory, { recursive: true });
for (const fileName of WORKER_FILES) {
  copyFileSync(
    require.resolve(`maplibre-gl/dist/${fileName}`),
    path.join(outputDirectory, fileName),
  );
}
