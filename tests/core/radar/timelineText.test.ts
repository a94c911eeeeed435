import { expect, it } from 'vitest';
import {
  formatIntensity,
  formatLegendLimits,
  formatOutlookText,
  formatSlotOffset,
  formatSlotTime,
} from '../../../core/radar/timelineText';
import {
  BERLIN_ZONE,
  createForecast,
  createNowcast,
  createTestFormatter,
  GERMAN_LOCALE,
  IMPERIAL_UNITS,
  normalizeSpaces,
  NOW,
  US_LOCALE,
} from '../../support/factories';

const formatter = createTestFormatter();

it.each([
  [0, 'now'],
  [35, '+35 min'],
  [-60, '−60 min'],
])('formats offset %d as "%s"', (offsetMinutes, expected) => {
  expect(normalizeSpaces(formatSlotOffset({ offsetMinutes }, formatter))).toBe(expected);
});

it.each([
  [{ isNowcast: false }, '14:15 · observed'],
  [{ isNowcast: true }, '14:15 · forecast'],
  [null, '14:15'],
])('labels frame %j as "%s"', (frame, expected) => {
  expect(formatSlotTime({ time: NOW, frame }, BERLIN_ZONE, formatter)).toBe(expected);
});

it("uses the place's zone and the 12-hour setting", () => {
  const text = formatSlotTime(
    { time: NOW, frame: null },
    'Europe/London',
    createTestFormatter({ locale: US_LOCALE }),
  );
  expect(normalizeSpaces(text)).toBe('1:15 PM');
});

it.each([
  [null, 'rain', 'No radar data'],
  [0, 'rain', 'No rain'],
  [2.4, 'rain', 'Light rain'],
  [2.5, 'rain', 'Rain'],
  [10, 'rain', 'Heavy rain'],
  [1, 'snow', 'Light snow'],
])('describes %s mm/h of %s as "%s"', (mmPerHour, type, expected) => {
  expect(formatIntensity(mmPerHour, type, formatter)).toBe(expected);
});

it.each([
  ['millimetres', {}, '0.1 0.5 1.2 2.5 5 10 25'],
  ['German', { locale: GERMAN_LOCALE }, '0,1 0,5 1,2 2,5 5 10 25'],
  ['inches', { units: IMPERIAL_UNITS }, '0.004 0.02 0.05 0.1 0.2 0.4 1'],
])('formats the legend in %s', (_, options, expected) => {
  expect(formatLegendLimits(createTestFormatter(options)).join(' ')).toBe(expected);
});

it('prefers the forecast to "No rain" during a likely radar outage', () => {
  const weather = {
    nowcast: createNowcast([]),
    forecast: createForecast([{ precipMm: 2 }, { precipMm: 2 }]),
  };
  expect(normalizeSpaces(formatOutlookText(weather, BERLIN_ZONE, NOW, formatter))).toBe(
    'Forecast: about 2.0 mm in the next hour',
  );
});
