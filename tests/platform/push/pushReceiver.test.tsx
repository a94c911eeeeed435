import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { createPushReceiver } from '../../../platform/push/pushReceiver';
import { onCountdownTap } from '../../../platform/widgets/androidCountdown';
import { createPush } from '../../support/factories';

jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('../../../platform/widgets/androidCountdown', () => ({ onCountdownTap: jest.fn() }));

const PUSH = createPush();
const NOTIFICATION = { request: { content: { data: PUSH } } };
const receiver = createPushReceiver({ warn: () => {} });

function collectPushes() {
  const receivedPushes = [];
  receiver.onReceive(async (push) => void receivedPushes.push(push));
  return receivedPushes;
}

/** Calls the listener that was passed as the last argument of `subscribe`. */
function emitEvent(subscribe, event = undefined) {
  return subscribe.mock.calls[0].at(-1)(event);
}

/** The native module keeps the last tap until it is cleared. */
function storeTap() {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: NOTIFICATION });
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.registerTaskAsync.mockResolvedValue(null);
});

describe('register', () => {
  it('prefixes the token with the platform', async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'a1:b2' });
    expect(await receiver.register()).toBe(`${Platform.OS}:a1:b2`);
  });

  it('gives null without the permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied' });
    expect(await receiver.register()).toBeNull();
  });

  it.each([
    'Unable to get Firebase Messaging instance. Did you configure `googleServicesFile` path?',
    'Fetching the token failed: java.io.IOException: MISSING_INSTANCEID_SERVICE',
    'no valid “aps-environment” entitlement string found for application',
  ])('gives null for the error %j', async (message) => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error(message));
    expect(await receiver.register()).toBeNull();
  });

  it('rejects for a network failure', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
    await expect(receiver.register()).rejects.toThrow('SERVICE_NOT_AVAILABLE');
  });
});

describe('onTokenChange', () => {
  it('reports the prefixed token', () => {
    const listener = jest.fn();
    receiver.onTokenChange(listener);
    emitEvent(Notifications.addPushTokenListener, { type: Platform.OS, data: 'c3' });
    expect(listener).toHaveBeenCalledWith(`${Platform.OS}:c3`);
  });
});

describe('onReceive', () => {
  it('delivers a tap while the app runs', () => {
    const receivedPushes = collectPushes();
    storeTap();
    emitEvent(Notifications.addNotificationResponseReceivedListener);
    expect(receivedPushes).toEqual([{ data: PUSH, isTap: true }]);
  });

  it('delivers the tap that launched the app', () => {
    storeTap();
    expect(collectPushes()).toEqual([{ data: PUSH, isTap: true }]);
  });

  it('delivers the launching tap once when its event arrives too', () => {
    storeTap();
    const receivedPushes = collectPushes();
    emitEvent(Notifications.addNotificationResponseReceivedListener);
    expect(receivedPushes).toHaveLength(1);
  });
});

if (Platform.OS === 'ios') {
  describe('onReceive on iOS', () => {
    it('delivers a notification that arrives in the foreground', () => {
      const receivedPushes = collectPushes();
      emitEvent(Notifications.addNotificationReceivedListener, NOTIFICATION);
      expect(receivedPushes).toEqual([{ data: PUSH, isTap: false }]);
    });
  });
} else {
  describe('onReceive on Android', () => {
    it('registers the background task', () => {
      collectPushes();
      expect(Notifications.registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.calls[0][0]);
    });

    it.each([
      ['an alert', JSON.stringify(PUSH), PUSH],
      ['truncated JSON', '{"action":"no', null],
      ['no body', null, null],
    ])('delivers a data-only message with %s', async (_, dataString, expectedData) => {
      const receivedPushes = collectPushes();
      await emitEvent(defineTask, { data: { notification: null, data: { dataString } } });
      expect(receivedPushes).toEqual([{ data: expectedData, isTap: false }]);
    });

    it('delivers a tap on a countdown', async () => {
      const receivedPushes = collectPushes();
      await emitEvent(onCountdownTap, PUSH);
      expect(receivedPushes).toEqual([{ data: PUSH, isTap: true }]);
    });
  });
}
