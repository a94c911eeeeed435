import type { BaseRuntime } from '../baseRuntime';

export type MyLocationController = object;

export function startMyLocation(
  _runtime: BaseRuntime,
  _runBackgroundWork: () => Promise<void>,
): MyLocationController {
  return {};
}
