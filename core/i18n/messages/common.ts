import { defineMessages } from '../defineMessages';

export const commonMessages = defineMessages({
  en: {
    tabs: { forecast: 'Forecast', radar: 'Radar', places: 'Places', settings: 'Settings' },
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    delete: 'Delete',
    retry: 'Retry',
    undo: 'Undo',
    ok: 'OK',
    loading: 'Loading',
    openSettings: 'Open Settings',
    myLocation: 'My location',
    addPlace: 'Add a place',
    useMyLocation: 'Use my location',
    placeDeleted: '{{place}} deleted',
    placeLimit: 'You can keep up to {{limit}} places. Delete one to add another.',
    saveFailed: 'Your change could not be saved. Check the free space on this phone.',
    noPlaces: {
      title: 'Where should we look?',
      message: 'Add home, work or your next trip to see its forecast and rain radar.',
    },
    damagedData: {
      title: 'Your saved data could not be read',
      message:
        'A copy is kept on this phone. Please add your places and alerts again. Your earlier alerts are no longer active.',
    },
    unknownLink: {
      title: 'This link leads nowhere',
      message: 'The page may have moved, or the link is incomplete.',
      action: 'Go to the forecast',
    },
    unexpectedError: {
      title: 'Something went wrong',
      message: 'Your places and alerts are safe. Please try again.',
      action: 'Try again',
    },
  },
  de: {
    tabs: { forecast: 'Wetter', radar: 'Radar', places: 'Orte', settings: 'Optionen' },
    back: 'Zurück',
    close: 'Schließen',
    cancel: 'Abbrechen',
    delete: 'Löschen',
    retry: 'Neu laden',
    undo: 'Rückgängig',
    ok: 'OK',
    loading: 'Wird geladen',
    openSettings: 'Einstellungen öffnen',
    myLocation: 'Mein Standort',
    addPlace: 'Ort hinzufügen',
    useMyLocation: 'Meinen Standort verwenden',
    placeDeleted: '{{place}} gelöscht',
    placeLimit: 'Du kannst bis zu {{limit}} Orte speichern. Lösche einen, um Platz zu schaffen.',
    saveFailed: 'Deine Änderung konnte nicht gespeichert werden. Prüfe den freien Speicherplatz.',
    noPlaces: {
      title: 'Noch keine Orte',
      message: 'Füge Wohnort, Arbeitsort oder Reiseziel hinzu, um das Wetter dort zu sehen.',
    },
    damagedData: {
      title: 'Deine Daten konnten nicht gelesen werden',
      message:
        'Eine Kopie bleibt auf diesem Gerät. Bitte lege deine Orte und Warnungen neu an. Deine bisherigen Warnungen sind nicht mehr aktiv.',
    },
    unknownLink: {
      title: 'Dieser Link führt ins Leere',
      message: 'Die Seite wurde verschoben oder der Link ist unvollständig.',
      action: 'Zum Wetter',
    },
    unexpectedError: {
      title: 'Etwas ist schiefgelaufen',
      message: 'Deine Orte und Warnungen bleiben erhalten. Bitte versuche es noch einmal.',
      action: 'Erneut versuchen',
    },
  },
});
