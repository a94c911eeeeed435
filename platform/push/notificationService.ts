import {
  AndroidImportance,
  dismissAllNotificationsAsync,
  getNotificationChannelsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { AlertPush } from '../../core/alerts/alertPush';
import { ALERT_TYPES, type AlertType } from '../../core/alerts/rule';
import type { NotificationService, NotificationText } from '../../core/services/push';
import { dismissCountdowns, presentCountdown } from '../widgets/androidCountdown';
import { getPermission, requestPermission } from './notificationPermission';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** A channel's id is its alert type. */
async function configureChannels(channelNames: Record<AlertType, string>): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    ALERT_TYPES.map((type) =>
      setNotificationChannelAsync(type, {
        name: channelNames[type],
        importance: AndroidImportance.HIGH,
      }),
    ),
  );
}

async function getBlockedTypes(): Promise<AlertType[]> {
  if (Platform.OS !== 'android') return [];
  const channels = await getNotificationChannelsAsync();
  return ALERT_TYPES.filter((type) =>
    channels.some(({ id, importance }) => id === type && importance === AndroidImportance.NONE),
  );
}

async function presentAlert(push: AlertPush, text: NotificationText): Promise<void> {
  if (Platform.OS !== 'android') return;
  if (push.action !== 'notify') return presentCountdown(push, text);
  await scheduleNotificationAsync({
    identifier: push.eventId,
    content: { ...text, data: push, sound: true },
    trigger: { channelId: push.type },
  });
}

async function presentNotice(text: NotificationText): Promise<void> {
  await scheduleNotificationAsync({ content: text, trigger: null });
}

async function dismissAll(): Promise<void> {
  await dismissAllNotificationsAsync();
  if (Platform.OS === 'android') await dismissCountdowns();
}

export function createNotificationService(): NotificationService {
  // Without a handler, neither platform shows a notification while the app is open.
  setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  return {
    getPermission,
    requestPermission,
    getBlockedTypes,
    configureChannels,
    presentAlert,
    presentNotice,
    dismissAll,
  };
}
