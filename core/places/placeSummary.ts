import { formatCondition } from '../forecast/condition';
import { findHourAt, isForecastStale } from '../forecast/forecast';
import type { PlaceWeather } from '../forecast/placeWeather';
import type { Formatter } from '../i18n/formatter';
import { getRainOutlook } from '../radar/rainOutlook';
import { formatRainSentence } from '../radar/rainSentence';
import type { Timestamp } from '../time/duration';

/** The weather of one place in a list row. A part is null while its data is missing. */
export interface PlaceSummary {
  current: { temperature: string; symbolCode: string; condition: string } | null;
  /** The short rain sentence, or the age of a stale forecast. */
  sentence: string | null;
  /** The radar shows rain now or within the next two hours. */
  isRainNear: boolean;
  isStale: boolean;
}

export function getPlaceSummary(
  weather: PlaceWeather,
  timeZone: string,
  now: Timestamp,
  formatter: Formatter,
): PlaceSummary {
  const { forecast } = weather;
  const hour = findHourAt(forecast?.hours ?? [], now);
  const current = hour
    ? {
        temperature: formatter.formatDegrees(hour.tempC),
        symbolCode: hour.symbol,
        condition: formatCondition(hour.symbol, formatter),
      }
    : null;

  if (forecast && isForecastStale(forecast, now)) {
    const sentence = formatter.formatDataAge(now - forecast.fetchedAt);
    return { current, sentence, isRainNear: false, isStale: true };
  }
  const outlook = getRainOutlook(weather, now);
  return {
    current,
    sentence: outlook && formatRainSentence(outlook, timeZone, formatter).shortText,
    isRainNear: outlook?.kind === 'starting' || outlook?.kind === 'raining',
    isStale: false,
  };
}
