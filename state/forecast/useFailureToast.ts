import { useEffect } from 'react';
import { useRuntime } from '../RuntimeProvider';
import { showToast } from '../toast';

/** Shows one toast when `hasFailed` becomes true for `placeId`; failed retries leave it true. */
export function useFailureToast(placeId: string, hasFailed: boolean): void {
  const runtime = useRuntime();
  useEffect(() => {
    const { formatter, isOnline, toast } = runtime.session.getState();
    // Offline, the banner explains the failure. A toast that offers "Undo" must not be replaced.
    if (hasFailed && isOnline && !toast?.action)
      showToast(runtime, { message: formatter.t('forecast.updateFailed') });
  }, [runtime, placeId, hasFailed]);
}
