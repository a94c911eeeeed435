import { createInstance, type TFunction } from 'i18next';
import type { Language } from './locale';
import { alertsMessages } from './messages/alerts';
import { calendarMessages } from './messages/calendar';
import { commonMessages } from './messages/common';
import { forecastMessages } from './messages/forecast';
import { locationMessages } from './messages/location';
import { notificationsMessages } from './messages/notifications';
import { onboardingMessages } from './messages/onboarding';
import { placesMessages } from './messages/places';
import { radarMessages } from './messages/radar';
import { rainMessages } from './messages/rain';
import { searchMessages } from './messages/search';
import { settingsMessages } from './messages/settings';
import { weatherMessages } from './messages/weather';
import { widgetsMessages } from './messages/widgets';

const MESSAGES_BY_FEATURE = {
  alerts: alertsMessages,
  calendar: calendarMessages,
  common: commonMessages,
  forecast: forecastMessages,
  location: locationMessages,
  notifications: notificationsMessages,
  onboarding: onboardingMessages,
  places: placesMessages,
  radar: radarMessages,
  rain: rainMessages,
  search: searchMessages,
  settings: settingsMessages,
  weather: weatherMessages,
  widgets: widgetsMessages,
};

type MessagesByFeature = typeof MESSAGES_BY_FEATURE;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: { [Feature in keyof MessagesByFeature]: MessagesByFeature[Feature]['en'] };
    };
  }
}

export function createTranslator(language: Language): TFunction {
  const translation = Object.fromEntries(
    Object.entries(MESSAGES_BY_FEATURE).map(([feature, messages]) => [feature, messages[language]]),
  );
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    // The output goes to native text views, which do not interpret markup.
    interpolation: { escapeValue: false },
  });
  return instance.t;
}
