import { defineMessages } from '../defineMessages';

export const weatherMessages = defineMessages({
  en: {
    compassPoints: ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'],
    sky: {
      clear: 'Clear',
      fair: 'Mostly clear',
      partlyCloudy: 'Partly cloudy',
      cloudy: 'Cloudy',
      fog: 'Fog',
      unknown: 'Changeable',
    },
    steady: {
      rain: { light: 'Light rain', moderate: 'Rain', heavy: 'Heavy rain' },
      sleet: { light: 'Light sleet', moderate: 'Sleet', heavy: 'Heavy sleet' },
      snow: { light: 'Light snow', moderate: 'Snow', heavy: 'Heavy snow' },
    },
    showers: {
      rain: { light: 'Light showers', moderate: 'Showers', heavy: 'Heavy showers' },
      sleet: {
        light: 'Light sleet showers',
        moderate: 'Sleet showers',
        heavy: 'Heavy sleet showers',
      },
      snow: { light: 'Light snow showers', moderate: 'Snow showers', heavy: 'Heavy snow showers' },
    },
    withThunder: '{{condition}}, thunder',
  },
  de: {
    compassPoints: ['N', 'NO', 'O', 'SO', 'S', 'SW', 'W', 'NW'],
    sky: {
      clear: 'Klar',
      fair: 'Heiter',
      partlyCloudy: 'Wolkig',
      cloudy: 'Bedeckt',
      fog: 'Nebel',
      unknown: 'Wechselhaft',
    },
    steady: {
      rain: { light: 'Leichter Regen', moderate: 'Regen', heavy: 'Starker Regen' },
      sleet: {
        light: 'Leichter Schneeregen',
        moderate: 'Schneeregen',
        heavy: 'Starker Schneeregen',
      },
      snow: { light: 'Leichter Schneefall', moderate: 'Schneefall', heavy: 'Starker Schneefall' },
    },
    showers: {
      rain: { light: 'Leichte Schauer', moderate: 'Schauer', heavy: 'Starke Schauer' },
      sleet: {
        light: 'Leichte Schneeregenschauer',
        moderate: 'Schneeregenschauer',
        heavy: 'Starke Schneeregenschauer',
      },
      snow: {
        light: 'Leichte Schneeschauer',
        moderate: 'Schneeschauer',
        heavy: 'Starke Schneeschauer',
      },
    },
    withThunder: '{{condition}}, Gewitter',
  },
});
