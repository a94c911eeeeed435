import { describe, expect, it } from 'vitest';
import { createSymbolCatalog } from '../../../targets/plugin/symbolAssets';

function readCloudFile(platform, fileName) {
  const path = `WeatherSymbols.xcassets/cloudy.imageset/${fileName}`;
  return createSymbolCatalog(platform).find((file) => file.path === path)?.contents;
}

describe('createSymbolCatalog', () => {
  it('has an image for each of the 83 codes and a fallback', () => {
    const paths = createSymbolCatalog('watchOS').map((file) => file.path);
    expect(new Set(paths.filter((path) => path.endsWith('.svg'))).size).toBe(84);
  });

  it('selects the dark image by appearance on iOS', () => {
    expect(JSON.parse(readCloudFile('iOS', 'Contents.json')).images).toEqual([
      { filename: 'light.svg', idiom: 'universal' },
      {
        filename: 'dark.svg',
        idiom: 'universal',
        appearances: [{ appearance: 'luminosity', value: 'dark' }],
      },
    ]);
  });

  it('makes the dark image the only one on watchOS', () => {
    expect(JSON.parse(readCloudFile('watchOS', 'Contents.json')).images).toEqual([
      { filename: 'dark.svg', idiom: 'universal' },
    ]);
  });

  it('colours an image from its palette', () => {
    expect(readCloudFile('iOS', 'dark.svg')).toContain('fill="#B9C8DA"');
  });
});
