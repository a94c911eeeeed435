import { describe, expect, it } from 'vitest';
import { createRule, IMPERIAL_UNITS } from '../../support/factories';
import { createTestMeteogram, getTexts } from '../../support/meteogram';

function createLayer(entries, options) {
  return createTestMeteogram(entries, options).precipitation;
}

describe('1 mm in 1 h beside 6 mm in 6 h', () => {
  const [hourBar, periodBar] = createLayer([
    { precipMm: 1 },
    { precipMm: 6, durationHours: 6 },
  ]).bars;

  it('gives bars of equal height', () => {
    expect(periodBar.height).toBe(hourBar.height);
  });

  it('gives widths of 1 to 6', () => {
    expect(periodBar.width / hourBar.width).toBeCloseTo(6);
  });
});

describe('the precipitation layer', () => {
  it('has no bar for a dry hour', () => {
    expect(createLayer([{ precipMm: 0 }]).bars).toEqual([]);
  });

  it('keeps a trace visible beside a cloudburst', () => {
    expect(createLayer([{ precipMm: 0.1 }, { precipMm: 50 }]).bars[0].height).toBe(2);
  });

  it('has round ticks in mm/h', () => {
    expect(getTexts(createLayer([{ precipMm: 5 }]).ticks)).toEqual(['mm/h', '2', '4']);
  });

  it('has round ticks in in/h', () => {
    expect(getTexts(createLayer([{ precipMm: 1 }], { units: IMPERIAL_UNITS }).ticks)).toEqual([
      'in/h',
      '0.05',
      '0.1',
    ]);
  });

  it('has no numbers on its axis when dry', () => {
    expect(getTexts(createLayer([{}]).ticks)).toEqual(['mm/h']);
  });

  it.each([
    [6, ['10']],
    [4, []],
  ])('at %d mm/h shows a 10 mm/h threshold as %o', (precipMm, expected) => {
    const rules = [createRule({ type: 'heavyRain', threshold: 10 })];

    expect(getTexts(createLayer([{ precipMm }], { rules }).thresholds)).toEqual(expected);
  });

  it('rounds a threshold in in/h', () => {
    const rules = [createRule({ type: 'heavyRain', threshold: 10 })];
    const { thresholds } = createLayer([{ precipMm: 6 }], { rules, units: IMPERIAL_UNITS });

    expect(getTexts(thresholds)).toEqual(['0.39']);
  });
});
