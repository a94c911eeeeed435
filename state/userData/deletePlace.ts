import { findSavedPlace, formatPlaceName, type Place } from '../../core/places/place';
import type { BaseRuntime } from '../baseRuntime';
import type { PlaceDeletion } from '../session';
import { showToast, TOAST_DURATION_MS } from '../toast';
import { checkPlaceLimit } from './placeActions';
import { selectRulesOfPlace } from './userData';

function endUndoPeriod({ session }: BaseRuntime, deletion: PlaceDeletion): void {
  if (session.getState().undoableDeletion === deletion)
    session.setState({ undoableDeletion: null });
}

function undoDeletion(runtime: BaseRuntime, deletion: PlaceDeletion): void {
  const { places, rules } = runtime.userData.getState();
  // The user can save this place again, or another one, within the undo period.
  const duplicate = findSavedPlace(places, deletion.place);
  if (duplicate || checkPlaceLimit(runtime)) {
    runtime.userData.setState({
      places: [...places.filter((place) => place !== duplicate), deletion.place],
      rules: [...rules.filter((rule) => rule.placeId !== duplicate?.id), ...deletion.rules],
    });
  }
  endUndoPeriod(runtime, deletion);
}

/** Deletes `place` and its rules, and offers to undo that in a toast. */
export function deletePlace(runtime: BaseRuntime, place: Place): void {
  const { userData, session } = runtime;
  const { formatter } = session.getState();
  const deletion = { place, rules: selectRulesOfPlace(userData.getState(), place.id) };

  session.setState({ undoableDeletion: deletion });
  userData.setState(({ places, rules }) => ({
    places: places.filter(({ id }) => id !== place.id),
    rules: rules.filter(({ placeId }) => placeId !== place.id),
  }));
  showToast(runtime, {
    message: formatter.t('common.placeDeleted', { place: formatPlaceName(place, formatter) }),
    action: { label: formatter.t('common.undo'), onPress: () => undoDeletion(runtime, deletion) },
  });
  setTimeout(() => endUndoPeriod(runtime, deletion), TOAST_DURATION_MS);
}
