import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotificationService } from '../../../platform/push/notificationService';
import { dismissCountdowns, presentCountdown } from '../../../platform/widgets/androidCountdown';
import { createPush } from '../../support/factories';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  dismissAllNotificationsAsync: jest.fn(),
  getNotificationChannelsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('../../../platform/widgets/androidCountdown', () => ({
  dismissCountdowns: jest.fn(),
  presentCountdown: jest.fn(),
}));

const { NONE, HIGH } = Notifications.AndroidImportance;
const TEXT = { title: 'Frost at Allotment', body: 'Down to −3 °C, from Monday 05:00' };
const CHANNEL_NAMES = {
  rainSoon: 'Bald Regen',
  frost: 'Frost',
  heat: 'Hitze',
  wind: 'Wind',
  heavyRain: 'Starkregen',
};

beforeEach(() => {
  jest.resetAllMocks();
});

describe('permission', () => {
  it.each([
    ['iOS before its prompt', 'undetermined', { status: 'undetermined', canAskAgain: true }],
    ['Android 13 before its prompt', 'undetermined', { status: 'denied', canAskAgain: true }],
    ['a final refusal', 'denied', { status: 'denied', canAskAgain: false }],
    ['a switch that is off', 'denied', { status: 'denied', canAskAgain: true, granted: true }],
    ['an acceptance', 'granted', { status: 'granted', canAskAgain: true, granted: true }],
  ])('maps %s to %s', async (_, expected, nativeStatus) => {
    Notifications.getPermissionsAsync.mockResolvedValue(nativeStatus);
    expect(await createNotificationService().getPermission()).toBe(expected);
  });

  it('gives the answer to the prompt', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
    expect(await createNotificationService().requestPermission()).toBe('granted');
  });
});

it('shows notifications while the app is in the foreground', async () => {
  createNotificationService();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('shows a notice at once', async () => {
  await createNotificationService().presentNotice(TEXT);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: TEXT,
    trigger: null,
  });
});

if (Platform.OS === 'ios') {
  describe('on iOS', () => {
    it('does not repeat a notification that the system has shown', async () => {
      await createNotificationService().presentAlert(createPush(), TEXT);
      expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
    });
  });
} else {
  describe('on Android', () => {
    it('creates a high-importance channel per alert type', async () => {
      await createNotificationService().configureChannels(CHANNEL_NAMES);
      expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual([
        ['rainSoon', { name: 'Bald Regen', importance: HIGH }],
        ['frost', { name: 'Frost', importance: HIGH }],
        ['heat', { name: 'Hitze', importance: HIGH }],
        ['wind', { name: 'Wind', importance: HIGH }],
        ['heavyRain', { name: 'Starkregen', importance: HIGH }],
      ]);
    });

    it('reports the channels that are turned off', async () => {
      Notifications.getNotificationChannelsAsync.mockResolvedValue([
        { id: 'frost', importance: NONE },
        { id: 'heat', importance: HIGH },
      ]);
      expect(await createNotificationService().getBlockedTypes()).toEqual(['frost']);
    });

    it('posts a notification under its event id in the channel of its type', async () => {
      const push = createPush();
      await createNotificationService().presentAlert(push, TEXT);
      expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
        identifier: push.eventId,
        content: { ...TEXT, data: push, sound: true },
        trigger: { channelId: 'frost' },
      });
    });

    it.each(['start', 'update', 'end'])('passes the action %s to the countdown', async (action) => {
      const push = createPush({ action });
      await createNotificationService().presentAlert(push, TEXT);
      expect(presentCountdown).toHaveBeenCalledWith(push, TEXT);
    });

    it('dismisses the countdowns with the notifications', async () => {
      await createNotificationService().dismissAll();
      expect(dismissCountdowns).toHaveBeenCalled();
    });
  });
}
