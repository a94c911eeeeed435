import type { Units } from '../units/units';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The system settings that affect text. */
export interface DeviceLocale {
  language: Language;
  regionCode: string | null;
  decimalSeparator: string;
  uses24HourClock: boolean;
  /** The system's temperature preference, where the platform has one. */
  tempUnit: Units['tempUnit'] | null;
  timeZone: string;
}

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** The first supported entry of the user's language preferences, else English. */
export function selectLanguage(languageCodes: readonly (string | null)[]): Language {
  return languageCodes.find(isLanguage) ?? 'en';
}
