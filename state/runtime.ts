import type { HeadlessServices } from '../core/services/services';
import { startAlerts, type AlertsController } from './alerts/alertsController';
import { createBaseRuntime, type BaseRuntime } from './baseRuntime';
import { startLoadingStoredData } from './loadStoredData';
import { startMyLocation, type MyLocationController } from './location/myLocationController';
import { startSessionTracking } from './sessionTracking';
import { saveWeatherCache, startWeatherCache } from './weather/weatherCache';
import { startWeatherRefresh } from './weather/weatherRefresh';
import { startWidgets, type WidgetsController } from './widgets/widgetsController';

export interface Runtime extends BaseRuntime {
  alerts: AlertsController;
  myLocation: MyLocationController;
  widgets: WidgetsController;
}

/**
 * Starts everything that runs without a screen. The controllers subscribe to the services before
 * this returns, because the system may have launched the app just to deliver one event.
 */
export function startRuntime(services: HeadlessServices): Runtime {
  const runtime = createBaseRuntime(services);

  /** The work that a background task completes before the system suspends the app. */
  async function runBackgroundWork(): Promise<void> {
    await runtime.ready;
    await Promise.all([alerts.syncRegistration(), widgets.refreshWidgets()]);
    await Promise.all([runtime.userData.flush(), saveWeatherCache(runtime)]);
  }

  startSessionTracking(runtime);
  startWeatherRefresh(runtime);
  const alerts = startAlerts(runtime, runBackgroundWork);
  const myLocation = startMyLocation(runtime, runBackgroundWork);
  const widgets = startWidgets(runtime, runBackgroundWork);
  services.lifecycle.onBackgroundRefresh(runBackgroundWork);

  void runtime.ready.then(() => startWeatherCache(runtime));
  startLoadingStoredData(runtime);
  return { ...runtime, alerts, myLocation, widgets };
}
