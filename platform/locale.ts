import { getCalendars, getLocales } from 'expo-localization';
import { selectLanguage, type DeviceLocale } from '../core/i18n/locale';

const TEMP_UNITS_BY_NAME = { celsius: 'C', fahrenheit: 'F' } as const;

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ regionCode, decimalSeparator, temperatureUnit }] = locales;
  const [{ uses24hourClock, timeZone }] = getCalendars();
  return {
    language: selectLanguage(locales.map((locale) => locale.languageCode)),
    regionCode,
    decimalSeparator: decimalSeparator ?? '.',
    uses24HourClock: uses24hourClock ?? true,
    tempUnit: temperatureUnit ? TEMP_UNITS_BY_NAME[temperatureUnit] : null,
    timeZone: timeZone ?? 'UTC',
  };
}
