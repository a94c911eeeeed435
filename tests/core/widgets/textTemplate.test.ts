import { describe, expect, it } from 'vitest';
import { fillTemplate, parseTemplate } from '../../../core/widgets/textTemplate';

describe('parseTemplate', () => {
  it('splits a pattern into literal and field parts', () => {
    expect(parseTemplate('{value} at {time}')).toEqual([
      { field: 'value' },
      { text: ' at ' },
      { field: 'time' },
    ]);
  });

  it('does not search a literal for placeholders', () => {
    expect(parseTemplate('{place}', { place: '{time}' })).toEqual([{ text: '{time}' }]);
  });

  it('rejects an unknown placeholder', () => {
    expect(() => parseTemplate('at {town}')).toThrow(
      'unknown placeholder {town} (pattern=at {town})',
    );
  });
});

describe('fillTemplate', () => {
  it('replaces each field with its value', () => {
    expect(fillTemplate(parseTemplate('Rain in {minutes} min'), { minutes: '5' })).toBe(
      'Rain in 5 min',
    );
  });
});
