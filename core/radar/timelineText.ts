import type { PrecipitationType } from '../forecast/condition';
import type { PlaceWeather } from '../forecast/placeWeather';
import type { Formatter } from '../i18n/formatter';
import { MINUS_SIGN } from '../i18n/valueFormatter';
import type { Timestamp } from '../time/duration';
import { convertFromSi, UNIT_DEFINITIONS } from '../units/units';
import { RAIN_CLASS_RATES } from './rainClasses';
import { getRainOutlook } from './rainOutlook';
import { formatRainSentence } from './rainSentence';
import type { TimelineSlot } from './timeline';

/** DWD's limits for rain intensity, in mm/h. */
const MIN_MODERATE_RATE = 2.5;
const MIN_HEAVY_RATE = 10;

export function formatSignedInteger(value: number): string {
  return `${value < 0 ? MINUS_SIGN : '+'}${Math.abs(value)}`;
}

/** "now", "+35 min" */
export function formatSlotOffset({ offsetMinutes }: TimelineSlot, { t }: Formatter): string {
  if (offsetMinutes === 0) return t('radar.now');
  return t('radar.offsetMinutes', { offset: formatSignedInteger(offsetMinutes) });
}

/** "14:45 · forecast" */
export function formatSlotTime(
  slot: TimelineSlot,
  timeZone: string,
  { t, formatTime }: Formatter,
): string {
  const time = formatTime(slot.time, timeZone);
  if (slot.frame === null) return time;
  return t(slot.frame.isNowcast ? 'radar.forecastAt' : 'radar.observedAt', { time });
}

/** "Heavy rain", "No rain" */
export function formatIntensity(
  mmPerHour: number | null,
  type: PrecipitationType,
  { t }: Formatter,
): string {
  if (mmPerHour === null) return t('radar.noData');
  if (mmPerHour === 0) return t('radar.noRain');
  if (mmPerHour < MIN_MODERATE_RATE) return t(`weather.steady.${type}.light`);
  return t(`weather.steady.${type}.${mmPerHour < MIN_HEAVY_RATE ? 'moderate' : 'heavy'}`);
}

/** The lower limit of each rain class in the user's unit; inches have one significant digit. */
export function formatLegendLimits({ units, locale }: Formatter): string[] {
  return RAIN_CLASS_RATES.map((mmPerHour) => {
    const limit =
      units.precipUnit === 'mm'
        ? String(mmPerHour)
        : convertFromSi(mmPerHour, UNIT_DEFINITIONS.in).toPrecision(1);
    return limit.replace('.', locale.decimalSeparator);
  });
}

/** The most specific line of the rain sentence. */
export function formatOutlookText(
  weather: PlaceWeather,
  timeZone: string,
  now: Timestamp,
  formatter: Formatter,
): string | undefined {
  const outlook = getRainOutlook(weather, now);
  if (outlook === null) return undefined;
  const { text, secondLine } = formatRainSentence(outlook, timeZone, formatter);
  return secondLine ?? text;
}
