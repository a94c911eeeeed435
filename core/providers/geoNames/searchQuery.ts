/** "80331", "D-80331" or "DE 80331", alone or next to a name. */
const POSTAL_CODE_PATTERN = /(?:^|[\s,])(?:DE?[\s-]*)?(\d{5})(?=$|[\s,])/i;
const UMLAUTS: Record<string, string> = { ae: 'ä', oe: 'ö', ue: 'ü' };

/** The `searchJSON` parameters that select by name. */
export type NameFilter = Record<string, string>;

export interface SearchQuery {
  germanPostalCode: string | null;
  /** Interpretations of the text, most likely first. Each costs one GeoNames credit. */
  nameFilters: NameFilter[];
}

/** Undoes what keyboards and copying add: decomposed letters, invisible marks, typographic signs. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/\s+/g, ' ');
}

/** "St. Poelten" becomes "Sankt Pölten". */
function restoreGermanSpelling(name: string): string {
  return name
    .replace(/^st[. ]+/i, 'Sankt ')
    .replace(/[aou]e/gi, (digraph) => UMLAUTS[digraph.toLowerCase()] ?? digraph);
}

/** GeoNames reads punctuation in `q` as query operators. */
function extractTerms(text: string): string {
  return text.replace(/[\s!"&()*+/:;?[\\\]^{|}~-]+/g, ' ').trim();
}

/** `name_startsWith` matches a prefix; `q` matches whole words of the name, region and country. */
function buildNameFilters(text: string): NameFilter[] {
  const [name, ...qualifiers] = text
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);
  if (!name) return [];

  const qualifierTerms = extractTerms(qualifiers.join(' '));
  const nameTerms = extractTerms(name);
  const germanName = restoreGermanSpelling(name);
  const filters: NameFilter[] = [];
  if (qualifierTerms) filters.push({ name_startsWith: name, q: qualifierTerms });
  filters.push({ name_startsWith: name });
  if (germanName !== name) filters.push({ name_startsWith: germanName });
  if (nameTerms.includes(' ')) filters.push({ q: nameTerms, isNameRequired: 'true' });
  return filters;
}

export function parseSearchQuery(input: string): SearchQuery {
  const text = normalizeText(input);
  return {
    germanPostalCode: POSTAL_CODE_PATTERN.exec(text)?.[1] ?? null,
    nameFilters: buildNameFilters(text.replace(POSTAL_CODE_PATTERN, '')),
  };
}
