import { defineMessages } from '../defineMessages';

export const dataSourcesMessages = defineMessages({
  en: {
    title: 'Data sources',
    summary: 'MET Norway, DWD, GeoNames',
    dataLabel: 'Weather and places',
    softwareLabel: 'Map, type and icons',
    disclaimer:
      'Nieselo is independent of these providers. Its alerts do not replace official weather warnings.',
    metNorway: {
      purpose: 'Forecast',
      credit:
        'Based on data from MET Norway, the Norwegian Meteorological Institute. Nieselo converts and rounds the values, adds daily summaries, and fills in missing gusts from DWD or with a marked estimate.',
    },
    dwd: {
      purpose: 'Rain radar and gusts',
      credit:
        'Based on data from Deutscher Wetterdienst, delivered by Bright Sky. Nieselo crops, reprojects and colours the radar images, and derives rain times and amounts from them.',
    },
    geoNames: {
      purpose: 'Place search and town names',
      credit:
        'Names, regions, postcodes and time zones come from GeoNames. Nieselo rounds the coordinates and shows a selection of towns on the map.',
    },
    naturalEarth: {
      purpose: 'Base map',
      credit:
        'Made with Natural Earth, which is in the public domain. The map is cropped, simplified and stored in the app.',
    },
    mapLibre: { purpose: 'Map rendering', credit: '© MapLibre contributors, © Mapbox' },
    figtree: { purpose: 'Typeface', credit: '© 2022 The Figtree Project Authors' },
    phosphor: { purpose: 'Icons', credit: '© Phosphor Icons' },
  },
  de: {
    title: 'Datenquellen',
    summary: 'MET Norway, DWD, GeoNames',
    dataLabel: 'Wetter und Orte',
    softwareLabel: 'Karte, Schrift und Symbole',
    disclaimer:
      'Nieselo ist von diesen Anbietern unabhängig. Die Warnungen der App ersetzen keine amtlichen Wetterwarnungen.',
    metNorway: {
      purpose: 'Vorhersage',
      credit:
        'Datenbasis: MET Norway, das Norwegische Meteorologische Institut. Nieselo rechnet die Werte um, rundet sie, fasst Tage zusammen und ergänzt fehlende Böen mit DWD-Daten oder einer gekennzeichneten Schätzung.',
    },
    dwd: {
      purpose: 'Regenradar und Böen',
      credit:
        'Datenbasis: Deutscher Wetterdienst, bereitgestellt über Bright Sky. Nieselo schneidet die Radarbilder zu, projiziert sie um, färbt sie ein und leitet daraus Regenzeiten und Mengen ab.',
    },
    geoNames: {
      purpose: 'Ortssuche und Ortsnamen',
      credit:
        'Namen, Regionen, Postleitzahlen und Zeitzonen stammen von GeoNames. Nieselo rundet die Koordinaten und zeigt eine Auswahl der Orte auf der Karte.',
    },
    naturalEarth: {
      purpose: 'Grundkarte',
      credit:
        'Erstellt mit den gemeinfreien Daten von Natural Earth. Die Karte ist zugeschnitten, vereinfacht und in der App gespeichert.',
    },
    mapLibre: { purpose: 'Kartenanzeige', credit: '© MapLibre contributors, © Mapbox' },
    figtree: { purpose: 'Schrift', credit: '© 2022 The Figtree Project Authors' },
    phosphor: { purpose: 'Symbole', credit: '© Phosphor Icons' },
  },
});
