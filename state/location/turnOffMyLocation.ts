import type { Runtime } from '../runtime';
import { showToast } from '../toast';
import { checkPlaceLimit } from '../userData/placeActions';
import { updateSettings } from '../userData/settingsActions';

/** Uses the stored position, which is only seconds old. */
function restoreMyLocation(runtime: Runtime): void {
  if (checkPlaceLimit(runtime)) updateSettings(runtime, { myLocationEnabled: true });
}

/** Turns My location off, and offers to undo that in a toast. */
export function turnOffMyLocation(runtime: Runtime): void {
  const { t } = runtime.session.getState().formatter;
  runtime.myLocation.disable();
  showToast(runtime, {
    message: t('places.turnedOff'),
    action: { label: t('common.undo'), onPress: () => restoreMyLocation(runtime) },
  });
}
