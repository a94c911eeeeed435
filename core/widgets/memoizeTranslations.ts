import type { TFunction } from 'i18next';
import type { Formatter } from '../i18n/formatter';

/** A timeline asks for the same texts hour after hour, and i18next is its largest cost. */
export function memoizeTranslations(formatter: Formatter): Formatter {
  const textsByArguments = new Map<string, unknown>();

  function translate(...args: Parameters<TFunction>): unknown {
    const key = JSON.stringify(args);
    if (!textsByArguments.has(key)) textsByArguments.set(key, formatter.t(...args));
    return textsByArguments.get(key);
  }

  return { ...formatter, t: translate as TFunction };
}
