import type { Place } from '../../core/places/place';
import type { RefreshSource } from '../../core/services/widgets';
import type { BaseRuntime } from '../baseRuntime';
import { selectVisiblePlaces } from '../userData/userData';
import { prefetchPlaceWeather } from '../weather/placeWeather';

/** MET Norway forbids background requests for places that nothing displays. */
async function getDisplayedPlaces(
  { services, userData }: BaseRuntime,
  source: RefreshSource,
): Promise<Place[]> {
  if (source === 'watchApp') return selectVisiblePlaces(userData.getState());
  const placeIds = await services.widgets.getInstalledPlaceIds();
  return selectVisiblePlaces(userData.getState()).filter(
    (place, index) => placeIds.includes(place.id) || (index === 0 && placeIds.includes(null)),
  );
}

/** Fetches the expired weather of the places that `source` displays. Never rejects. */
export async function prefetchWidgetWeather(
  runtime: BaseRuntime,
  source: RefreshSource,
): Promise<void> {
  try {
    const places = await getDisplayedPlaces(runtime, source);
    await Promise.all(places.map((place) => prefetchPlaceWeather(runtime, place)));
  } catch (error) {
    runtime.services.logger.warn(`listing the installed widgets failed: ${String(error)}`);
  }
}
