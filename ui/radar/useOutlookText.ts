import type { Place } from '../../core/places/place';
import { formatOutlookText } from '../../core/radar/timelineText';
import { useFormatter, useNow } from '../../state/hooks';
import { usePlaceWeather } from '../../state/weather/usePlaceWeather';

/** One line about the next rain at `place`; undefined while it is not known. */
export function useOutlookText(place: Place): string | undefined {
  const formatter = useFormatter();
  const now = useNow();
  const { weather, isNowcastPending } = usePlaceWeather(place);
  return isNowcastPending ? undefined : formatOutlookText(weather, place.timeZone, now, formatter);
}
