import { roundToDecimals } from '../math';
import { convertFromSi, UNIT_DEFINITIONS, type UnitDefinition, type Units } from '../units/units';
import type { DeviceLocale } from './locale';
import { weatherMessages } from './messages/weather';

export const NO_BREAK_SPACE = '\u00a0';
export const MINUS_SIGN = '\u2212';

/** A value in the user's unit: `{ value: '17', unit: 'km/h', text: '17 km/h' }`. */
export interface FormattedQuantity {
  value: string;
  unit: string;
  text: string;
}

export interface ValueFormatter {
  formatNumber(value: number, decimals: number): string;
  formatQuantity(siValue: number, unit: UnitDefinition): FormattedQuantity;
  /** "18°" */
  formatDegrees(tempC: number): string;
  formatTemperature(tempC: number): FormattedQuantity;
  /** An amount that would round to zero is shown as an upper bound: "<0.01 in". */
  formatPrecipitation(precipMm: number): FormattedQuantity;
  formatPrecipitationRate(mmPerHour: number): FormattedQuantity;
  formatWindSpeed(windMs: number): FormattedQuantity;
  /** The compass point that the wind comes from. */
  formatWindDirection(windDirDeg: number): string;
}

function createQuantity(value: string, unit: string): FormattedQuantity {
  return { value, unit, text: `${value}${NO_BREAK_SPACE}${unit}` };
}

export function createValueFormatter(locale: DeviceLocale, units: Units): ValueFormatter {
  const tempUnit = UNIT_DEFINITIONS[units.tempUnit];
  const precipUnit = UNIT_DEFINITIONS[units.precipUnit];
  const { compassPoints } = weatherMessages[locale.language];

  function formatNumber(value: number, decimals: number): string {
    return roundToDecimals(value, decimals)
      .toFixed(decimals)
      .replace('.', locale.decimalSeparator)
      .replace('-', MINUS_SIGN);
  }

  function formatQuantity(siValue: number, unit: UnitDefinition): FormattedQuantity {
    return createQuantity(formatNumber(convertFromSi(siValue, unit), unit.decimals), unit.symbol);
  }

  function formatPrecipitationValue(precipMm: number): string {
    const { decimals } = precipUnit;
    const amount = convertFromSi(precipMm, precipUnit);
    const isTrace = amount > 0 && roundToDecimals(amount, decimals) === 0;
    return isTrace ? `<${formatNumber(10 ** -decimals, decimals)}` : formatNumber(amount, decimals);
  }

  return {
    formatNumber,
    formatQuantity,
    formatDegrees: (tempC) => `${formatQuantity(tempC, tempUnit).value}°`,
    formatTemperature: (tempC) => formatQuantity(tempC, tempUnit),
    formatPrecipitation: (precipMm) =>
      createQuantity(formatPrecipitationValue(precipMm), precipUnit.symbol),
    formatPrecipitationRate: (mmPerHour) =>
      createQuantity(formatPrecipitationValue(mmPerHour), `${precipUnit.symbol}/h`),
    formatWindSpeed: (windMs) => formatQuantity(windMs, UNIT_DEFINITIONS[units.windUnit]),
    formatWindDirection: (windDirDeg) => compassPoints[Math.round(windDirDeg / 45) % 8] ?? '',
  };
}
