import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Feature, FeatureCollection } from 'geojson';
import { MIN_ZOOM } from '../../core/map/camera';

const MAX_OUTPUT_BYTES = 500_000_000;

export interface TileLayer {
  /** The style's `source-layer`. Layers with the same name are merged. */
  name: string;
  features: Feature[];
  minZoom?: number;
  maxZoom?: number;
}

function runOgr2ogr(parameters: string[]): string {
  return execFileSync('ogr2ogr', parameters, { encoding: 'utf8', maxBuffer: MAX_OUTPUT_BYTES });
}

/** Runs a SpatiaLite query in which each shapefile of `directory` is a table. */
export function queryShapefiles(directory: string, sql: string): Feature[] {
  const query = ['-dialect', 'sqlite', '-sql', sql];
  const json = runOgr2ogr([
    '-f',
    'GeoJSON',
    '/vsistdout/',
    directory,
    '-explodecollections',
    ...query,
  ]);
  return (JSON.parse(json) as FeatureCollection).features.filter((feature) => feature.geometry);
}

export function writeTileArchive(outputPath: string, layers: TileLayer[], maxZoom: number): void {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'base-map-'));
  const geoJsonPath = path.join(temporaryDirectory, 'layer.geojson');
  const geoPackagePath = path.join(temporaryDirectory, 'layers.gpkg');
  const layerConfig: Record<string, object> = {};

  for (const [index, layer] of layers.entries()) {
    const tableName = `layer_${index}`;
    const collection: FeatureCollection = { type: 'FeatureCollection', features: layer.features };
    writeFileSync(geoJsonPath, JSON.stringify(collection));
    runOgr2ogr(['-f', 'GPKG', '-append', '-nln', tableName, geoPackagePath, geoJsonPath]);
    layerConfig[tableName] = {
      target_name: layer.name,
      minzoom: layer.minZoom ?? MIN_ZOOM,
      maxzoom: layer.maxZoom ?? maxZoom,
    };
  }

  const options = [
    `MINZOOM=${MIN_ZOOM}`,
    `MAXZOOM=${maxZoom}`,
    // MapLibre's own resolution, 16 units a point; the last level is magnified up to 8 times.
    'EXTENT=8192',
    'SIMPLIFICATION=8',
    'SIMPLIFICATION_MAX_ZOOM=1',
    `CONF=${JSON.stringify(layerConfig)}`,
  ].flatMap((option) => ['-dsco', option]);
  rmSync(outputPath, { force: true });
  runOgr2ogr(['-f', 'PMTiles', outputPath, geoPackagePath, ...options]);
  rmSync(temporaryDirectory, { recursive: true });
}
