import { defineMessages } from '../defineMessages';

/** Change these texts together with docs/privacy.md. */
export const privacyMessages = defineMessages({
  en: {
    title: 'What leaves this phone',
    summary: 'Who gets which data',
    introduction:
      'The names you give your places and your exact position are sent to no server. Each service that the app contacts sees your IP address.',
    alertServer: {
      name: 'Nieselo’s alert server',
      when: 'Only while you have an alert',
      data: 'Stores a random ID for this phone, its push tokens, your alert settings, the alerts it sent lately, and the coordinates of places with alerts, rounded to about 100\u00a0m. For My location, each position replaces the last. Your record is deleted when you remove your last alert or choose “Delete all data”, or after 90 days without contact.',
    },
    pushService: {
      name: 'Apple or Google',
      when: 'When an alert is sent',
      data: 'Your phone’s push service delivers the alert. It sees the type, times, weather values and random IDs, but no place name and no coordinates. With My location on, your phone’s own location service also finds your position, as it does for any app.',
    },
    metNorway: {
      name: 'MET Norway',
      when: 'When a forecast loads',
      data: 'Gets the place’s coordinates, rounded to about 1\u00a0km. It logs them with your IP address.',
    },
    brightSky: {
      name: 'Bright Sky',
      when: 'When radar or gusts load',
      data: 'Gets the place’s coordinates, rounded to about 100\u00a0m, or the part of the map that you look at. It logs them without your IP address for up to 14 days.',
    },
    geoNames: {
      name: 'GeoNames',
      when: 'When you search',
      data: 'Gets what you type, the app’s language and your phone’s country setting. It never gets your position.',
    },
  },
  de: {
    title: 'Was dein Gerät verlässt',
    summary: 'Wer welche Daten erhält',
    introduction:
      'Die Namen, die du deinen Orten gibst, und deine genaue Position gehen an keinen Server. Jeder Dienst, den die App aufruft, sieht deine IP-Adresse.',
    alertServer: {
      name: 'Warnserver von Nieselo',
      when: 'Nur wenn du Warnungen nutzt',
      data: 'Speichert eine zufällige Kennung dieses Geräts, seine Push-Token, deine Warnregeln, die zuletzt gesendeten Warnungen und die auf etwa 100\u00a0m gerundeten Koordinaten der Orte mit Warnungen. Bei „Mein Standort“ ersetzt jede Position die vorige. Dein Eintrag wird gelöscht, wenn du deine letzte Warnung entfernst oder „Alle Daten löschen“ wählst, sonst nach 90 Tagen ohne Kontakt.',
    },
    pushService: {
      name: 'Apple oder Google',
      when: 'Wenn eine Warnung gesendet wird',
      data: 'Der Push-Dienst deines Geräts stellt die Warnung zu. Er sieht Art, Zeiten, Wetterwerte und zufällige Kennungen, aber weder Ortsnamen noch Koordinaten. Für „Mein Standort“ bestimmt außerdem der Ortungsdienst des Geräts deine Position, wie bei jeder App.',
    },
    metNorway: {
      name: 'MET Norway',
      when: 'Beim Laden einer Vorhersage',
      data: 'Erhält die auf etwa 1\u00a0km gerundeten Koordinaten des Ortes und protokolliert sie mit deiner IP-Adresse.',
    },
    brightSky: {
      name: 'Bright Sky',
      when: 'Beim Laden von Radar oder Böen',
      data: 'Erhält die auf etwa 100\u00a0m gerundeten Koordinaten des Ortes oder den Ausschnitt der Karte, den du ansiehst. Protokolliert sie bis zu 14 Tage ohne deine IP-Adresse.',
    },
    geoNames: {
      name: 'GeoNames',
      when: 'Wenn du suchst',
      data: 'Erhält deine Eingabe, die Sprache der App und das eingestellte Land, aber nie deine Position.',
    },
  },
});
