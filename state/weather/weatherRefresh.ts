import type { BaseRuntime } from '../baseRuntime';
import { isQueryExpired, WEATHER_QUERY_SCOPE } from './weatherQueries';

/** Refetches the expired data of mounted screens every minute and on reconnect. */
export function startWeatherRefresh(runtime: BaseRuntime): void {
  runtime.session.subscribe(({ now, isOnline, isForeground }, previous) => {
    const isDue = now !== previous.now || !previous.isOnline;
    if (!isDue || !isOnline || !isForeground) return;
    void runtime.queryClient.refetchQueries(
      {
        queryKey: [WEATHER_QUERY_SCOPE],
        type: 'active',
        predicate: ({ queryKey }) => isQueryExpired(runtime, queryKey),
      },
      { cancelRefetch: false },
    );
  });
}
