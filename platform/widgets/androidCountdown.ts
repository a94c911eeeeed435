// react-native-notify-kit loads its native module on the first call, so iOS can import this file.
import notifyKit, {
  AndroidVisibility,
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import { alertPushSchema, type AlertPush } from '../../core/alerts/alertPush';
import type { LiveActivityService } from '../../core/services/liveActivities';
import type { NotificationText } from '../../core/services/push';
import type { Unsubscribe } from '../../core/services/system';
import { PALETTES } from '../../theme';
import { systemClock } from '../clock';

/** The drawable that the config plugin of expo-notifications generates. */
const SMALL_ICON = 'notification_icon';

/** Undefined for a notification that is not a countdown. */
function getCountdownPush(notification: Notification | undefined): AlertPush | undefined {
  const json = notification?.data?.countdownPush;
  return typeof json === 'string' ? alertPushSchema.safeParse(JSON.parse(json)).data : undefined;
}

async function getDisplayedCountdowns(): Promise<AlertPush[]> {
  const displayed = await notifyKit.getDisplayedNotifications();
  return displayed.flatMap(({ notification }) => getCountdownPush(notification) ?? []);
}

/** The library parses a notification's title and body as HTML. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

async function displayCountdown(push: AlertPush, { title, body }: NotificationText): Promise<void> {
  const now = systemClock.now();
  const startsAt = Date.parse(push.triggeredFor);
  const remainingMs = Date.parse(push.expiresAt) - now;
  if (remainingMs <= 0) return;
  await notifyKit.displayNotification({
    id: push.eventId,
    title: escapeHtml(title),
    body: escapeHtml(body),
    data: { countdownPush: JSON.stringify(push) },
    android: {
      channelId: push.type,
      smallIcon: SMALL_ICON,
      color: PALETTES.light.precipitation,
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      timestamp: startsAt,
      // A chronometer shows a negative time after its timestamp.
      showChronometer: now < startsAt,
      chronometerDirection: 'down',
      // Removes the countdown even if its "end" push never arrives.
      timeoutAfter: remainingMs,
    },
  });
}

/** Starts, updates or ends the countdown of `push.eventId`. The caller drops overtaken pushes. */
export async function presentCountdown(push: AlertPush, text: NotificationText): Promise<void> {
  if (push.action === 'end') return notifyKit.cancelDisplayedNotification(push.eventId);
  if (push.action === 'update') {
    // A countdown that the user has dismissed does not return.
    const countdowns = await getDisplayedCountdowns();
    if (!countdowns.some(({ eventId }) => eventId === push.eventId)) return;
  }
  await displayCountdown(push, text);
}

async function dismissCountdownsExcept(ruleIds: readonly string[]): Promise<void> {
  for (const { eventId, ruleId } of await getDisplayedCountdowns()) {
    if (!ruleIds.includes(ruleId)) await notifyKit.cancelDisplayedNotification(eventId);
  }
}

export function dismissCountdowns(): Promise<void> {
  return dismissCountdownsExcept([]);
}

/** Also reports the tap that launched the app. The library supports one listener at a time. */
export function onCountdownTap(listener: (push: AlertPush) => Promise<void>): Unsubscribe {
  let isSubscribed = true;

  async function reportTap(notification: Notification | undefined): Promise<void> {
    const push = getCountdownPush(notification);
    if (push && isSubscribed) await listener(push);
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) await reportTap(detail.notification);
  }

  notifyKit.onBackgroundEvent(handleEvent);
  const unsubscribeForeground = notifyKit.onForegroundEvent((event) => void handleEvent(event));
  void notifyKit.getInitialNotification().then((initial) => reportTap(initial?.notification));
  return () => {
    isSubscribed = false;
    unsubscribeForeground();
  };
}

/** A countdown is driven by ordinary pushes, so Android has no activity tokens. */
export function createAndroidLiveActivities(): LiveActivityService {
  return {
    getTokens: async () => ({}),
    onTokensChange: () => () => {},
    endActivitiesExcept: dismissCountdownsExcept,
  };
}
