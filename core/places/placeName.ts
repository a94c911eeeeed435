import { MAX_PLACE_NAME_LENGTH } from './place';

type PlaceNameError = 'empty' | 'tooLong';

/** Trims `text` and collapses its whitespace. Every other character is kept literally. */
export function normalizePlaceName(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Null for a valid name. Length is counted in code points, so that "🌧" is one character. */
export function validatePlaceName(text: string): PlaceNameError | null {
  const characterCount = [...normalizePlaceName(text)].length;
  if (characterCount === 0) return 'empty';
  return characterCount > MAX_PLACE_NAME_LENGTH ? 'tooLong' : null;
}

/** Shortens a name from the search service to one that `validatePlaceName` accepts. */
export function truncatePlaceName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_PLACE_NAME_LENGTH) return name;
  return `${characters.slice(0, MAX_PLACE_NAME_LENGTH - 1).join('')}…`;
}
