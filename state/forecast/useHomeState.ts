import { useState } from 'react';
import type { ForecastOverview } from '../../core/forecast/overview';
import type { PlaceWeather } from '../../core/forecast/placeWeather';
import type { Place } from '../../core/places/place';
import { useSession } from '../hooks';
import { useRuntime } from '../RuntimeProvider';
import { refreshPlaceWeather } from '../weather/placeWeather';
import { usePlaceWeather } from '../weather/usePlaceWeather';
import { useFailureToast } from './useFailureToast';
import { useForecastOverview } from './useForecastOverview';

export interface HomeState {
  place: Place;
  weather: PlaceWeather;
  /** Null without a forecast for the current time. */
  overview: ForecastOverview | null;
  /** Why the forecast cannot be updated. */
  failure: 'offline' | 'requestFailed' | null;
  isNowcastPending: boolean;
  /** True during a `refresh`, not during automatic updates. */
  isRefreshing: boolean;
  refresh: () => Promise<void>;
}

export function useHomeState(place: Place): HomeState {
  const runtime = useRuntime();
  const isOnline = useSession((session) => session.isOnline);
  const { weather, hasForecastFailed, isNowcastPending } = usePlaceWeather(place);
  const overview = useForecastOverview(place, weather.forecast);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useFailureToast(place.id, hasForecastFailed && overview !== null);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await refreshPlaceWeather(runtime, place);
    setIsRefreshing(false);
  }

  const requestFailure = hasForecastFailed ? 'requestFailed' : null;
  const failure = isOnline ? requestFailure : 'offline';
  return { place, weather, overview, failure, isNowcastPending, isRefreshing, refresh };
}
