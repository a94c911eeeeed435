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

export function usePlaceRowData(place: Place): PlaceRowData {
  const formatter = useFormatter();
  const { weather, hasForecastFailed, isNowcastPending } = usePlaceWeather(place);
  const summary = getPlaceSummary(place, weather, useNow(), formatter);
  // Otherwise the "Forecast: …" text would flash before the radar's sentence replaces it.
  const sentence = isNowcastPending ? null : summary.sentence;
  return {
    ...summary,
    name: formatPlaceName(place, formatter),
    sentence: sentence ?? formatter.t(hasForecastFailed ? 'places.unavailable' : 'places.loading'),
    weather,
  };
}
