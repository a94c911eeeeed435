import { describe, expect, it } from 'vitest';
import { groupByDay } from '../../../core/forecast/days';
import { BERLIN_ZONE, createRule, IMPERIAL_UNITS } from '../../support/factories';
import {
  createEntries,
  createTestMeteogram,
  getTexts,
  parsePathPoints,
} from '../../support/meteogram';

/** Three days that start at `highC`, reach `lowC` after 12 hours, and repeat. */
function createDailyCycle(lowC, highC) {
  return createEntries(72, (hour) => ({
    tempC: lowC + ((highC - lowC) * Math.abs((hour % 24) - 12)) / 12,
  }));
}

function createLayer(entries, options) {
  return createTestMeteogram(entries, options).temperature;
}

describe('the temperature curve', () => {
  it('is a horizontal line at a constant 5 °C', () => {
    const ys = parsePathPoints(createLayer(createDailyCycle(5, 5)).linePath).map(({ y }) => y);

    expect(Math.max(...ys) - Math.min(...ys)).toBe(0);
  });

  it('does not overshoot a sudden rise', () => {
    const layer = createLayer(createEntries(49, (hour) => ({ tempC: hour < 24 ? 2 : 20 })));
    const ys = parsePathPoints(layer.linePath).map(({ y }) => y);

    expect([Math.max(...ys), Math.min(...ys)]).toEqual([ys[0], ys.at(-1)]);
  });

  it('ends where an old forecast ends', () => {
    expect(parsePathPoints(createLayer(createEntries(24)).linePath).at(-1).x).toBe(168);
  });

  it('changes colour where it crosses 0 °C', () => {
    const { freezingY, getCurveY } = createLayer(createDailyCycle(-6, 6));

    expect(freezingY).toBeCloseTo(getCurveY(42));
  });

  it('has no freezing part when it only touches 0 °C', () => {
    const { temperature, context } = createTestMeteogram(createDailyCycle(0, 6));

    expect(temperature.freezingY).toBe(context.lanes.temperature.bottom);
  });
});

describe('temperature labels', () => {
  it('mark each high and low', () => {
    expect(getTexts(createLayer(createDailyCycle(-12, 19)).labels)).toEqual([
      '19°',
      '19°',
      '−12°',
      '−12°',
    ]);
  });

  it('name a constant temperature once', () => {
    expect(getTexts(createLayer(createDailyCycle(5, 5)).labels)).toEqual(['5°']);
  });

  it('mark only the overall extremes of a nearly flat curve', () => {
    expect(getTexts(createLayer(createDailyCycle(4, 5)).labels)).toEqual(['5°', '4°']);
  });

  it('add a value every two hours at 12 h', () => {
    const { labels } = createLayer(createDailyCycle(0, 12), { range: '12h' });

    expect(getTexts(labels).join(' ')).toBe('12° 0° 10° 8° 6° 4° 2°');
  });

  it('use the unit of the user', () => {
    expect(
      getTexts(createLayer(createDailyCycle(10, 10), { units: IMPERIAL_UNITS }).labels),
    ).toEqual(['50°']);
  });

  it('agree with a daily high and low that are 6-hour extremes', () => {
    const entries = [
      { durationHours: 6, tempC: 5, minTempC: 2 },
      { durationHours: 6, tempC: 6 },
      { durationHours: 6, tempC: 15, maxTempC: 18 },
    ];
    const { temperature, context } = createTestMeteogram(entries, {
      range: '7d',
      now: Date.parse('2027-04-12T00:00Z'),
    });

    expect(getTexts(temperature.labels)).toEqual(['18°', '2°']);
    expect(groupByDay(context.hours, BERLIN_ZONE)).toMatchObject([{ highC: 18, lowC: 2 }]);
  });
});

describe('temperature thresholds', () => {
  it.each([
    ['near frost rule', { type: 'frost', threshold: -2 }, ['−2°']],
    ['near heat rule', { type: 'heat', threshold: 25 }, ['25°']],
    ['distant rule', { type: 'heat', threshold: 30 }, []],
    ['paused rule', { type: 'frost', threshold: -2, paused: true }, []],
  ])('for a %s, %o, are %o', (_, rule, expected) => {
    const { thresholds } = createLayer(createDailyCycle(1, 24), { rules: [createRule(rule)] });

    expect(getTexts(thresholds)).toEqual(expected);
  });
});
