const MIN_QUERY_LENGTH = 2;
const UMLAUT_DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

/** The trimmed `text`, or null if it is too short to search for. */
export function toSearchQuery(text: string): string | null {
  const query = text.trim();
  return [...query].length >= MIN_QUERY_LENGTH ? query : null;
}

function removeDiacritics(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('ß', 'ss');
}

/** "Mün" can be typed as "mun" or "muen". */
function getSpellings(text: string): string[] {
  const lowerCase = text.toLowerCase();
  const withDigraphs = lowerCase.replace(/[äöü]/g, (umlaut) => UMLAUT_DIGRAPHS[umlaut] ?? umlaut);
  return [lowerCase, withDigraphs].map(removeDiacritics);
}

/** The longest prefix of `name` that `query` begins with, if it is long enough to be the match. */
export function findMatchedPrefix(name: string, query: string): string | undefined {
  const typedText = removeDiacritics(query.toLowerCase());
  for (let length = name.length; length >= MIN_QUERY_LENGTH; length--) {
    const prefix = name.slice(0, length);
    if (getSpellings(prefix).some((spelling) => typedText.startsWith(spelling))) return prefix;
  }
  return undefined;
}
