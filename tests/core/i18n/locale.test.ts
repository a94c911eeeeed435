import { describe, expect, it } from 'vitest';
import { selectLanguage } from '../../../core/i18n/locale';

describe('selectLanguage', () => {
  it('selects the first supported preference', () => {
    expect(selectLanguage(['tr', 'de', 'en'])).toBe('de');
  });

  it('falls back to English', () => {
    expect(selectLanguage(['fr', null])).toBe('en');
  });
});
