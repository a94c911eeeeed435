import type { AppConfig } from '../core/services/system';
import { version } from '../package.json';

function requireSetting(name: string, value: string | undefined): string {
  if (!value)
    throw new Error(`${name} is not set; copy .env.example to .env, fill it in and build again`);
  return value;
}

/** Expo inlines these variables at build time, so each must be spelled out in full. */
export function readAppConfig(): AppConfig {
  return {
    version,
    serverUrl: requireSetting('EXPO_PUBLIC_SERVER_URL', process.env.EXPO_PUBLIC_SERVER_URL),
    contactUrl: requireSetting('EXPO_PUBLIC_CONTACT_URL', process.env.EXPO_PUBLIC_CONTACT_URL),
    geoNamesUsername: requireSetting(
      'EXPO_PUBLIC_GEONAMES_USERNAME',
      process.env.EXPO_PUBLIC_GEONAMES_USERNAME,
    ),
  };
}
