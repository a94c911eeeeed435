import type { QueryCacheNotifyEvent } from '@tanstack/react-query';
import type { RefreshSource } from '../../core/services/widgets';
import type { BaseRuntime } from '../baseRuntime';
import type { UserData } from '../userData/userData';
import { WEATHER_QUERY_SCOPE } from '../weather/weatherQueries';
import { createPublishQueue, isUserDataEmpty } from './publishQueue';
import { prefetchWidgetWeather } from './widgetWeather';

export interface WidgetsController {
  /** Fetches the weather of installed widgets and complications, then publishes. Never rejects. */
  refreshWidgets(): Promise<void>;
}

function hasWidgetDataChanged(userData: UserData, previous: UserData): boolean {
  return (
    userData.places !== previous.places ||
    userData.rules !== previous.rules ||
    userData.settings.myLocationEnabled !== previous.settings.myLocationEnabled
  );
}

function isWeatherUpdate(event: QueryCacheNotifyEvent): boolean {
  return (
    event.type === 'updated' &&
    event.action.type === 'success' &&
    event.query.queryKey[0] === WEATHER_QUERY_SCOPE
  );
}

export function startWidgets(
  runtime: BaseRuntime,
  runBackgroundWork: () => Promise<void>,
): WidgetsController {
  const { services, session, userData, queryClient } = runtime;
  const { publishNow, schedulePublish } = createPublishQueue(runtime);
  let runningRefreshCount = 0;

  async function refreshWidgets(source: RefreshSource = 'widget'): Promise<void> {
    await runtime.ready;
    runningRefreshCount++;
    await prefetchWidgetWeather(runtime, source);
    runningRefreshCount--;
    await publishNow();
  }

  /** Extends the timelines, and updates the places that have a widget but no mounted screen. */
  function handleActivation(): void {
    schedulePublish();
    if (session.getState().isForeground) void prefetchWidgetWeather(runtime, 'widget');
  }

  function subscribeToChanges(): void {
    userData.subscribe((state, previous) => {
      if (isUserDataEmpty(state)) void publishNow();
      else if (hasWidgetDataChanged(state, previous)) schedulePublish();
    });
    session.subscribe(({ formatter, isForeground }, previous) => {
      if (formatter !== previous.formatter) schedulePublish();
      if (isForeground && !previous.isForeground) handleActivation();
    });
    queryClient.getQueryCache().subscribe((event) => {
      // A refresh publishes once at its end, because iOS limits background reloads of widgets.
      if (isWeatherUpdate(event) && runningRefreshCount === 0) schedulePublish();
    });
  }

  services.widgets.onRefreshRequest(async (source) => {
    if (source === 'watchApp') await refreshWidgets(source);
    await runBackgroundWork();
  });
  void runtime.ready.then(() => {
    subscribeToChanges();
    handleActivation();
  });
  return { refreshWidgets };
}
