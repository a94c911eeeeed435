import { describe, expect, it } from 'vitest';
import { getSymbolShapes } from '../../../core/forecast/symbolShapes';

/** Every concatenation of one string from each of `parts`. */
function combineParts(...parts) {
  return parts.reduce((prefixes, suffixes) =>
    prefixes.flatMap((prefix) => suffixes.map((suffix) => prefix + suffix)),
  );
}

const PRECIPITATION = combineParts(['light', '', 'heavy'], ['rain', 'sleet', 'snow']);
const THUNDER = ['', 'andthunder'];
const DAYLIGHT = ['_day', '_night', '_polartwilight'];
const SYMBOL_CODES = [
  'cloudy',
  'fog',
  ...combineParts(['clearsky', 'fair', 'partlycloudy'], DAYLIGHT),
  ...combineParts(PRECIPITATION, THUNDER),
  ...combineParts(PRECIPITATION, ['showers'], THUNDER, DAYLIGHT),
];

describe('getSymbolShapes', () => {
  it('draws 83 different symbols', () => {
    expect(new Set(SYMBOL_CODES.map((code) => JSON.stringify(getSymbolShapes(code)))).size).toBe(
      83,
    );
  });

  it('accepts the codes that MET Norway spells with a doubled s', () => {
    expect(getSymbolShapes('lightssnowshowersandthunder_day')).toEqual(
      getSymbolShapes('lightsnowshowersandthunder_day'),
    );
  });

  it('draws the outline of a cloud for an unknown code', () => {
    expect(getSymbolShapes('sandstorm')).toMatchObject([{ color: 'cloudCover', strokeWidth: 2 }]);
  });
});
