import { selectLanguage, type Language } from '../../core/i18n/locale';
import { CITIES, type City } from './data/cityList';
import { POSTAL_AREAS } from './data/postalAreas';
import { createJsonResponse, type EndpointRequest } from './endpoint';

const DEFAULT_MAX_ROWS = 100;

function createMissingUsernameResponse(): Response {
  return createJsonResponse({ status: { message: 'A username is required.', value: 10 } }, 401);
}

/** GeoNames reports an exhausted quota with HTTP 200 and names the account. */
export function createQuotaResponse({ query }: EndpointRequest): Response {
  const message = `The hourly limit for ${query.get('username')} has been exceeded.`;
  return createJsonResponse({ status: { message, value: 19 } });
}

function getSpellings({ name, asciiSpellings }: City): string[] {
  return [name.en, name.de, ...asciiSpellings];
}

/** Ignores case but not accents, because GeoNames does not document accent folding. */
function matchesPrefix(city: City, prefix: string): boolean {
  return getSpellings(city).some((name) => name.toLowerCase().startsWith(prefix.toLowerCase()));
}

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .split(/[\s(),/-]+/)
    .filter(Boolean);
}

/** Every term must be a whole word of the city's name, region or country. */
function matchesTerms(city: City, terms: readonly string[]): boolean {
  const { regionName, countryName, countryCode } = city;
  const areaNames = [...Object.values(regionName), ...Object.values(countryName), countryCode];
  const words = [...getSpellings(city), ...areaNames].flatMap(splitWords);
  return terms.every((term) => words.includes(term));
}

function buildToponym(city: City, language: Language, isFullStyle: boolean): object {
  return {
    geonameId: city.geonameId,
    name: city.name[language],
    lat: city.lat,
    lng: city.lng,
    population: city.population,
    fcl: 'P',
    adminName1: city.regionName[language],
    countryCode: city.countryCode,
    countryName: city.countryName[language],
    ...(isFullStyle && { timezone: { timeZoneId: city.timeZone } }),
  };
}

export function handleNameSearchRequest({ query }: EndpointRequest): Response {
  if (!query.get('username')) return createMissingUsernameResponse();

  const prefix = query.get('name_startsWith') ?? '';
  const terms = splitWords(query.get('q') ?? '');
  const getBias = (city: City): number => Number(city.countryCode === query.get('countryBias'));
  const cities = CITIES.filter((city) => matchesPrefix(city, prefix) && matchesTerms(city, terms));
  const language = selectLanguage([query.get('lang')]);
  return createJsonResponse({
    totalResultsCount: cities.length,
    geonames: cities
      .sort((left, right) => getBias(right) - getBias(left) || right.population - left.population)
      .slice(0, Number(query.get('maxRows') ?? DEFAULT_MAX_ROWS))
      .map((city) => buildToponym(city, language, query.get('style') === 'FULL')),
  });
}

export function handlePostalCodeSearchRequest({ query }: EndpointRequest): Response {
  if (!query.get('username')) return createMissingUsernameResponse();
  return createJsonResponse({
    postalCodes: POSTAL_AREAS.filter((area) => area.postalCode === query.get('postalcode')),
  });
}
