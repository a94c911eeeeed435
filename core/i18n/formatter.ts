import type { TFunction } from 'i18next';
import type { Units } from '../units/units';
import type { DeviceLocale } from './locale';
import { createTimeFormatter, type TimeFormatter } from './timeFormatter';
import { createTranslator } from './translator';
import { createValueFormatter, type ValueFormatter } from './valueFormatter';

/** Produces all text that users see, in their language and units. */
export interface Formatter extends ValueFormatter, TimeFormatter {
  t: TFunction;
  locale: DeviceLocale;
  units: Units;
}

export function createFormatter(locale: DeviceLocale, units: Units): Formatter {
  const t = createTranslator(locale.language);
  return {
    t,
    locale,
    units,
    ...createValueFormatter(locale, units),
    ...createTimeFormatter(locale, t),
  };
}
