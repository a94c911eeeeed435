import {
  createPlace,
  GERMAN_LOCALE,
  IMPERIAL_UNITS,
  NEW_YORK,
  US_LOCALE,
} from '../support/factories';

/** From 14:15. Rain starts at 14:35. */
export const RAIN_STEPS_MM = [0, 0, 0, 0.05, 0.4, 0.8, 0.8, 0.4];

const RAIN_PUSH = {
  type: 'rainSoon',
  triggeredFor: '2027-04-11T12:35:00.000Z',
  value: 0.8,
  rain: { totalMm: 2.4, stepsMm: RAIN_STEPS_MM },
};
const US_OPTIONS = { locale: US_LOCALE, units: IMPERIAL_UNITS };

/** Each case changes the default: −3 °C in Munich on Monday 05:00, in English and metric units. */
export const PUSH_CASES = {
  frost: {},
  frostNearZero: { push: { value: -0.4 } },
  frostAtHalfDegree: { push: { value: -2.5 } },
  frostAfterClockChange: { push: { triggeredFor: '2027-10-31T01:00:00.000Z' } },
  frostInNewYork: {
    ...US_OPTIONS,
    place: NEW_YORK,
    push: { triggeredFor: '2027-01-10T03:00:00.000Z' },
  },
  frostAtMidnight: { ...US_OPTIONS, push: { triggeredFor: '2027-04-11T22:00:00.000Z' } },
  markupInName: { place: createPlace({ name: '<b>{{time}} & "Oma"</b> 🌧' }) },
  heatAtNoon: {
    ...US_OPTIONS,
    push: { type: 'heat', value: 35, triggeredFor: '2027-04-12T10:00:00.000Z' },
  },
  wind: { push: { type: 'wind', value: 18.3 } },
  estimatedWind: { push: { type: 'wind', value: 18.7, isEstimated: true } },
  heavyRainInGerman: { locale: GERMAN_LOCALE, push: { type: 'heavyRain', value: 12.25 } },
  rain: { push: RAIN_PUSH },
  traceOfRain: { ...US_OPTIONS, push: { ...RAIN_PUSH, rain: { totalMm: 0.1, stepsMm: [0.1] } } },
};
