import { describe, expect, it } from 'vitest';

const messageModules = import.meta.glob('../../../core/i18n/messages/*.ts', { eager: true });
const messagesByExportName = Object.values(messageModules).flatMap(Object.entries);

/** Replaces each text in the tree `messages` with the set of its placeholders. */
function extractPlaceholders(messages) {
  if (typeof messages === 'string') return new Set(messages.match(/{{.*?}}/g));
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

describe.each(messagesByExportName)('%s', (_, { en, de }) => {
  it('has the same keys and placeholders in English and German', () => {
    expect(extractPlaceholders(de)).toEqual(extractPlaceholders(en));
  });
});
