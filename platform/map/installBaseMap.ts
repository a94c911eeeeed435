import type { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { getMapAssets } from './mapAssets';

async function copyAsset(asset: Asset, destination: File): Promise<void> {
  if (destination.exists && destination.md5 === asset.hash) return;
  const { localUri, uri } = await asset.downloadAsync();
  await new File(localUri ?? uri).copy(destination, { overwrite: true });
}

/**
 * Copies missing and outdated base map files to one directory and returns its URL. Bundled assets
 * have generated names, but MapLibre Native builds the glyph URLs from a template.
 */
export async function installBaseMap(): Promise<string> {
  const directory = new Directory(Paths.cache, 'base-map');
  directory.create({ idempotent: true });
  await Promise.all(
    [...getMapAssets()].map(([fileName, asset]) => copyAsset(asset, new File(directory, fileName))),
  );
  return directory.uri.replace(/\/$/, '');
}
