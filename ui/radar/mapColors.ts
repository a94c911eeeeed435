import type { MapColors } from '../../core/services/radarMap';
import { PALETTES, type ColorScheme } from '../../theme';

const { light, dark } = PALETTES;

/** Water is greyer than the lightest rain class, so that a lake never looks like drizzle. */
export const MAP_COLORS: Record<ColorScheme, MapColors> = {
  light: {
    land: '#F5F0E6',
    urbanArea: '#EBE3D3',
    water: '#C9D8DD',
    shoreline: '#97B1BD',
    road: '#FFFFFF',
    border: '#6F7F95',
    coverageMask: 'rgba(52, 66, 88, 0.16)',
    label: light.textPrimary,
    secondaryLabel: light.textSecondary,
    labelHalo: 'rgba(255, 253, 248, 0.92)',
    marker: light.temperatureLine,
    markerOutline: '#FFFFFF',
  },
  dark: {
    land: '#13223B',
    urbanArea: '#1B2C48',
    water: '#060F21',
    shoreline: '#34507A',
    road: '#283C5C',
    border: '#8496B1',
    coverageMask: 'rgba(0, 2, 8, 0.45)',
    label: dark.textPrimary,
    secondaryLabel: dark.textSecondary,
    labelHalo: 'rgba(7, 19, 43, 0.9)',
    marker: dark.temperatureLine,
    markerOutline: '#FFFFFF',
  },
};
