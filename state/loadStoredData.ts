import type { BaseRuntime } from './baseRuntime';
import { restoreWeatherCache } from './weather/weatherCache';

/** After a read error nothing is written, and the call can be repeated. */
export async function loadStoredData(runtime: BaseRuntime): Promise<void> {
  const { services, session, userData } = runtime;
  session.setState({ loadStatus: 'loading' });
  try {
    const [{ isDamaged }] = await Promise.all([userData.load(), restoreWeatherCache(runtime)]);
    session.setState({ loadStatus: 'ready', hasDamagedData: isDamaged });
  } catch (error) {
    services.logger.warn(`reading the user data failed: ${String(error)}`);
    session.setState({ loadStatus: 'failed' });
  }
}

/** Retries a failed read by itself, because in a background launch nobody presses "Try again". */
export function startLoadingStoredData(runtime: BaseRuntime): void {
  runtime.session.subscribe(({ loadStatus, now, isForeground }, previous) => {
    const isRetryDue = now !== previous.now || isForeground !== previous.isForeground;
    if (loadStatus === 'failed' && isRetryDue) void loadStoredData(runtime);
  });
  void loadStoredData(runtime);
}
