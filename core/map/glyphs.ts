export const LABEL_FONT = 'Figtree-SemiBold';
export const BOLD_LABEL_FONT = 'Figtree-Bold';

export const GLYPH_RANGE_SIZE = 256;
/** First code points of the bundled ranges: Latin with its extensions, and punctuation. */
export const GLYPH_RANGE_STARTS = [0, 256, 512, 768, 7680, 8192];

export function hasGlyphRange(character: string): boolean {
  const codeUnit = character.charCodeAt(0);
  return GLYPH_RANGE_STARTS.includes(codeUnit - (codeUnit % GLYPH_RANGE_SIZE));
}

/** MapLibre Native draws nothing of a tile whose text needs a range that is not bundled. */
export function removeUnsupportedCharacters(text: string): string {
  return [...text].filter(hasGlyphRange).join('').trim();
}
