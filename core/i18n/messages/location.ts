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
    description: 'Folgt dir unterwegs',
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
          'Die Ortung ist für das ganze Gerät aus. Schalte sie in den Einstellungen ein oder suche einen Ort.',
      },
      noFix: {
        title: 'Standort nicht gefunden',
        message:
          'Dein Gerät konnte sich nicht orten. Schalte WLAN ein oder geh näher an ein Fenster und versuche es noch einmal.',
      },
    },
    hint: {
      hidden: '„Mein Standort“ bleibt ausgeblendet und erhält keine Warnungen.',
      outdated: '„Mein Standort“ bleibt an deiner letzten bekannten Position.',
      allow: 'Erlauben',
      dismiss: 'Ausblenden',
    },
    background: {
      explanation: {
        title: 'Nimm diese Warnung mit',
        message:
          'Um dich bei geschlossener App dort zu warnen, wo du bist, braucht Nieselo immer Zugriff auf den Standort. Nach mehr als 1\u00a0km Weg geht deine gerundete Position an den Warnserver. Ein Verlauf wird nicht gespeichert.',
        action: 'Weiter',
      },
      declined: {
        title: 'Warnungen bleiben, wo du zuletzt warst',
        message:
          'Sie gelten dort, wo du Nieselo zuletzt geöffnet hast. Damit sie dir folgen, stelle den Zugriff auf den Standort in den Einstellungen auf „Immer“.',
        action: 'Einstellungen öffnen',
      },
    },
  },
});
