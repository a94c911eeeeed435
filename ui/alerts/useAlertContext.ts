import type { AlertContext } from '../../core/alerts/alertText';
import type { PlaceWeather } from '../../core/forecast/placeWeather';
import type { Place } from '../../core/places/place';
import { useFormatter, useNow } from '../../state/hooks';

export function useAlertContext(place: Place, weather: PlaceWeather): AlertContext {
  return { place, weather, now: useNow(), formatter: useFormatter() };
}
