import { defineMessages } from '../defineMessages';

export const onboardingMessages = defineMessages({
  en: {
    appName: 'Nieselo',
    tagline: 'See the week in one chart. Hear about rain, frost and wind before they arrive.',
    privacyTitle: 'No account, no ads, no tracking',
    privacyMessage: 'Only what your alerts need is stored off this phone.',
    units: 'Your units',
    searchPlace: 'Search a place',
  },
  de: {
    appName: 'Nieselo',
    tagline: 'Die Woche auf einen Blick. Erfahre von Regen, Frost und Wind, bevor sie da sind.',
    privacyTitle: 'Kein Konto, kein Tracking',
    privacyMessage: 'Werbefrei. Der Server erhält nur, was für Warnungen nötig ist.',
    units: 'Deine Einheiten',
    searchPlace: 'Ort suchen',
  },
});
