import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '../../core/i18n/locale';
import { listSwiftFiles } from '../../scripts/native/swiftSyntax';

/** The ways in which the targets refer to a key of the String Catalog. */
const KEY_PATTERN =
  /(?:String\(localized: |(?:@Parameter|DisplayRepresentation)\(title: |(?:LocalizedStringResource|TypeDisplayRepresentation) = )"([^"]+)"/g;
const INTERPOLATION_PATTERN = /\\\(\w+\)/g;

const { strings } = JSON.parse(readFileSync('targets/common/views/Localizable.xcstrings', 'utf8'));

describe('String Catalog', () => {
  it('has exactly the keys that the Swift code uses', () => {
    const usedKeys = listSwiftFiles('targets').flatMap((filePath) =>
      [...readFileSync(filePath, 'utf8').matchAll(KEY_PATTERN)].map(([, key]) =>
        key.replace(INTERPOLATION_PATTERN, '%@'),
      ),
    );
    expect(new Set(Object.keys(strings))).toEqual(new Set(usedKeys));
  });

  it.each(LANGUAGES)('translates every key to %s', (language) => {
    const missingKeys = Object.keys(strings).filter(
      (key) => !strings[key].localizations[language]?.stringUnit.value,
    );
    expect(missingKeys).toEqual([]);
  });
});
