import { addProtocol, setWorkerUrl } from 'maplibre-gl';
import { PMTiles, Protocol, type Source } from 'pmtiles';
import { getMapAssets } from '../../platform/map/mapAssets';

const ASSET_SCHEME = 'bundle';
export const BASE_MAP_URL = `${ASSET_SCHEME}://map`;

async function fetchAsset(url: string): Promise<ArrayBuffer> {
  const asset = getMapAssets().get(url.replace(`${BASE_MAP_URL}/`, ''));
  if (!asset) throw new Error(`base map has no asset for url=${url}`);
  const response = await fetch(asset.uri);
  return response.arrayBuffer();
}

/** Loads the whole archive once, because Metro does not answer range requests. */
function createArchiveSource(url: string): Source {
  let archive: Promise<ArrayBuffer> | undefined;
  return {
    getKey: () => url,
    async getBytes(offset, length) {
      archive ??= fetchAsset(url);
      return { data: (await archive).slice(offset, offset + length) };
    },
  };
}

/** Makes the bundled base map readable for maplibre-gl at `BASE_MAP_URL`. */
export function registerBaseMapProtocols(): void {
  const tileProtocol = new Protocol();
  const archiveNames = [...getMapAssets().keys()].filter((name) => name.endsWith('.pmtiles'));
  for (const name of archiveNames) {
    tileProtocol.add(new PMTiles(createArchiveSource(`${BASE_MAP_URL}/${name}`)));
  }
  setWorkerUrl('/maplibre-gl-worker.mjs');
  addProtocol('pmtiles', tileProtocol.tile);
  addProtocol(ASSET_SCHEME, async ({ url }) => ({ data: await fetchAsset(url) }));
}
