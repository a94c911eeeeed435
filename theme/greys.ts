import type { ColorScheme } from './palettes';

/** The colours of stale data. `strong` has the contrast of text on a card. */
export const GREYS: Record<ColorScheme, { strong: string; medium: string; soft: string }> = {
  light: { strong: '#62666C', medium: '#9A9DA2', soft: '#C4C7CB' },
  dark: { strong: '#B4B9C0', medium: '#8C939D', soft: '#677180' },
};
