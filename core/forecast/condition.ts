import type { Formatter } from '../i18n/formatter';

const PRECIPITATION_TYPES = ['rain', 'sleet', 'snow'] as const;

export type PrecipitationType = (typeof PRECIPITATION_TYPES)[number];
export type Intensity = 'light' | 'moderate' | 'heavy';
export type Sky = 'clear' | 'fair' | 'partlyCloudy' | 'cloudy' | 'fog' | 'unknown';
export type Daylight = 'day' | 'night' | 'twilight';

/** The parts of a MET Norway symbol code. Showers have a partly cloudy sky. */
export interface WeatherCondition {
  sky: Sky;
  daylight: Daylight;
  precipitation: { type: PrecipitationType; intensity: Intensity } | null;
  hasThunder: boolean;
}

const DRY_SKIES = new Map<string, Sky>([
  ['clearsky', 'clear'],
  ['fair', 'fair'],
  ['partlycloudy', 'partlyCloudy'],
  ['cloudy', 'cloudy'],
  ['fog', 'fog'],
]);

function parseDaylight(suffix: string | undefined): Daylight {
  if (suffix === 'night') return 'night';
  return suffix === 'polartwilight' ? 'twilight' : 'day';
}

function parseIntensity(name: string): Intensity {
  if (name.startsWith('light')) return 'light';
  return name.startsWith('heavy') ? 'heavy' : 'moderate';
}

/** An unrecognised code gives `sky: 'unknown'`, because MET Norway may add codes at any time. */
export function parseSymbolCode(symbolCode: string): WeatherCondition {
  const [name = '', suffix] = symbolCode.split('_');
  const daylight = parseDaylight(suffix);
  const type = PRECIPITATION_TYPES.find((candidate) => name.includes(candidate));
  if (!type) {
    return {
      sky: DRY_SKIES.get(name) ?? 'unknown',
      daylight,
      precipitation: null,
      hasThunder: false,
    };
  }
  return {
    sky: name.includes('showers') ? 'partlyCloudy' : 'cloudy',
    daylight,
    precipitation: { type, intensity: parseIntensity(name) },
    hasThunder: name.endsWith('andthunder'),
  };
}

/** "Light showers" */
export function formatCondition(symbolCode: string, { t }: Formatter): string {
  const { sky, precipitation, hasThunder } = parseSymbolCode(symbolCode);
  if (!precipitation) return t(`weather.sky.${sky}`);
  const pattern = sky === 'partlyCloudy' ? 'showers' : 'steady';
  const condition = t(`weather.${pattern}.${precipitation.type}.${precipitation.intensity}`);
  return hasThunder ? t('weather.withThunder', { condition }) : condition;
}
