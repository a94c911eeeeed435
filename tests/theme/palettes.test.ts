import { describe, expect, it } from 'vitest';
import { PALETTES } from '../../theme/palettes';

/** WCAG relative luminance of "#RRGGBB". */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_TOKENS = [
  'textPrimary',
  'textSecondary',
  'primary',
  'danger',
  'temperatureText',
  'temperatureHigh',
  'temperatureLow',
  'warningText',
];
const TOKEN_PAIRS = [
  ...['background', 'surface', 'surfaceMuted'].flatMap((surface) =>
    TEXT_TOKENS.map((text) => [text, surface]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['primary', 'primarySoft'],
  ['primary', 'warningSurface'],
  ['warningText', 'warningSurface'],
  ['onEmphasisSecondary', 'surfaceEmphasis'],
  ['onEmphasisAccent', 'surfaceEmphasis'],
];

describe.each(['light', 'dark'])('%s palette', (scheme) => {
  it('gives all text a contrast of at least 4.5', () => {
    const palette = PALETTES[scheme];
    const failingPairs = TOKEN_PAIRS.filter(
      ([text, surface]) => getContrastRatio(palette[text], palette[surface]) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  });
});
