import { describe, expect, it } from 'vitest';
import { formatCondition, parseSymbolCode } from '../../../core/forecast/condition';
import { createTestFormatter } from '../../support/factories';

describe('parseSymbolCode', () => {
  it('splits a code into sky, daylight, precipitation and thunder', () => {
    expect(parseSymbolCode('heavyrainshowersandthunder_night')).toEqual({
      sky: 'partlyCloudy',
      daylight: 'night',
      precipitation: { type: 'rain', intensity: 'heavy' },
      hasThunder: true,
    });
  });

  it('reads a code that MET Norway spells with a doubled s', () => {
    expect(parseSymbolCode('lightssnowshowersandthunder_day').precipitation).toEqual({
      type: 'snow',
      intensity: 'light',
    });
  });

  it.each(['sandstorm_day', '', 'constructor'])('gives a neutral condition for "%s"', (code) => {
    expect(parseSymbolCode(code)).toMatchObject({ sky: 'unknown', precipitation: null });
  });
});

describe('formatCondition', () => {
  it.each([
    ['fair_night', 'Mostly clear'],
    ['sleet', 'Sleet'],
    ['lightrainshowers_day', 'Light showers'],
    ['heavyrainandthunder', 'Heavy rain, thunder'],
    ['sandstorm', 'Changeable'],
  ])('describes %s as "%s"', (code, expected) => {
    expect(formatCondition(code, createTestFormatter())).toBe(expected);
  });
});
