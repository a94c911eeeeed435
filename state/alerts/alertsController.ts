import type { BaseRuntime } from '../baseRuntime';

export interface AlertsController {
  syncRegistration(): Promise<void>;
}

export function startAlerts(
  runtime: BaseRuntime,
  _runBackgroundWork: () => Promise<void>,
): AlertsController {
  return { syncRegistration: () => runtime.ready };
}
