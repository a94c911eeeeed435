import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  clearLastNotificationResponse,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  registerTaskAsync,
  type DevicePushToken,
  type NotificationTaskPayload,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import type { PushReceiver, ReceivedPush } from '../../core/services/push';
import type { Logger, Unsubscribe } from '../../core/services/system';
import { onCountdownTap } from '../widgets/androidCountdown';
import { getPermission } from './notificationPermission';

const PUSH_TASK = 'nieselo.push';

/**
 * A build without Firebase configuration, a phone without Play services, and an iOS build without
 * the push entitlement. Android uses the same error code for these as for a network failure.
 */
const PUSH_UNAVAILABLE_PATTERN = /googleServicesFile|MISSING_INSTANCEID_SERVICE|aps-environment/;

type PushHandler = (push: ReceivedPush) => Promise<void>;

function formatToken({ type, data }: DevicePushToken): string {
  return `${type}:${data}`;
}

async function register(): Promise<string | null> {
  if ((await getPermission()) !== 'granted') return null;
  try {
    return formatToken(await getDevicePushTokenAsync());
  } catch (error) {
    if (PUSH_UNAVAILABLE_PATTERN.test(String(error))) return null;
    throw error;
  }
}

function parseJsonOrNull(text = ''): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** The task runs in every app state. Without a title or message, Expo itself presents nothing. */
function subscribeToAndroidMessages(handler: PushHandler, logger: Logger): Unsubscribe {
  let isSubscribed = true;
  defineTask<NotificationTaskPayload>(PUSH_TASK, async ({ data: message }) => {
    if (!isSubscribed || 'actionIdentifier' in message) return;
    await handler({ data: parseJsonOrNull(message.data.dataString), isTap: false });
  });
  registerTaskAsync(PUSH_TASK).catch((error: unknown) =>
    logger.warn(`registering ${PUSH_TASK} failed: ${String(error)}`),
  );
  return () => {
    isSubscribed = false;
  };
}

/** iOS tells the app of a notification only while the app is in the foreground. */
function subscribeToIosNotifications(handler: PushHandler): Unsubscribe {
  const subscription = addNotificationReceivedListener(({ request }) => {
    void handler({ data: request.content.data, isTap: false });
  });
  return () => subscription.remove();
}

/**
 * The native module stores each response before it emits it. Consuming the stored one covers a
 * cold start, and delivers a tap once even if its event arrives too.
 */
function subscribeToTaps(handler: PushHandler): Unsubscribe {
  function consumeResponse(): void {
    const response = getLastNotificationResponse();
    if (!response) return;
    clearLastNotificationResponse();
    void handler({ data: response.notification.request.content.data, isTap: true });
  }
  const subscription = addNotificationResponseReceivedListener(consumeResponse);
  consumeResponse();
  return () => subscription.remove();
}

/** Uses the operating system's own token. Nothing goes through Expo's push service. */
export function createPushReceiver(logger: Logger): PushReceiver {
  return {
    register,
    onReceive(handler) {
      const subscriptions = [subscribeToTaps(handler)];
      if (Platform.OS === 'android') {
        subscriptions.push(
          subscribeToAndroidMessages(handler, logger),
          onCountdownTap((data) => handler({ data, isTap: true })),
        );
      } else {
        subscriptions.push(subscribeToIosNotifications(handler));
      }
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    onTokenChange(listener) {
      const subscription = addPushTokenListener((token) => listener(formatToken(token)));
      return () => subscription.remove();
    },
  };
}
