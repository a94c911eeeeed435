import type { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { getMapAssets } from './mapAssets';

/** Android can clear the cache while the map is mounted; iOS would back up the documents. */
function getParentDirectory(): Directory {
  return Platform.OS === 'android' ? Paths.document : Paths.cache;
}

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
  const directory = new Directory(getParentDirectory(), 'base-map');
  directory.create({ idempotent: true });
  await Promise.all(
    [...getMapAssets()].map(([fileName, asset]) => copyAsset(asset, new File(directory, fileName))),
  );
  return directory.uri.replace(/\/$/, '');
}
