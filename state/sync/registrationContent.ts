import type { RegistrationContent } from '../../core/registration/syncPlan';
import type { BaseRuntime } from '../baseRuntime';
import { selectVisiblePlaces } from '../userData/userData';

/** The visible places that have rules, and a deleted one while its deletion can be undone. */
export function getRegistrationContent({ userData, session }: BaseRuntime): RegistrationContent {
  const places = selectVisiblePlaces(userData.getState());
  const rules = [...userData.getState().rules];
  const deletion = session.getState().undoableDeletion;
  if (deletion && !places.some(({ id }) => id === deletion.place.id)) {
    places.push(deletion.place);
    rules.push(...deletion.rules);
  }
  return {
    places: places.filter(({ id }) => rules.some(({ placeId }) => placeId === id)),
    rules: rules.filter(({ placeId }) => places.some(({ id }) => id === placeId)),
  };
}
