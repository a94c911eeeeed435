import { defineMessages } from '../defineMessages';
import { dataSourcesMessages } from './settingsDataSources';
import { privacyMessages } from './settingsPrivacy';

export const settingsMessages = defineMessages({
  en: {
    units: { label: 'Units', tempUnit: 'Temperature', precipUnit: 'Rain', windUnit: 'Wind' },
    appearance: {
      label: 'Appearance',
      theme: 'Theme',
      system: 'System',
      light: 'Light',
      dark: 'Dark',
    },
    permissions: 'Permissions',
    location: {
      undetermined: 'Access not requested yet',
      denied: 'Access denied',
      servicesOff: 'Location services are off',
      foreground: 'Allowed while using the app',
      background: 'Always allowed',
      approximate: 'Approximate only, so rain times can be off',
    },
    notifications: {
      undetermined: { title: 'Notifications', status: 'Needed for alerts' },
      granted: { title: 'Notifications on', status: 'Alerts can reach you' },
      denied: { title: 'Notifications off', status: 'Alerts cannot reach you' },
      allow: 'Allow',
    },
    about: 'About',
    version: 'Nieselo {{version}}',
    deleteAll: {
      action: 'Delete all data',
      title: 'Delete all data?',
      message:
        'This removes your places, alerts and settings from this phone and from the alert server. It cannot be undone.',
      offlineMessage:
        'This removes your places, alerts and settings from this phone now, and from the alert server once you are online. It cannot be undone.',
      confirm: 'Delete everything',
    },
    dataSources: dataSourcesMessages.en,
    privacy: privacyMessages.en,
  },
  de: {
    units: { label: 'Einheiten', tempUnit: 'Temperatur', precipUnit: 'Regen', windUnit: 'Wind' },
    appearance: {
      label: 'Darstellung',
      theme: 'Design',
      system: 'System',
      light: 'Hell',
      dark: 'Dunkel',
    },
    permissions: 'Berechtigungen',
    location: {
      undetermined: 'Zugriff noch nicht angefragt',
      denied: 'Zugriff abgelehnt',
      servicesOff: 'Die Ortung ist ausgeschaltet',
      foreground: 'Bei geöffneter App erlaubt',
      background: 'Immer erlaubt',
      approximate: 'Nur ungefähr, Regenzeiten können abweichen',
    },
    notifications: {
      undetermined: { title: 'Mitteilungen', status: 'Für Warnungen nötig' },
      granted: { title: 'Mitteilungen an', status: 'Warnungen erreichen dich' },
      denied: { title: 'Mitteilungen aus', status: 'Warnungen erreichen dich nicht' },
      allow: 'Erlauben',
    },
    about: 'Über Nieselo',
    version: 'Nieselo {{version}}',
    deleteAll: {
      action: 'Alle Daten löschen',
      title: 'Alle Daten löschen?',
      message:
        'Deine Orte, Warnungen und Optionen werden von diesem Gerät und vom Warnserver gelöscht. Das lässt sich nicht rückgängig machen.',
      offlineMessage:
        'Deine Orte, Warnungen und Optionen werden jetzt von diesem Gerät gelöscht und vom Warnserver, sobald du online bist. Das lässt sich nicht rückgängig machen.',
      confirm: 'Alles löschen',
    },
    dataSources: dataSourcesMessages.de,
    privacy: privacyMessages.de,
  },
});
