import { defineMessages } from '../defineMessages';

export const forecastMessages = defineMessages({
  en: {
    localTime: 'Local time {{time}}',
    dayValues:
      '{{day}}: {{condition}}, high {{high}}, low {{low}}, precipitation {{precipitation}}',
    opensRadar: 'Opens the rain radar',
    hourValues:
      '{{condition}}, {{temperature}}, precipitation {{precipitation}}, wind {{windDirection}} {{wind}}, gusts {{gust}}, cloud {{cloud}}\u00a0%',
    estimatedValue: '{{value}} (estimated)',
    range: { label: 'Range', '12h': '12\u00a0h', '48h': '48\u00a0h', '7d': '7\u00a0d' },
    view: { label: 'View', chart: 'Chart', list: 'List' },
    chart: {
      label: 'Forecast chart',
      estimatedGusts: '~ estimated gusts',
      earlier: 'Earlier',
      later: 'Later',
    },
    readout: {
      title: 'Readings',
      periodTotal: '{{type}} {{hours}}\u00a0h',
      wind: 'Wind {{direction}}',
      gusts: 'Gusts',
      cloud: 'Cloud',
      backToNow: 'Back to now',
    },
    list: {
      title: 'Hour by hour',
      time: 'Time',
      windAndGusts: '{{unit}} (gusts)',
      estimatedGusts: '~ Gusts estimated from the mean wind',
    },
    week: { title: 'Next 7 days' },
    sun: {
      times: 'Sunrise\u00a0{{sunrise}} · Sunset\u00a0{{sunset}}',
      daylight: '{{hours}}\u00a0h {{minutes}}\u00a0min of daylight',
      polarDay: { title: 'Midnight sun', message: 'The sun does not set today' },
      polarNight: { title: 'Polar night', message: 'The sun does not rise today' },
    },
    status: {
      offline: 'You are offline',
      requestFailed: 'The last update failed',
      loading: 'Looking for a newer forecast',
    },
    updateFailed: 'The forecast could not be updated',
    unavailable: {
      title: 'No forecast yet',
      expiredTitle: 'This forecast has run out',
      offline: 'You are offline. The forecast loads as soon as you are connected.',
      requestFailed: 'The weather service is not responding. Please try again in a moment.',
    },
    placeNotFound: 'This place is no longer in your list',
    credits: 'Data from MET Norway and Deutscher Wetterdienst',
  },
  de: {
    localTime: 'Ortszeit {{time}}',
    dayValues:
      '{{day}}: {{condition}}, Höchstwert {{high}}, Tiefstwert {{low}}, Niederschlag {{precipitation}}',
    opensRadar: 'Öffnet das Regenradar',
    hourValues:
      '{{condition}}, {{temperature}}, Niederschlag {{precipitation}}, Wind {{windDirection}} {{wind}}, Böen {{gust}}, Wolken {{cloud}}\u00a0%',
    estimatedValue: '{{value}} (geschätzt)',
    range: { label: 'Zeitraum', '12h': '12\u00a0h', '48h': '48\u00a0h', '7d': '7\u00a0T' },
    view: { label: 'Ansicht', chart: 'Diagramm', list: 'Liste' },
    chart: {
      label: 'Wetterdiagramm',
      estimatedGusts: '~ Böen geschätzt',
      earlier: 'Früher',
      later: 'Später',
    },
    readout: {
      title: 'Werte',
      periodTotal: '{{type}} {{hours}}\u00a0h',
      wind: 'Wind {{direction}}',
      gusts: 'Böen',
      cloud: 'Wolken',
      backToNow: 'Zurück zu jetzt',
    },
    list: {
      title: 'Stunde für Stunde',
      time: 'Zeit',
      windAndGusts: '{{unit}} (Böen)',
      estimatedGusts: '~ Böen aus dem Mittelwind geschätzt',
    },
    week: { title: 'Nächste 7 Tage' },
    sun: {
      times: 'Aufgang\u00a0{{sunrise}} · Untergang\u00a0{{sunset}}',
      daylight: '{{hours}}\u00a0Std. {{minutes}}\u00a0Min. Tageslicht',
      polarDay: { title: 'Mitternachtssonne', message: 'Die Sonne geht heute nicht unter' },
      polarNight: { title: 'Polarnacht', message: 'Die Sonne geht heute nicht auf' },
    },
    status: {
      offline: 'Du bist offline',
      requestFailed: 'Abruf fehlgeschlagen',
      loading: 'Neue Vorhersage wird geladen',
    },
    updateFailed: 'Die Vorhersage konnte nicht aktualisiert werden',
    unavailable: {
      title: 'Noch keine Vorhersage',
      expiredTitle: 'Diese Vorhersage ist abgelaufen',
      offline: 'Du bist offline. Die Vorhersage wird geladen, sobald du verbunden bist.',
      requestFailed: 'Der Wetterdienst antwortet nicht. Bitte versuche es gleich noch einmal.',
    },
    placeNotFound: 'Dieser Ort ist nicht mehr in deiner Liste',
    credits: 'Datenbasis: MET Norway und Deutscher Wetterdienst',
  },
});
