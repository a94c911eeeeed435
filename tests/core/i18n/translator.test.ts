import { describe, expect, it } from 'vitest';
import { createTranslator } from '../../../core/i18n/translator';

describe('createTranslator', () => {
  it('keeps its language when another translator is created', () => {
    const translators = [createTranslator('en'), createTranslator('de')];

    expect(translators.map((t) => t('calendar.today'))).toEqual(['Today', 'Heute']);
  });

  it.each(['<b>{{time}} & "Oma"</b> 🌧', '$t(common.back)', "$& $'"])(
    'inserts the place name %s literally',
    (place) => {
      expect(createTranslator('en')('common.placeDeleted', { place })).toBe(`${place} deleted`);
    },
  );
});
