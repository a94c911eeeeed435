import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import {
  BOLD_LABEL_FONT,
  GLYPH_RANGE_SIZE,
  GLYPH_RANGE_STARTS,
  hasGlyphRange,
  LABEL_FONT,
} from '../../core/map/glyphs';

const FONT_PATHS = {
  [LABEL_FONT]: require.resolve('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf'),
  [BOLD_LABEL_FONT]: require.resolve('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf'),
};

type Callback<Result> = (error: Error | null, result: Result) => void;

/** The part of the fontnik package that is used here. */
export interface Fontnik {
  load(font: Buffer, callback: Callback<{ points: number[] }[]>): void;
  range(options: { font: Buffer; start: number; end: number }, callback: Callback<Buffer>): void;
}

/** The characters that the bundled glyph ranges can draw. */
export async function readCharacterSet(fontnik: Fontnik): Promise<Set<string>> {
  const faces = await promisify(fontnik.load)(readFileSync(FONT_PATHS[LABEL_FONT]));
  const codePoints = faces.flatMap((face) => face.points);
  return new Set(
    codePoints.map((codePoint) => String.fromCodePoint(codePoint)).filter(hasGlyphRange),
  );
}

export async function writeGlyphRanges(fontnik: Fontnik, outputDirectory: string): Promise<void> {
  for (const [fontName, fontPath] of Object.entries(FONT_PATHS)) {
    const font = readFileSync(fontPath);
    for (const start of GLYPH_RANGE_STARTS) {
      const end = start + GLYPH_RANGE_SIZE - 1;
      const glyphs = await promisify(fontnik.range)({ font, start, end });
      writeFileSync(path.join(outputDirectory, `${fontName}-${start}-${end}.pbf`), glyphs);
    }
  }
}
