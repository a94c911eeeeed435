import { useMemo } from 'react';
import type { PlaceWeather } from '../../core/forecast/placeWeather';
import { formatPlaceName, type Place } from '../../core/places/place';
import { getPlaceSummary, type PlaceSummary } from '../../core/places/placeSummary';
import { useFormatter, useNow } from '../../state/hooks';
import { usePlaceWeather } from '../../state/weather/usePlaceWeather';

export interface PlaceRowData extends PlaceSummary {
  name: string;
  /** A loading or error text while the summary has no sentence. */
  sentence: string;
  weather: PlaceWeather;
}

/** Keeps its identity when the screen only gains or loses the focus. */
export function usePlaceRowData(place: Place): PlaceRowData {
  const formatter = useFormatter();
  const now = useNow();
  const { weather, hasForecastFailed, isNowcastPending } = usePlaceWeather(place);
  return useMemo(() => {
    const summary = getPlaceSummary(place, weather, now, formatter);
    // Otherwise the "Forecast: …" text would flash before the radar's sentence replaces it.
    const sentence = isNowcastPending ? null : summary.sentence;
    return {
      ...summary,
      name: formatPlaceName(place, formatter),
      sentence:
        sentence ?? formatter.t(hasForecastFailed ? 'places.unavailable' : 'places.loading'),
      weather,
    };
  }, [place, weather, now, formatter, hasForecastFailed, isNowcastPending]);
}
