export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#F4EEE3',
  surface: '#FFFFFF',
  surfaceMuted: '#FAF6EF',
  /** The tab bar and the place pills. */
  surfaceFloating: '#FDFBF7',
  surfaceEmphasis: '#0A1F3D',
  onEmphasis: '#FFFFFF',
  onEmphasisSecondary: '#C9D6E6',
  onEmphasisAccent: '#8FDCF5',
  onEmphasisPrecipitation: '#3FC1EF',
  textPrimary: '#0C2547',
  textSecondary: '#4F6885',
  primary: '#0E6B93',
  primarySoft: '#DFF0F6',
  onPrimary: '#FFFFFF',
  danger: '#B93C38',
  hairline: 'rgba(12, 37, 71, 0.09)',
  outline: 'rgba(12, 37, 71, 0.18)',
  pressed: 'rgba(12, 37, 71, 0.06)',
  scrim: 'rgba(7, 19, 43, 0.5)',
  nightShade: 'rgba(12, 37, 71, 0.05)',
  precipitation: '#1C93C4',
  temperatureLine: '#E08A1E',
  temperatureText: '#9A5708',
  temperatureHigh: '#B93C38',
  temperatureLow: '#2569AC',
  cloudCover: '#AEBCCC',
  warningSurface: '#FBE9CB',
  warningText: '#84490A',
  symbolSun: '#FBB917',
  symbolTwilight: '#F08A3C',
  symbolMoon: '#4F63A0',
  symbolStormCloud: '#7F91A8',
  symbolRain: '#21A5DE',
  symbolSnow: '#6F9FD8',
};

export type ColorToken = keyof typeof lightColors;

export interface Palette extends Record<ColorToken, string> {
  scheme: ColorScheme;
  cardShadow: string;
  floatingShadow: string;
  /** One colour per radar class, from the lightest rain to the heaviest. */
  radarClasses: readonly string[];
  /** The colours of a range bar from −8 to 32 °C, in equal steps. */
  temperatureScale: readonly string[];
  /** The colours of stale data. `strong` has the contrast of text on a card. */
  greys: { strong: string; medium: string; soft: string };
}

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    ...lightColors,
    scheme: 'light',
    cardShadow: '0px 10px 24px -12px rgba(12, 37, 71, 0.2)',
    floatingShadow: '0px 6px 20px rgba(12, 37, 71, 0.18)',
    radarClasses: ['#BFE9F8', '#7FD3F3', '#35ABE0', '#1777BE', '#2B4AA0', '#55218A', '#4A0B45'],
    temperatureScale: ['#2569AC', '#3FA6E0', '#6CCBC4', '#F5CB45', '#EE9422', '#D9503C'],
    greys: { strong: '#62666C', medium: '#9A9DA2', soft: '#C4C7CB' },
  },
  dark: {
    background: '#07132B',
    surface: '#0F2648',
    surfaceMuted: '#173257',
    surfaceFloating: '#173257',
    surfaceEmphasis: '#124670',
    onEmphasis: '#FFFFFF',
    onEmphasisSecondary: '#C9D6E6',
    onEmphasisAccent: '#8FDCF5',
    onEmphasisPrecipitation: '#3FC1EF',
    textPrimary: '#FFFFFF',
    textSecondary: '#A9B9CC',
    primary: '#8FDCF5',
    primarySoft: '#1D4870',
    onPrimary: '#0A1936',
    danger: '#F0918D',
    hairline: 'rgba(255, 255, 255, 0.1)',
    outline: 'rgba(255, 255, 255, 0.22)',
    pressed: 'rgba(255, 255, 255, 0.07)',
    scrim: 'rgba(0, 0, 0, 0.62)',
    nightShade: 'rgba(0, 0, 0, 0.2)',
    precipitation: '#3FC1EF',
    temperatureLine: '#E08A1E',
    temperatureText: '#F0B45C',
    temperatureHigh: '#F0918D',
    temperatureLow: '#7DB8EE',
    cloudCover: '#B9C8DA',
    warningSurface: '#43351F',
    warningText: '#F4C87B',
    symbolSun: '#FFC52E',
    symbolTwilight: '#F59A52',
    symbolMoon: '#F1E7C0',
    symbolStormCloud: '#8A9DB6',
    symbolRain: '#3FC1EF',
    symbolSnow: '#E4F0FF',
    scheme: 'dark',
    cardShadow: '0px 10px 24px -12px rgba(0, 0, 0, 0.4)',
    floatingShadow: '0px 6px 20px rgba(0, 0, 0, 0.45)',
    radarClasses: ['#17456E', '#1A6A9E', '#2196CC', '#56C3EE', '#A9E4F8', '#F7E9A6', '#FFFFFF'],
    temperatureScale: ['#4C8FDB', '#56B9EE', '#74D6CE', '#F7D154', '#F29D31', '#EC6650'],
    greys: { strong: '#B4B9C0', medium: '#8C939D', soft: '#677180' },
  },
};
