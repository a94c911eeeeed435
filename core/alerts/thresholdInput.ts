import type { Formatter } from '../i18n/formatter';
import { NO_BREAK_SPACE } from '../i18n/valueFormatter';
import { clamp, roundToDecimals } from '../math';
import { convertToSi } from '../units/units';
import { toDisplayValue, type ThresholdScale } from './thresholdScale';

export type ThresholdError = 'notANumber' | 'wrongUnit' | 'outOfRange' | 'tooPrecise';

/** `threshold` is in SI units. */
export type ThresholdResult =
  { threshold: number; error: null } | { threshold: null; error: ThresholdError };

/** Hyphens, dashes and the minus sign, which keyboards and copied text use interchangeably. */
const DASH_PATTERN = /[\u2010-\u2015\u2212]/g;
/** Zero-width characters and direction marks, which come with copied text. */
const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** The ordinal indicator and the ring above. */
const DEGREE_LOOKALIKE_PATTERN = /[\u00ba\u02da]/g;
const QUANTITY_PATTERN = /^([+-]?)\s*(\d+[.,]?\d*|[.,]\d+)([^\d.,+-]*)$/;

/** By unit symbol, in lower case and without spaces, slashes and degree signs. */
const UNIT_SPELLINGS: Record<string, readonly string[]> = {
  '°C': ['c', 'celsius', 'grad'],
  '°F': ['f', 'fahrenheit'],
  mm: ['mm'],
  in: ['in', 'inch', 'inches', '"'],
  'mm/h': ['mm', 'mmh', 'mmhr'],
  'in/h': ['in', 'inh', 'inhr', '"'],
  'm/s': ['ms'],
  'km/h': ['kmh', 'kph'],
  kn: ['kn', 'kt', 'kts', 'knots', 'knoten'],
  mph: ['mph'],
};

/** Reads a number with a decimal point or comma, and the unit after it, if any. */
export function parseQuantity(text: string): { value: number; unitText: string } | null {
  const normalizedText = text
    .replace(DEGREE_LOOKALIKE_PATTERN, '°')
    .normalize('NFKC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(DASH_PATTERN, '-')
    .trim();
  const [, sign = '', digits, suffix = ''] = QUANTITY_PATTERN.exec(normalizedText) ?? [];
  if (digits === undefined) return null;
  return {
    value: Number(sign + digits.replace(',', '.')),
    unitText: suffix.replace(/[\s/°]/g, '').toLowerCase(),
  };
}

/**
 * A number that equals the displayed `savedThreshold` or default gives that exact SI value. Saving
 * an unchanged rule in another unit would otherwise shift its threshold, which re-arms the rule.
 */
export function parseThreshold(
  text: string,
  scale: ThresholdScale,
  savedThreshold = scale.siLimits.default,
): ThresholdResult {
  const { unit, siLimits } = scale;
  const quantity = parseQuantity(text);
  if (!quantity) return { threshold: null, error: 'notANumber' };
  const { value, unitText } = quantity;
  if (unitText && !UNIT_SPELLINGS[unit.symbol]?.includes(unitText)) {
    return { threshold: null, error: 'wrongUnit' };
  }

  const exactThreshold = [savedThreshold, siLimits.default].find(
    (threshold) => toDisplayValue(threshold, scale) === value,
  );
  if (exactThreshold !== undefined) return { threshold: exactThreshold, error: null };
  if (value < scale.min || value > scale.max) return { threshold: null, error: 'outOfRange' };
  if (roundToDecimals(value, scale.inputDecimals) !== value) {
    return { threshold: null, error: 'tooPrecise' };
  }
  // The conversion of a limit can exceed it by a floating-point error.
  return { threshold: clamp(convertToSi(value, unit), siLimits.min, siLimits.max), error: null };
}

/** "2.5", "60", "0.020" */
export function formatDisplayValue(
  value: number,
  scale: ThresholdScale,
  formatter: Formatter,
): string {
  const [, fractionDigits = ''] = String(roundToDecimals(value, scale.inputDecimals)).split('.');
  return formatter.formatNumber(
    value,
    scale.hasFixedDecimals ? scale.inputDecimals : fractionDigits.length,
  );
}

/** "−2.5 °C" */
export function formatDisplayQuantity(
  value: number,
  scale: ThresholdScale,
  formatter: Formatter,
): string {
  return `${formatDisplayValue(value, scale, formatter)}${NO_BREAK_SPACE}${scale.unit.symbol}`;
}

/** The text below the threshold field: what is wrong with its value, or else the valid range. */
export function formatThresholdHint(
  error: ThresholdError | null,
  scale: ThresholdScale,
  formatter: Formatter,
): string {
  return formatter.t(error ? `alerts.editor.error.${error}` : 'alerts.editor.range', {
    min: formatDisplayValue(scale.min, scale, formatter),
    max: formatDisplayQuantity(scale.max, scale, formatter),
    resolution: formatDisplayQuantity(10 ** -scale.inputDecimals, scale, formatter),
    unit: scale.unit.symbol,
  });
}
