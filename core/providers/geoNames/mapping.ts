import type { Language } from '../../i18n/locale';
import { roundCoordinates, STORED_COORDINATE_DECIMALS } from '../../places/coordinates';
import type { PlaceCandidate } from '../../places/place';
import { findTimeZone } from '../../places/timeZone';
import { isValidTimeZone } from '../../time/zonedTime';
import type { PostalArea, Toponym } from './wire';

/** The postal code search sends only a country code; these are the name search's names for DE. */
const GERMANY_NAMES: Record<Language, string> = { en: 'Germany', de: 'Deutschland' };

export function mapToponym({ lat, lng: lon, ...toponym }: Toponym): PlaceCandidate {
  const timeZone = toponym.timezone?.timeZoneId;
  return {
    ...roundCoordinates({ lat, lon }, STORED_COORDINATE_DECIMALS),
    name: toponym.name,
    region: toponym.adminName1 || null,
    country: toponym.countryName || null,
    timeZone: timeZone && isValidTimeZone(timeZone) ? timeZone : findTimeZone({ lat, lon }),
    geoId: String(toponym.geonameId),
  };
}

export function mapGermanPostalArea(area: PostalArea, language: Language): PlaceCandidate {
  return {
    ...roundCoordinates({ lat: area.lat, lon: area.lng }, STORED_COORDINATE_DECIMALS),
    name: area.placeName,
    region: area.adminName1 || null,
    country: GERMANY_NAMES[language],
    timeZone: 'Europe/Berlin',
    geoId: null,
  };
}
