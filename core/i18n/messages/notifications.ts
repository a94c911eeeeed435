import { defineMessages } from '../defineMessages';

/** Single braces are placeholders of `parseTemplate`, which i18next leaves as they are. */
export const notificationsMessages = defineMessages({
  en: {
    rainSoon: {
      title: 'Rain at {place}',
      body: 'From {time}, about {value}\u00a0{unit} in the next hour',
      headline: 'Rain from {time}',
      detail: 'About {value}\u00a0{unit} in the next hour',
    },
    frost: {
      title: 'Frost at {place}',
      body: 'Down to {value}\u00a0{unit}, from {weekday} {time}',
      headline: 'Frost from {time}',
      detail: 'Down to {value}\u00a0{unit}',
    },
    heat: {
      title: 'Heat at {place}',
      body: 'Up to {value}\u00a0{unit}, from {weekday} {time}',
      headline: 'Heat from {time}',
      detail: 'Up to {value}\u00a0{unit}',
    },
    wind: {
      title: 'Wind at {place}',
      body: 'Gusts up to {value}\u00a0{unit}, from {weekday} {time}',
      headline: 'Wind from {time}',
      detail: 'Gusts up to {value}\u00a0{unit}',
    },
    estimatedWind: {
      body: 'Gusts up to {value}\u00a0{unit} (estimated), from {weekday} {time}',
      detail: 'Gusts up to {value}\u00a0{unit} (estimated)',
    },
    heavyRain: {
      title: 'Heavy rain at {place}',
      body: 'Up to {value}\u00a0{unit}/h, from {weekday} {time}',
      headline: 'Heavy rain from {time}',
      detail: 'Up to {value}\u00a0{unit}/h',
    },
  },
  de: {
    rainSoon: {
      title: '{place}: Regen',
      body: 'Ab {time}, etwa {value}\u00a0{unit} in der folgenden Stunde',
      headline: 'Regen ab {time}',
      detail: 'Etwa {value}\u00a0{unit} in der folgenden Stunde',
    },
    frost: {
      title: '{place}: Frost',
      body: 'Bis {value}\u00a0{unit}, ab {weekday} {time}',
      headline: 'Frost ab {time}',
      detail: 'Bis {value}\u00a0{unit}',
    },
    heat: {
      title: '{place}: Hitze',
      body: 'Bis {value}\u00a0{unit}, ab {weekday} {time}',
      headline: 'Hitze ab {time}',
      detail: 'Bis {value}\u00a0{unit}',
    },
    wind: {
      title: '{place}: Wind',
      body: 'Böen bis {value}\u00a0{unit}, ab {weekday} {time}',
      headline: 'Wind ab {time}',
      detail: 'Böen bis {value}\u00a0{unit}',
    },
    estimatedWind: {
      body: 'Böen bis {value}\u00a0{unit} (geschätzt), ab {weekday} {time}',
      detail: 'Böen bis {value}\u00a0{unit} (geschätzt)',
    },
    heavyRain: {
      title: '{place}: Starkregen',
      body: 'Bis {value}\u00a0{unit}/h, ab {weekday} {time}',
      headline: 'Starkregen ab {time}',
      detail: 'Bis {value}\u00a0{unit}/h',
    },
  },
});
