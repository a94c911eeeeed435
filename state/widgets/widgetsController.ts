import type { BaseRuntime } from '../baseRuntime';

export interface WidgetsController {
  refreshWidgets(): Promise<void>;
}

export function startWidgets(
  runtime: BaseRuntime,
  _runBackgroundWork: () => Promise<void>,
): WidgetsController {
  return { refreshWidgets: () => runtime.ready };
}
