import { expect, it, jest } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { installBaseMap } from '../../../platform/map/installBaseMap';
import { getMapAssets } from '../../../platform/map/mapAssets';

jest.mock('../../../platform/map/mapAssets');

const DIRECTORY_URL = Platform.select({
  ios: 'file:///mock/cache/base-map',
  android: 'file:///mock/document/base-map',
});
const INSTALLED_URL = `${DIRECTORY_URL}/labels.pmtiles`;

function bundleAsset(content, hash) {
  const file = new File(Paths.cache, `ExponentAsset-${hash}.pmtiles`);
  file.write(content);
  const asset = { hash, downloadAsync: jest.fn(async () => ({ localUri: file.uri })) };
  jest.mocked(getMapAssets).mockReturnValue(new Map([['labels.pmtiles', asset]]));
  return asset;
}

async function installFirstVersion() {
  bundleAsset('first tiles', 'first-hash');
  return installBaseMap();
}

it('returns the directory URL without a trailing slash', async () => {
  expect(await installFirstVersion()).toBe(DIRECTORY_URL);
});

it('copies an asset under its original name', async () => {
  await installFirstVersion();
  expect(new File(INSTALLED_URL).textSync()).toBe('first tiles');
});

it('replaces a file that an app update has changed', async () => {
  await installFirstVersion();
  bundleAsset('second tiles', 'second-hash');
  await installBaseMap();
  expect(new File(INSTALLED_URL).textSync()).toBe('second tiles');
});

it('does not copy an unchanged file again', async () => {
  await installFirstVersion();
  const asset = bundleAsset('first tiles', new File(INSTALLED_URL).md5);
  await installBaseMap();
  expect(asset.downloadAsync).not.toHaveBeenCalled();
});
