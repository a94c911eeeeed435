import type { QueryClient } from '@tanstack/react-query';
import { shallow } from 'zustand/vanilla/shallow';
import type { Unsubscribe } from '../../core/services/system';
import type { BaseRuntime } from '../../state/baseRuntime';
import { WEATHER_QUERY_SCOPE } from '../../state/weather/weatherQueries';
import type { EnvironmentStore } from '../services/environment';

const SYSTEM_SETTINGS = ['locale', 'locationPermission', 'notificationPermission'] as const;

/** Keeps the cached data, so that a provider fault shows the state "failed with cache". */
async function expireWeather(queryClient: QueryClient): Promise<void> {
  const filters = { queryKey: [WEATHER_QUERY_SCOPE] };
  await queryClient.cancelQueries(filters);
  queryClient.setQueriesData<object>(filters, (data) => data && { ...data, expiresAt: 0 });
  await queryClient.invalidateQueries(filters);
}

/** Makes the app notice a new scenario or system setting at once. */
export function startEnvironmentEffects(
  runtime: BaseRuntime,
  environment: EnvironmentStore,
): Unsubscribe {
  // The stored cache belongs to the scenario of the previous launch.
  void runtime.ready.then(() => expireWeather(runtime.queryClient));

  return environment.subscribe((state, previous) => {
    if (!shallow(state.scenario, previous.scenario)) void expireWeather(runtime.queryClient);
    // On a phone, the user leaves the app to change these, and the app reads them on return.
    if (SYSTEM_SETTINGS.some((field) => state[field] !== previous[field])) {
      environment.setState({ isForeground: false });
      environment.setState({ isForeground: true });
    }
  });
}
