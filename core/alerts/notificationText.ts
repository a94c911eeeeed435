import type { Formatter } from '../i18n/formatter';
import type { Place } from '../places/place';
import type { NotificationText } from '../services/push';
import { fillTemplate } from '../widgets/textTemplate';
import type { AlertPush } from './alertPush';
import { createAlertTemplate, type AlertTexts } from './notificationTemplate';

function formatPushValue({ type, value, rain }: AlertPush, formatter: Formatter): string {
  if (type === 'frost' || type === 'heat') return formatter.formatTemperature(value).value;
  if (type === 'wind') return formatter.formatWindSpeed(value).value;
  return formatter.formatPrecipitation(rain?.totalMm ?? value).value;
}

/** Fills the same templates as the iOS extensions. */
export function formatAlertTexts(
  push: AlertPush,
  place: Place,
  formatter: Formatter,
): Record<keyof AlertTexts, string> {
  const { texts, estimatedTexts } = createAlertTemplate(push.type, place, formatter);
  const { title, body, headline, detail } =
    push.isEstimated && estimatedTexts ? estimatedTexts : texts;
  const triggeredFor = Date.parse(push.triggeredFor);
  const values = {
    value: formatPushValue(push, formatter),
    time: formatter.formatTime(triggeredFor, place.timeZone),
    weekday: formatter.formatWeekday(triggeredFor, place.timeZone),
  };
  return {
    title: fillTemplate(title, values),
    body: fillTemplate(body, values),
    headline: fillTemplate(headline, values),
    detail: fillTemplate(detail, values),
  };
}

export function formatAlertNotification(
  push: AlertPush,
  place: Place,
  formatter: Formatter,
): NotificationText {
  const { title, body } = formatAlertTexts(push, place, formatter);
  return { title, body };
}
