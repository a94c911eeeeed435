import { isoTimestampSchema } from '../../core/time/isoTimestamp';
import type { BaseRuntime } from '../baseRuntime';
import { showToast } from '../toast';
import { selectPlace } from '../userData/placeActions';
import { selectVisiblePlaces } from '../userData/userData';
import { highlightHour } from './highlightHour';

/** Takes the unvalidated parameters of a `getForecastPath` link, which can outlive its place. */
export function applyForecastLink(runtime: BaseRuntime, placeId: string, isoTime?: string): void {
  if (!selectVisiblePlaces(runtime.userData.getState()).some((place) => place.id === placeId)) {
    const { t } = runtime.session.getState().formatter;
    showToast(runtime, { message: t('forecast.placeNotFound') });
    return;
  }
  selectPlace(runtime, placeId);
  const time = isoTimestampSchema.safeParse(isoTime);
  if (time.success) highlightHour(runtime, time.data);
}
