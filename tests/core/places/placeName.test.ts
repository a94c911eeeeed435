import { describe, expect, it } from 'vitest';
import {
  normalizePlaceName,
  truncatePlaceName,
  validatePlaceName,
} from '../../../core/places/placeName';

describe('normalizePlaceName', () => {
  it('trims the name and collapses its whitespace', () => {
    expect(normalizePlaceName('  Old \n mill ')).toBe('Old mill');
  });

  it('keeps markup, placeholders and emoji literally', () => {
    expect(normalizePlaceName('<b>{{time}} & "Oma"</b> 🌧')).toBe('<b>{{time}} & "Oma"</b> 🌧');
  });
});

describe('validatePlaceName', () => {
  it.each([
    ['only whitespace', '   ', 'empty'],
    ['1 character', 'A', null],
    ['40 characters', 'a'.repeat(40), null],
    ['41 characters', 'a'.repeat(41), 'tooLong'],
    ['40 emoji', '🌧'.repeat(40), null],
    ['40 decomposed umlauts', 'u\u0308'.repeat(40), null],
  ])('checks a name of %s', (_description, name, expected) => {
    expect(validatePlaceName(name)).toBe(expected);
  });
});

describe('truncatePlaceName', () => {
  it('keeps a name of 40 characters', () => {
    expect(truncatePlaceName('a'.repeat(40))).toBe('a'.repeat(40));
  });

  it('shortens a longer name to 40 characters with an ellipsis', () => {
    expect(truncatePlaceName('a'.repeat(58))).toBe(`${'a'.repeat(39)}…`);
  });
});
