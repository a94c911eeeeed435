import { describe, expect, it } from 'vitest';
import { formatRainSentence } from '../../../core/radar/rainSentence';
import {
  BERLIN_ZONE,
  createTestFormatter,
  GERMAN_LOCALE,
  IMPERIAL_UNITS,
  normalizeSpaces,
  US_LOCALE,
} from '../../support/factories';

const TIME = Date.parse('2027-04-11T14:35+02:00');
const STARTING = {
  kind: 'starting',
  type: 'rain',
  startsAt: TIME,
  totalMm: 2.4,
  isLowerBound: false,
};
const RAINING = { kind: 'raining', type: 'rain', endsAt: TIME };
const DRY = { kind: 'dry', lastStepAt: TIME, drizzleAt: null, forecastMm: null };

function formatSentence(outlook, formatterOptions = {}) {
  return formatRainSentence(outlook, BERLIN_ZONE, createTestFormatter(formatterOptions));
}

describe('formatRainSentence', () => {
  it.each([
    ['Rain from 14:35, about 2.4 mm in the next hour', STARTING],
    ['Rain from 14:35, at least 2.4 mm', { ...STARTING, isLowerBound: true }],
    ['Snow from 14:35, about 2.4 mm in the next hour', { ...STARTING, type: 'snow' }],
    ['Rain until 14:35', RAINING],
    ['Sleet until 14:35', { ...RAINING, type: 'sleet' }],
    ['Rain for at least the next two hours', { ...RAINING, endsAt: null }],
    ['No rain in the next two hours', DRY],
    ['Forecast: about 1.3 mm in the next hour', { kind: 'forecast', forecastMm: 1.3 }],
    ['Forecast: no rain in the next hour', { kind: 'forecast', forecastMm: 0 }],
  ])('writes "%s"', (expected, outlook) => {
    expect(normalizeSpaces(formatSentence(outlook).text)).toBe(expected);
  });

  it.each([
    ['Drizzle possible from 14:35', { ...DRY, drizzleAt: TIME }],
    ['Forecast: about 2.0 mm in the next hour', { ...DRY, forecastMm: 2 }],
  ])('adds the second line "%s"', (expected, outlook) => {
    expect(normalizeSpaces(formatSentence(outlook).secondLine)).toBe(expected);
  });

  it('omits the amount from the short text', () => {
    expect(formatSentence(STARTING).shortText).toBe('Rain from 14:35');
  });

  it("uses the user's clock and units", () => {
    const { text } = formatSentence(STARTING, { locale: US_LOCALE, units: IMPERIAL_UNITS });

    expect(normalizeSpaces(text)).toBe('Rain from 2:35 PM, about 0.09 in in the next hour');
  });

  it('writes German with a decimal comma', () => {
    const { text } = formatSentence(STARTING, { locale: GERMAN_LOCALE });

    expect(normalizeSpaces(text)).toBe('Regen ab 14:35, etwa 2,4 mm in der folgenden Stunde');
  });
});
