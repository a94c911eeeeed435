import { describe, expect, it } from 'vitest';
import { createWindArrowPath } from '../../../core/meteogram/windArrow';
import { createRule } from '../../support/factories';
import {
  createEntries,
  createTestMeteogram,
  getTexts,
  parsePathPoints,
} from '../../support/meteogram';

const RULES = [createRule({ type: 'wind', threshold: 60 / 3.6 })];

describe('the wind layer', () => {
  it('marks no gust from a provider as estimated', () => {
    expect(createTestMeteogram([{ gustMs: 8 }]).wind.estimatedGusts).toBeNull();
  });

  it('outlines only the hours with estimated gusts', () => {
    const { wind } = createTestMeteogram([{ gustMs: 8 }, {}, {}, { gustMs: 8 }]);
    const xs = parsePathPoints(wind.estimatedGusts.path).map(({ x }) => x);

    expect([xs[0], xs.at(-1)]).toEqual([7, 21]);
  });

  it.each([
    [12, ['60']],
    [8, []],
  ])('with gusts of %d m/s shows a 60 km/h threshold as %o', (gustMs, expected) => {
    expect(getTexts(createTestMeteogram([{ gustMs }], { rules: RULES }).thresholds)).toEqual(
      expected,
    );
  });

  it('gives a threshold priority over the tick at its height', () => {
    const { valueAxisLabels } = createTestMeteogram([{ gustMs: 18 }], { rules: RULES });

    expect(valueAxisLabels.filter(({ text }) => text === '60')).toMatchObject([
      { color: 'danger' },
    ]);
  });

  it('reaches a one-hour peak in the simplified curve of a week', () => {
    const entries = createEntries(168, (hour) => ({ gustMs: hour === 1 ? 25 : 8 }));
    const { wind, context } = createTestMeteogram(entries, { range: '7d' });
    const ys = parsePathPoints(wind.gustBandPath).map(({ y }) => y);

    expect(Math.min(...ys)).toBeCloseTo(context.lanes.wind.top);
  });
});

describe('createWindArrowPath', () => {
  it.each([
    [0, 'down', { x: 0, y: 5 }],
    [270, 'right', { x: 5, y: 0 }],
    [359, 'down', { x: 0.1, y: 5 }],
  ])('for a wind from %d° points %s', (windDirDeg, _, expectedTip) => {
    const [, tip] = parsePathPoints(createWindArrowPath(windDirDeg, 0, 0));

    expect(tip).toEqual(expectedTip);
  });
});
