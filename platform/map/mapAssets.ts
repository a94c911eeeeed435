import { Asset } from 'expo-asset';

/** The base map's tile archives and glyph ranges by file name. */
export function getMapAssets(): Map<string, Asset> {
  const context = require.context('../../assets/map', false, /\.(pmtiles|pbf)$/);
  return new Map(
    context.keys().map((key) => [key.replace('./', ''), Asset.fromModule(context<number>(key))]),
  );
}
