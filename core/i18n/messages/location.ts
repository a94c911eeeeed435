import { defineMessages } from '../defineMessages';

export const locationMessages = defineMessages({
  en: {
    description: 'Follows you as you move',
    locating: 'Finding your location…',
    notNow: 'Not now',
    tryAgain: 'Try again',
    problem: {
      denied: {
        title: 'Location access is off',
        message:
          'To show the weather where you are, allow location access for Nieselo in Settings. Or search for a place instead.',
      },
      servicesOff: {
        title: 'Location services are off',
        message:
          'Location is turned off for this whole phone. Turn it on in Settings, or search for a place instead.',
      },
      noFix: {
        title: 'Your location was not found',
        message:
          'Your phone could not tell where it is. Turn on Wi-Fi or move closer to a window, then try again.',
      },
    },
    hint: {
      hidden: 'My location stays hidden and gets no alerts.',
      outdated: 'My location stays at your last known position.',
      allow: 'Allow',
      dismiss: 'Dismiss',
    },
    background: {
      explanation: {
        title: 'Take this alert with you',
        message:
          'To warn you where you are while the app is closed, Nieselo needs location access at all times. It sends your rounded position to the alert server after you move more than 1\u00a0km, and keeps no history.',
        action: 'Continue',
      },
      declined: {
        title: 'Alerts stay where you last were',
        message:
          'They use your position from the last time you opened Nieselo. To let them follow you, allow location access at all times in Settings.',
        action: 'Open Settings',
      },
    },
  },
  de: {
    description: 'Immer dort, wo du gerade bist',
    locating: 'Standort wird gesucht …',
    notNow: 'Jetzt nicht',
    tryAgain: 'Erneut versuchen',
    problem: {
      denied: {
        title: 'Kein Zugriff auf den Standort',
        message:
          'Erlaube Nieselo in den Einstellungen den Zugriff, um das Wetter an deinem Standort zu sehen. Du kannst auch einen Ort suchen.',
      },
      servicesOff: {
        title: 'Die Ortung ist ausgeschaltet',
        message:
          'Auf diesem Gerät ist die Ortung deaktiviert. Schalte sie in den Einstellungen ein oder suche einen Ort.',
      },
      noFix: {
        title: 'Standort nicht gefunden',
        message:
          'Dein Gerät konnte den Standort nicht bestimmen. Schalte WLAN ein oder geh näher an ein Fenster und versuche es noch einmal.',
      },
    },
    hint: {
      hidden: '„Mein Standort“ bleibt ausgeblendet und löst keine Warnungen aus.',
      outdated: '„Mein Standort“ bleibt an deiner letzten bekannten Position.',
      allow: 'Erlauben',
      dismiss: 'Schließen',
    },
    background: {
      explanation: {
        title: 'Auch unterwegs gewarnt',
        message:
          'Damit Nieselo dich dort warnt, wo du gerade bist, braucht es deinen Standort auch bei geschlossener App. Bewegst du dich mehr als 1\u00a0km, erhält der Warnserver deine gerundete Position. Ein Verlauf wird nicht gespeichert.',
        action: 'Weiter',
      },
      declined: {
        title: 'Warnungen nur für den letzten Standort',
        message:
          'Sie gelten dort, wo du Nieselo zuletzt geöffnet hast. Um auch unterwegs gewarnt zu werden, stelle den Standortzugriff in den Einstellungen auf „Immer“.',
        action: 'Einstellungen öffnen',
      },
    },
  },
});
