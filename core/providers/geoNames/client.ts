import type { z } from 'zod';
import { createHttpClient, type HttpClientOptions, type HttpRequest } from '../../http/httpClient';
import { RequestError } from '../../http/requestError';
import type { Language } from '../../i18n/locale';
import type { PlaceCandidate } from '../../places/place';
import { mapGermanPostalArea, mapToponym } from './mapping';
import { parseSearchQuery, type NameFilter } from './searchQuery';
import { errorStatusSchema, nameSearchSchema, postalCodeSearchSchema } from './wire';

export const GEO_NAMES_URL = 'https://secure.geonames.org';
const MAX_RESULT_COUNT = 10;
const MAX_FOREIGN_COUNT = 5;

const AUTHORIZATION_ERROR_CODE = 10;
/** No result, and postal code not found. */
const NO_RESULT_ERROR_CODES = [15, 17];
/** The daily, hourly and weekly quota. */
const QUOTA_ERROR_CODES = [18, 19, 20];

export interface PlaceSearchRequest {
  /** As typed: a name, a name with its region or country, or a German postal code. */
  query: string;
  language: Language;
  /** ISO 3166 code of the country whose places are listed first. */
  countryBias?: string | null;
  signal?: AbortSignal;
}

export interface GeoNamesClient {
  searchPlaces(request: PlaceSearchRequest): Promise<PlaceCandidate[]>;
}

/** Omits GeoNames' own message, because it can contain the account name. */
function createStatusError(errorCode: number, httpStatus: number): RequestError {
  if (QUOTA_ERROR_CODES.includes(errorCode)) {
    return new RequestError(
      'rateLimited',
      `GeoNames quota exceeded (code=${errorCode})`,
      httpStatus,
    );
  }
  const subject = errorCode === AUTHORIZATION_ERROR_CODE ? 'username' : 'request';
  return new RequestError(
    'service',
    `GeoNames rejected the ${subject} (code=${errorCode})`,
    httpStatus,
  );
}

function isFilledByOneCountry(candidates: readonly PlaceCandidate[]): boolean {
  const countries = new Set(candidates.map(({ country }) => country));
  return candidates.length >= MAX_RESULT_COUNT && countries.size === 1;
}

export function createGeoNamesClient(options: HttpClientOptions, username: string): GeoNamesClient {
  const http = createHttpClient('GeoNames', options);

  /** Resolves to null when GeoNames reports "no result" as an error. */
  async function fetchJson<Body>(
    request: HttpRequest,
    schema: z.ZodType<Body>,
  ): Promise<Body | null> {
    if (!username) throw new RequestError('service', 'GeoNames username is not configured');
    const response = await http.sendRequest({
      ...request,
      query: { ...request.query, maxRows: MAX_RESULT_COUNT, username },
      acceptedStatuses: [401],
    });
    const { status } = response.parseJson(errorStatusSchema);
    if (!status) return response.parseJson(schema);
    if (NO_RESULT_ERROR_CODES.includes(status.value)) return null;
    throw createStatusError(status.value, response.status);
  }

  async function searchByPostalCode(
    postalCode: string,
    { language, signal }: PlaceSearchRequest,
  ): Promise<PlaceCandidate[]> {
    const query = { postalcode: postalCode, country: 'DE' };
    const body = await fetchJson(
      { path: '/postalCodeSearchJSON', query, signal },
      postalCodeSearchSchema,
    );
    return body?.postalCodes.map((area) => mapGermanPostalArea(area, language)) ?? [];
  }

  async function fetchToponyms(
    nameFilter: NameFilter,
    { language, countryBias, signal }: PlaceSearchRequest,
  ): Promise<PlaceCandidate[]> {
    const query = {
      ...nameFilter,
      ...(countryBias ? { countryBias } : {}),
      featureClass: 'P',
      orderby: 'population',
      // The only style that includes the time zone.
      style: 'FULL',
      lang: language,
    };
    const body = await fetchJson({ path: '/searchJSON', query, signal }, nameSearchSchema);
    return body?.geonames.map(mapToponym) ?? [];
  }

  /** With `countryBias`, hamlets such as Wienhausen can fill the page and hide Wien. */
  async function searchByName(
    nameFilter: NameFilter,
    request: PlaceSearchRequest,
  ): Promise<PlaceCandidate[]> {
    const candidates = await fetchToponyms(nameFilter, request);
    if (!request.countryBias || !isFilledByOneCountry(candidates)) return candidates;
    const worldwide = await fetchToponyms(nameFilter, { ...request, countryBias: null });
    const foreign = worldwide
      .filter(({ country }) => country !== candidates[0]?.country)
      .slice(0, MAX_FOREIGN_COUNT);
    return [...candidates.slice(0, MAX_RESULT_COUNT - foreign.length), ...foreign];
  }

  async function searchPlaces(request: PlaceSearchRequest): Promise<PlaceCandidate[]> {
    const { germanPostalCode, nameFilters } = parseSearchQuery(request.query);
    let candidates = germanPostalCode ? await searchByPostalCode(germanPostalCode, request) : [];
    for (const nameFilter of nameFilters) {
      if (candidates.length > 0) break;
      candidates = await searchByName(nameFilter, request);
    }
    return candidates;
  }

  return { searchPlaces };
}
