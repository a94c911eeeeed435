import { formatCondition } from '../forecast/condition';
import { getCurrentSymbol } from '../forecast/currentSymbol';
import { isForecastStale, type Forecast } from '../forecast/forecast';
import { createForecastOverview, type ForecastOverview } from '../forecast/overview';
import type { PlaceWeather } from '../forecast/placeWeather';
import type { Formatter } from '../i18n/formatter';
import { getRainOutlook } from '../radar/rainOutlook';
import { formatRainSentence } from '../radar/rainSentence';
import { floorToInterval, HOUR_MS, type Timestamp } from '../time/duration';
import type { Place } from './place';

const UPCOMING_HOUR_OFFSETS = [3, 6, 9, 12];

interface UpcomingHour {
  time: string;
  symbolCode: string;
  temperature: string;
}

interface CurrentWeather {
  temperature: string;
  symbolCode: string;
  condition: string;
  today: { high: string; low: string } | undefined;
}

/** The weather of one place in a list row. A part is null while its data is missing. */
export interface PlaceSummary {
  current: CurrentWeather | null;
  /** The short rain sentence, or the age of a stale forecast. */
  sentence: string | null;
  /** The radar shows rain now or within the next two hours. */
  isRainNear: boolean;
  isStale: boolean;
}

function formatCurrentWeather(
  { currentHour, today, now }: ForecastOverview,
  weather: PlaceWeather,
  formatter: Formatter,
): CurrentWeather {
  const { formatDegrees } = formatter;
  const symbolCode = getCurrentSymbol(currentHour, weather, now);
  return {
    temperature: formatDegrees(currentHour.tempC),
    symbolCode,
    condition: formatCondition(symbolCode, formatter),
    today: today && { high: formatDegrees(today.highC), low: formatDegrees(today.lowC) },
  };
}

export function getPlaceSummary(
  place: Place,
  weather: PlaceWeather,
  now: Timestamp,
  formatter: Formatter,
): PlaceSummary {
  const { forecast } = weather;
  const overview = forecast && createForecastOverview(place, forecast, now);
  const current = overview && formatCurrentWeather(overview, weather, formatter);

  if (forecast && isForecastStale(forecast, now)) {
    const sentence = formatter.formatDataAge(now - forecast.fetchedAt);
    return { current, sentence, isRainNear: false, isStale: true };
  }
  const outlook = getRainOutlook(weather, now);
  return {
    current,
    sentence: outlook && formatRainSentence(outlook, place.timeZone, formatter).shortText,
    isRainNear: outlook?.kind === 'starting' || outlook?.kind === 'raining',
    isStale: false,
  };
}

/** Every third of the next 12 hours. */
export function getUpcomingHours(
  place: Place,
  forecast: Forecast | null,
  now: Timestamp,
  { formatTime, formatDegrees }: Formatter,
): UpcomingHour[] {
  const currentHourStart = floorToInterval(now, HOUR_MS);
  return (forecast?.hours ?? [])
    .filter(({ time }) => UPCOMING_HOUR_OFFSETS.includes((time - currentHourStart) / HOUR_MS))
    .map((hour) => ({
      time: formatTime(hour.time, place.timeZone),
      symbolCode: hour.symbol,
      temperature: formatDegrees(hour.tempC),
    }));
}
