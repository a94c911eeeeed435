import { describe, expect, it } from 'vitest';
import { createEntries, createTestMeteogram } from '../../support/meteogram';

const FAIR_WEEK = createEntries(192, () => ({ symbol: 'fair_day' }));

describe('the symbol columns', () => {
  it.each([
    ['12h', 370, 12],
    ['48h', 330, 12],
    ['7d', 330, 7],
    ['7d', 778, 28],
    ['48h', 1100, 24],
  ])('of %s in %d points number %d', (range, width, expectedCount) => {
    expect(createTestMeteogram(FAIR_WEEK, { range, width }).columns).toHaveLength(expectedCount);
  });

  it('show the moon from sunset on', () => {
    const { columns } = createTestMeteogram(FAIR_WEEK, { range: '12h' });

    expect(columns.slice(5, 7).map((column) => column.symbol)).toEqual(['fair_day', 'fair_night']);
  });

  it('take the direction of their strongest wind', () => {
    const entries = [
      { windMs: 2, windDirDeg: 90 },
      { windMs: 9, windDirDeg: 270 },
    ];

    expect(createTestMeteogram(entries).columns[0].windDirDeg).toBe(270);
  });

  it('end where an old forecast ends', () => {
    expect(createTestMeteogram(createEntries(3), { range: '12h' }).columns).toHaveLength(3);
  });
});
