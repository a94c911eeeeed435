import { describe, expect, it } from 'vitest';
import { evaluateRule, getActiveAlerts } from '../../../core/alerts/evaluateRule';
import { HOUR_MS, MINUTE_MS } from '../../../core/time/duration';
import { createForecast, createNowcast, createRule, NOW } from '../../support/factories';

const FROST_RULE = createRule({ type: 'frost', threshold: -2 });
const WIND_RULE = createRule({ type: 'wind', threshold: 17 });
const RAIN_RULE = createRule({ type: 'rainSoon', threshold: 0.1, leadMinutes: 30 });

function createForecastWeather(hours, fetchedAt = NOW) {
  return { forecast: createForecast(hours, fetchedAt), nowcast: null };
}

function createRadarWeather(stepsMm) {
  return { forecast: null, nowcast: createNowcast(stepsMm) };
}

function createMildHours(hourCount) {
  return Array(hourCount).fill({ tempC: 5 });
}

describe('evaluateRule', () => {
  it.each([
    ['frost', -2, { tempC: -2 }],
    ['heat', 30, { tempC: 30 }],
    ['wind', 17, { gustMs: 17 }],
    ['heavyRain', 10, { precipMm: 10 }],
  ])('matches %s exactly at the threshold', (type, threshold, hour) => {
    const rule = createRule({ type, threshold });

    expect(evaluateRule(rule, createForecastWeather([hour]), NOW).status).toBe('matched');
  });

  it.each([
    ['frost', -2, { tempC: -1.9 }],
    ['heat', 30, { tempC: 29.9 }],
    ['wind', 17, { gustMs: 16.9 }],
    ['heavyRain', 10, { precipMm: 9.9 }],
  ])('is clear for %s just short of the threshold', (type, threshold, hour) => {
    const rule = createRule({ type, threshold });

    expect(evaluateRule(rule, createForecastWeather([hour]), NOW).status).toBe('clear');
  });

  it('reports the first matching hour and the extreme of the window', () => {
    const weather = createForecastWeather([{ tempC: 1 }, { tempC: -3 }, { tempC: -5 }]);

    expect(evaluateRule(FROST_RULE, weather, NOW)).toEqual({
      status: 'matched',
      triggeredFor: Date.parse('2027-04-11T13:00Z'),
      value: -5,
      isEstimated: false,
    });
  });

  it.each([
    [23, 'matched'],
    [24, 'clear'],
  ])('treats frost %i hours after the current hour as %s', (hourCount, status) => {
    const weather = createForecastWeather([...createMildHours(hourCount), { tempC: -3 }]);

    expect(evaluateRule(FROST_RULE, weather, NOW).status).toBe(status);
  });

  it.each([
    [6, 'matched'],
    [7, 'clear'],
  ])('treats rain %i steps ahead as %s with a lead of 30 min', (stepCount, status) => {
    const weather = createRadarWeather([...Array(stepCount).fill(0), 0.1]);

    expect(evaluateRule(RAIN_RULE, weather, NOW).status).toBe(status);
  });

  it('compares the hourly rate of a 6-hour period', () => {
    const rule = createRule({ type: 'heavyRain', threshold: 10 });
    const weather = createForecastWeather([{ durationHours: 6, precipMm: 12 }]);

    expect(evaluateRule(rule, weather, NOW)).toMatchObject({ status: 'clear', value: 2 });
  });

  it('matches an estimated gust and marks it', () => {
    const evaluation = evaluateRule(WIND_RULE, createForecastWeather([{ windMs: 11 }]), NOW);

    expect(evaluation).toMatchObject({ status: 'matched', value: 18.7, isEstimated: true });
  });

  it('is unknown without data', () => {
    expect(evaluateRule(FROST_RULE, createRadarWeather([]), NOW).status).toBe('unknown');
  });

  it('is unknown for a forecast older than 12 h', () => {
    const weather = createForecastWeather(Array(48).fill({ tempC: -3 }));

    expect(evaluateRule(FROST_RULE, weather, NOW + 12 * HOUR_MS + 1).status).toBe('unknown');
  });

  it('is unknown for a radar run older than 20 min', () => {
    const weather = createRadarWeather(Array(25).fill(1));

    expect(evaluateRule(RAIN_RULE, weather, NOW + 21 * MINUTE_MS).status).toBe('unknown');
  });
});

describe('getActiveAlerts', () => {
  it('lists the earliest alert first', () => {
    const weather = createForecastWeather([{ gustMs: 20 }, { tempC: -3 }]);

    const alerts = getActiveAlerts([FROST_RULE, WIND_RULE], weather, NOW);

    expect(alerts.map((alert) => alert.rule.type)).toEqual(['wind', 'frost']);
  });

  it('omits a paused rule', () => {
    const weather = createForecastWeather([{ tempC: -3 }]);

    expect(getActiveAlerts([{ ...FROST_RULE, paused: true }], weather, NOW)).toEqual([]);
  });

  it('omits frost from 03:00 to 06:00 at 09:00', () => {
    const hours = [...Array(3).fill({ tempC: -3 }), ...createMildHours(30)];
    const weather = createForecastWeather(hours, Date.parse('2027-01-11T03:00+01:00'));

    const alerts = getActiveAlerts([FROST_RULE], weather, Date.parse('2027-01-11T09:00+01:00'));

    expect(alerts).toEqual([]);
  });
});
