import type { Language } from '../../../core/i18n/locale';
import cityList from './cities.json';

type LocalizedName = Record<Language, string>;

export interface City {
  geonameId: number;
  lat: string;
  lng: string;
  population: number;
  countryCode: string;
  timeZone: string;
  name: LocalizedName;
  asciiSpellings: string[];
  regionName: LocalizedName;
  countryName: LocalizedName;
}

/** "English|German" by country code or region code, such as "DE" or "DE.02". */
const AREA_NAMES: Record<string, string> = cityList.areas;

function getAreaName(code: string): LocalizedName {
  const [en = '', de = ''] = AREA_NAMES[code]?.split('|') ?? [];
  return { en, de };
}

function parseCityRow(row: string): City {
  const [geonameId, lat = '', lng = '', population, regionCode = '', timeZone = '', ...names] =
    row.split('|');
  const [en = '', de = '', ...asciiSpellings] = names;
  const countryCode = regionCode.slice(0, 2);
  return {
    geonameId: Number(geonameId),
    lat,
    lng,
    population: Number(population),
    countryCode,
    timeZone,
    name: { en, de },
    asciiSpellings,
    regionName: getAreaName(regionCode),
    countryName: getAreaName(countryCode),
  };
}

export const CITIES: readonly City[] = cityList.cities.map(parseCityRow);
