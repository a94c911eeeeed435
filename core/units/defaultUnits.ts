import type { DeviceLocale } from '../i18n/locale';
import type { Units } from './units';

/** The wind unit of each region's public forecasts, where it is not km/h. */
const WIND_UNITS_BY_REGION: Record<string, Units['windUnit']> = {
  US: 'mph',
  GB: 'mph',
  DK: 'ms',
  FI: 'ms',
  IS: 'ms',
  NO: 'ms',
  SE: 'ms',
};

export function getDefaultUnits({ regionCode, tempUnit }: DeviceLocale): Units {
  const isUnitedStates = regionCode === 'US';
  return {
    tempUnit: tempUnit ?? (isUnitedStates ? 'F' : 'C'),
    precipUnit: isUnitedStates ? 'in' : 'mm',
    windUnit: WIND_UNITS_BY_REGION[regionCode ?? ''] ?? 'kmh',
  };
}
