import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '../../core/i18n/locale';
import { FONT_FAMILIES } from '../../theme/typography';
import { buildGallerySnapshot } from './gallerySnapshot';
import { createSymbolCatalog, type ApplePlatform, type ResourceFile } from './symbolAssets';

const FONT_DIRECTORY = path.dirname(require.resolve('@expo-google-fonts/figtree/package.json'));

function readFont(family: string): ResourceFile {
  const weight = family.replace('Figtree_', '');
  const fileName = `${family}.ttf`;
  return { path: fileName, contents: readFileSync(path.join(FONT_DIRECTORY, weight, fileName)) };
}

/** Writes the fonts, the weather symbols and the example for the widget gallery. */
export function writeResources(outputDirectory: string, platform: ApplePlatform): void {
  const files: ResourceFile[] = [
    ...Object.values(FONT_FAMILIES).map(readFont),
    ...createSymbolCatalog(platform),
    ...LANGUAGES.map((language) => ({
      path: `gallery-${language}.json`,
      contents: JSON.stringify(buildGallerySnapshot(language)),
    })),
  ];
  for (const file of files) {
    const filePath = path.join(outputDirectory, file.path);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, file.contents);
  }
}
