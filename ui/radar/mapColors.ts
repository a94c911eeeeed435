import type { MapColors } from '../../core/services/radarMap';
import { PALETTES, type ColorScheme } from '../../theme';

const { light, dark } = PALETTES;

/** Water is greyer than the lightest rain class, so that a lake never looks like drizzle. */
export const MAP_COLORS: Record<ColorScheme, MapColors> = {
  light: {
    land: '#F5F0E6',
    urbanArea: '#EBE3D3',
    water: '#C8D9E1',
    shoreline: '#8FB0C2',
    road: '#FFFFFF',
    border: '#6F7F95',
    coverageMask: 'rgba(52, 66, 88, 0.16)',
    label: light.textPrimary,
    secondaryLabel: light.textSecondary,
    labelHalo: '#FFFDF8',
    marker: light.temperatureLine,
    markerOutline: '#FFFFFF',
  },
  dark: {
    land: '#0D1C35',
    urbanArea: '#15253F',
    water: '#030916',
    shoreline: '#34507A',
    road: '#223655',
    border: '#8496B1',
    coverageMask: 'rgba(1, 4, 12, 0.45)',
    label: dark.textPrimary,
    secondaryLabel: dark.textSecondary,
    labelHalo: dark.background,
    marker: dark.temperatureLine,
    markerOutline: '#FFFFFF',
  },
};
