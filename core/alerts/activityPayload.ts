import { SECOND_MS } from '../time/duration';
import type { AlertPush } from './alertPush';
import type { AlertType } from './rule';

/** The name of the Swift `ActivityAttributes` type that decodes the two structures below. */
export const ACTIVITY_ATTRIBUTES_TYPE = 'AlertActivityAttributes';

export type ActivityAttributes = Pick<AlertPush, 'eventId' | 'ruleId' | 'placeId' | 'type'>;

export interface ActivityContentState {
  /** Unix seconds. ActivityKit would decode a `Date` as seconds since 2001. */
  triggeredForSeconds: number;
  value: number;
  isEstimated: boolean;
  rain?: AlertPush['rain'];
}

export function getActivityAttributes({
  eventId,
  ruleId,
  placeId,
  type,
}: AlertPush): ActivityAttributes {
  return { eventId, ruleId, placeId, type };
}

export function getActivityContentState({
  triggeredFor,
  value,
  isEstimated,
  rain,
}: AlertPush): ActivityContentState {
  return { triggeredForSeconds: Date.parse(triggeredFor) / SECOND_MS, value, isEstimated, rain };
}

/** Keys of the generic alert text in the iOS app's Localizable.strings. */
export function getAlertLocalizationKeys(type: AlertType): { titleKey: string; bodyKey: string } {
  return { titleKey: `alert_${type}_title`, bodyKey: `alert_${type}_body` };
}
