import { describe, expect, it } from 'vitest';
import { findMatchedPrefix, toSearchQuery } from '../../../core/places/placeSearch';

describe('toSearchQuery', () => {
  it.each([
    ['', null],
    [' H ', null],
    ['🌧', null],
    ['Ha', 'Ha'],
    [' munster ', 'munster'],
  ])('maps "%s" to %s', (text, expected) => {
    expect(toSearchQuery(text)).toBe(expected);
  });
});

describe('findMatchedPrefix', () => {
  it.each([
    ['Hamburg', 'ham', 'Ham'],
    ['Münster', 'Mün', 'Mün'],
    ['Münster', 'Muen', 'Mün'],
    ['Münster', 'munster', 'Münster'],
    ['Gießen', 'Giess', 'Gieß'],
    ['São Paulo', 'sao p', 'São P'],
    ['Buenos Aires', 'Bue', 'Bue'],
    ['Frankfurt am Main', 'Frankfurt, Hesse', 'Frankfurt'],
  ])('in "%s" for "%s" is "%s"', (name, query, expected) => {
    expect(findMatchedPrefix(name, query)).toBe(expected);
  });

  it('is undefined for a place that was found by its postcode', () => {
    expect(findMatchedPrefix('München', '80331')).toBeUndefined();
  });
});
