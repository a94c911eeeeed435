const DAYLIGHT_SUFFIXES = ['_day', '_night', '_polartwilight'];
const THUNDER_SUFFIXES = ['', 'andthunder'];

/** Every string that takes one entry from each list, in order. */
function combineParts(...partLists: string[][]): string[] {
  return partLists.reduce((prefixes, parts) =>
    prefixes.flatMap((prefix) => parts.map((part) => prefix + part)),
  );
}

/** MET Norway spells two of its codes with a doubled s. */
function applyProviderSpelling(code: string): string {
  return code.replace(/^light(?=(sleet|snow)showersandthunder)/, 'lights');
}

const precipitationNames = combineParts(['light', '', 'heavy'], ['rain', 'sleet', 'snow']);

/** The 83 symbol codes of MET Norway. */
export const SYMBOL_CODES = [
  ...combineParts(['clearsky', 'fair', 'partlycloudy'], DAYLIGHT_SUFFIXES),
  'cloudy',
  'fog',
  ...combineParts(precipitationNames, THUNDER_SUFFIXES),
  ...combineParts(precipitationNames, ['showers'], THUNDER_SUFFIXES, DAYLIGHT_SUFFIXES),
].map(applyProviderSpelling);
