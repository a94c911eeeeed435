import { describe, expect, it } from 'vitest';
import { getDominantSymbol, setSymbolDaylight } from '../../../core/forecast/dominantSymbol';
import { createForecast } from '../../support/factories';

function getSymbol(entries) {
  return getDominantSymbol(createForecast(entries).hours);
}

describe('getDominantSymbol', () => {
  it('is the symbol of the wettest hour', () => {
    expect(
      getSymbol([
        { symbol: 'cloudy' },
        { symbol: 'heavyrain', precipMm: 4 },
        { symbol: 'rain', precipMm: 1 },
      ]),
    ).toBe('heavyrain');
  });

  it('is the median sky of dry hours', () => {
    expect(
      getSymbol([{ symbol: 'cloudy' }, { symbol: 'clearsky_day' }, { symbol: 'fair_day' }]),
    ).toBe('fair_day');
  });

  it('ignores a trace of rain in a long period', () => {
    expect(
      getSymbol([
        { symbol: 'lightrain', precipMm: 0.1 },
        { symbol: 'fair_day', durationHours: 6 },
      ]),
    ).toBe('fair_day');
  });
});

describe('setSymbolDaylight', () => {
  it.each([
    ['fair_night', 'fair_day'],
    ['fair_polartwilight', 'fair_polartwilight'],
    ['cloudy', 'cloudy'],
  ])('turns %s into %s by day', (symbolCode, expected) => {
    expect(setSymbolDaylight(symbolCode, 'day')).toBe(expected);
  });
});
