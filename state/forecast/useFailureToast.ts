import { useEffect } from 'react';
import { useRuntime } from '../RuntimeProvider';
import { showToast } from '../toast';

/** Shows one toast when `hasFailed` becomes true for `placeId`; failed retries leave it true. */
export function useFailureToast(placeId: string, hasFailed: boolean): void {
  const runtime = useRuntime();
  useEffect(() => {
    const { formatter, isOnline } = runtime.session.getState();
    // Offline, the failure is expected and the banner explains it.
    if (hasFailed && isOnline)
      showToast(runtime, { message: formatter.t('forecast.updateFailed') });
  }, [runtime, placeId, hasFailed]);
}
