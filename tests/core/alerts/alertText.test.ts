import { describe, expect, it } from 'vitest';
import {
  formatRuleTitle,
  formatWatchedTypes,
  getRuleStatus,
  summarizeRules,
} from '../../../core/alerts/alertText';
import { HOUR_MS } from '../../../core/time/duration';
import {
  createRule,
  createTestFormatter,
  GERMAN_LOCALE,
  IMPERIAL_UNITS,
  NEW_YORK,
  normalizeSpaces,
  NOW,
  OSLO,
} from '../../support/factories';
import { createAlertContext } from './alertContext';

const FROST_RULE = createRule();
const PAUSED_RULE = createRule({ paused: true });
const WIND_RULE = createRule({ type: 'wind', threshold: 60 / 3.6 });
const RAIN_RULE = createRule({ type: 'rainSoon', threshold: 0.1, leadMinutes: 30 });
const HEAVY_RAIN_RULE = createRule({ type: 'heavyRain', threshold: 10 });

function formatStatus(rule, contextOptions) {
  return normalizeSpaces(getRuleStatus(rule, createAlertContext(contextOptions)).text);
}

describe('formatRuleTitle', () => {
  it.each([
    ['Frost at −2 °C or below', FROST_RULE, {}],
    ['Frost at 28.4 °F or below', FROST_RULE, { units: IMPERIAL_UNITS }],
    ['Gusts of 60 km/h or more', WIND_RULE, {}],
    ['Böen ab 60 km/h', WIND_RULE, { locale: GERMAN_LOCALE }],
    ['Rain of 10 mm/h or more', HEAVY_RAIN_RULE, {}],
    ['Rain soon', RAIN_RULE, {}],
    ['Rain soon, from 0.5 mm per 5 min', { ...RAIN_RULE, threshold: 0.5 }, {}],
  ])('formats %j', (expected, rule, formatterOptions) => {
    expect(normalizeSpaces(formatRuleTitle(rule, createTestFormatter(formatterOptions)))).toBe(
      expected,
    );
  });
});

describe('getRuleStatus', () => {
  it('names the extreme and the first matching hour', () => {
    const hours = [{ tempC: 1 }, { tempC: -2 }, { tempC: -4 }];
    expect(formatStatus(FROST_RULE, { hours })).toBe('Down to −4 °C, Sun 15:00');
  });

  it('uses the time zone of the place', () => {
    const hours = [{ tempC: 1 }, { tempC: -3 }];
    expect(formatStatus(FROST_RULE, { hours, place: NEW_YORK })).toBe('Down to −3 °C, Sun 09:00');
  });

  it('says "now" for an event that is under way', () => {
    expect(formatStatus(WIND_RULE, { hours: [{ gustMs: 20 }] })).toBe('Up to 72 km/h, now');
  });

  it('marks an estimated gust', () => {
    expect(formatStatus(WIND_RULE, { hours: [{}, { windMs: 11 }] })).toBe(
      'Up to 67 km/h (estimated), Sun 15:00',
    );
  });

  it('is clear once the frost has passed', () => {
    const hours = [{ tempC: -3 }, { tempC: 8 }];
    expect(formatStatus(FROST_RULE, { hours, now: NOW + HOUR_MS })).toBe(
      'Lowest in the next 24 h: 8 °C',
    );
  });

  it('adds a decimal when the rounded value would seem to reach the threshold', () => {
    expect(formatStatus(FROST_RULE, { hours: [{ tempC: -1.6 }] })).toBe(
      'Lowest in the next 24 h: −1.6 °C',
    );
  });

  it('says that a dry forecast has no rain', () => {
    expect(formatStatus(HEAVY_RAIN_RULE, { hours: [{ precipMm: 0 }] })).toBe(
      'No rain in the next 24 h',
    );
  });

  it('names the start of rain within the lead time', () => {
    expect(formatStatus(RAIN_RULE, { stepsMm: [0, 0, 0, 0, 0.2] })).toBe('Starts at 14:35');
  });

  it('names the lead time and the countdown while it is dry', () => {
    expect(formatStatus({ ...RAIN_RULE, delivery: 'liveActivity' }, { stepsMm: [] })).toBe(
      '30 min ahead · Countdown',
    );
  });

  it('says that rain soon is unavailable outside radar coverage', () => {
    expect(formatStatus(RAIN_RULE, { place: OSLO })).toBe('Unavailable here: no radar coverage');
  });

  it('makes no statement from a forecast older than 12 h', () => {
    const hours = Array(24).fill({ tempC: -5 });
    expect(formatStatus(FROST_RULE, { hours, now: NOW + 13 * HOUR_MS })).toBe(
      'No current weather data',
    );
  });

  it('does not evaluate a paused rule', () => {
    expect(formatStatus(PAUSED_RULE, { hours: [{ tempC: -5 }] })).toBe('Paused');
  });
});

describe('summarizeRules', () => {
  const context = createAlertContext({ hours: [{}, {}, { gustMs: 20 }] });

  it.each([
    ['No alerts', []],
    ['1 alert', [FROST_RULE, PAUSED_RULE]],
    ['2 alerts paused', [PAUSED_RULE, PAUSED_RULE]],
  ])('formats %j', (text, rules) => {
    expect(summarizeRules(rules, context)).toEqual({ text, isActive: false });
  });

  it('names the earliest active alert', () => {
    expect(summarizeRules([FROST_RULE, WIND_RULE], context)).toEqual({
      text: '2 alerts · Wind Sun 16:00',
      isActive: true,
    });
  });
});

describe('formatWatchedTypes', () => {
  it('lists each unpaused type once', () => {
    const rules = [WIND_RULE, PAUSED_RULE, RAIN_RULE, WIND_RULE];
    expect(formatWatchedTypes(rules, createTestFormatter())).toBe('Wind · Rain soon');
  });
});
