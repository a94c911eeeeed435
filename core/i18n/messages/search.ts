import { defineMessages } from '../defineMessages';

export const searchMessages = defineMessages({
  en: {
    fieldLabel: 'Search for a place',
    placeholder: 'Town or postcode',
    clear: 'Clear the search',
    searching: 'Searching',
    resultCount_one: '1 place found',
    resultCount_other: '{{count}} places found',
    saved: 'Saved',
    credit: 'Place names from GeoNames',
    examples: {
      label: 'Ways to search',
      name: { query: 'Hamburg', description: 'A town or village, worldwide' },
      region: { query: 'Frankfurt, Hesse', description: 'A name and its region or country' },
      postcode: { query: '80331', description: 'A German postcode' },
    },
    noResults: {
      title: 'No place found for “{{query}}”',
      message: 'Check the spelling, or search for the nearest larger town.',
    },
    offline: {
      title: 'Search needs a connection',
      message: 'It continues as soon as you are back online. Your saved places still work.',
    },
    rateLimited: {
      title: 'Search is busy right now',
      message: 'The place search has reached its limit. Please try again in a while.',
    },
    serviceError: {
      title: 'Search is not available',
      message: 'The place search did not answer. Please try again in a moment.',
    },
  },
  de: {
    fieldLabel: 'Nach einem Ort suchen',
    placeholder: 'Ort oder PLZ',
    clear: 'Eingabe löschen',
    searching: 'Suche läuft',
    resultCount_one: '1 Ort gefunden',
    resultCount_other: '{{count}} Orte gefunden',
    saved: 'Gespeichert',
    credit: 'Ortsnamen von GeoNames',
    examples: {
      label: 'So kannst du suchen',
      name: { query: 'Hamburg', description: 'Stadt oder Dorf, weltweit' },
      region: { query: 'Frankfurt, Hessen', description: 'Name mit Region oder Land' },
      postcode: { query: '80331', description: 'Deutsche Postleitzahl' },
    },
    noResults: {
      title: 'Kein Ort für „{{query}}“ gefunden',
      message: 'Prüfe die Schreibweise oder suche nach einem größeren Ort in der Nähe.',
    },
    offline: {
      title: 'Die Suche braucht eine Verbindung',
      message: 'Sie wird fortgesetzt, sobald du wieder online bist. Deine Orte bleiben verfügbar.',
    },
    rateLimited: {
      title: 'Die Suche ist gerade ausgelastet',
      message: 'Die Ortssuche hat ihr Limit erreicht. Bitte versuche es später noch einmal.',
    },
    serviceError: {
      title: 'Die Suche ist nicht erreichbar',
      message: 'Die Ortssuche hat nicht geantwortet. Bitte versuche es noch einmal.',
    },
  },
});
