import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import notifyKit, { EventType } from 'react-native-notify-kit';
import validateNotification from 'react-native-notify-kit/dist/validators/validateNotification.js';
import { MINUTE_MS } from '../../../core/time/duration';
import { systemClock } from '../../../platform/clock';
import {
  createAndroidLiveActivities,
  dismissCountdowns,
  onCountdownTap,
  presentCountdown,
} from '../../../platform/widgets/androidCountdown';
import { createPush, createUuid, NOW } from '../../support/factories';
import { MARKUP_NAME } from '../../support/widgetSnapshots';

const TEXT = { title: 'Rain at Munich', body: 'From 14:35' };
const START = createPush({
  action: 'start',
  type: 'rainSoon',
  triggeredFor: '2027-04-11T12:35:00.000Z',
  expiresAt: '2027-04-11T12:50:00.000Z',
});
const UPDATE = {
  ...START,
  action: 'update',
  triggeredFor: '2027-04-11T12:45:00.000Z',
  expiresAt: '2027-04-11T13:00:00.000Z',
};
const END = { ...START, action: 'end' };

const notificationsById = new Map();

function getNotifications() {
  return [...notificationsById.values()];
}

beforeEach(() => {
  notificationsById.clear();
  jest.spyOn(systemClock, 'now').mockReturnValue(NOW);
  Object.assign(notifyKit, {
    displayNotification: async (notification) => {
      validateNotification(notification);
      notificationsById.set(notification.id, notification);
    },
    cancelDisplayedNotification: async (id) => notificationsById.delete(id),
    getDisplayedNotifications: async () =>
      getNotifications().map((notification) => ({ notification })),
    getInitialNotification: async () => null,
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(() => () => {}),
  });
});

describe('presentCountdown', () => {
  it('starts an ongoing notification that counts down to the event', async () => {
    await presentCountdown(START, TEXT);
    expect(getNotifications()).toMatchObject([
      {
        ...TEXT,
        android: {
          channelId: 'rainSoon',
          ongoing: true,
          showChronometer: true,
          chronometerDirection: 'down',
          timestamp: Date.parse('2027-04-11T12:35Z'),
        },
      },
    ]);
  });

  it('shows no chronometer for a push that arrives after the event has started', async () => {
    jest.spyOn(systemClock, 'now').mockReturnValue(Date.parse('2027-04-11T12:40Z'));
    await presentCountdown(START, TEXT);
    expect(getNotifications()[0].android.showChronometer).toBe(false);
  });

  it('times out 15 min after the event starts', async () => {
    await presentCountdown(START, TEXT);
    expect(getNotifications()[0].android.timeoutAfter).toBe(35 * MINUTE_MS);
  });

  it('moves the same notification on an update, without a second sound', async () => {
    await presentCountdown(START, TEXT);
    await presentCountdown(UPDATE, TEXT);
    expect(getNotifications()).toMatchObject([
      {
        android: {
          timestamp: Date.parse('2027-04-11T12:45Z'),
          timeoutAfter: 45 * MINUTE_MS,
          onlyAlertOnce: true,
        },
      },
    ]);
  });

  it('removes the notification at the end', async () => {
    await presentCountdown(START, TEXT);
    await presentCountdown(END, TEXT);
    expect(getNotifications()).toEqual([]);
  });

  it('shows one notification for a repeated start', async () => {
    await presentCountdown(START, TEXT);
    await presentCountdown(START, TEXT);
    expect(getNotifications()).toHaveLength(1);
  });

  it('does not restore a dismissed countdown on an update', async () => {
    await presentCountdown(START, TEXT);
    notificationsById.clear();
    await presentCountdown(UPDATE, TEXT);
    expect(getNotifications()).toEqual([]);
  });

  it('drops a start that has expired', async () => {
    await presentCountdown({ ...START, expiresAt: '2027-04-11T12:15:00.000Z' }, TEXT);
    expect(getNotifications()).toEqual([]);
  });

  it('escapes text that the library would parse as HTML', async () => {
    await presentCountdown(START, { title: MARKUP_NAME, body: '<0.01 in' });
    expect(getNotifications()).toMatchObject([
      { title: '&lt;b&gt;{{time}} &amp; "Oma"&lt;/b&gt; 🌧', body: '&lt;0.01 in' },
    ]);
  });
});

describe('ending countdowns from the app', () => {
  it('ends the countdown of a deleted rule only', async () => {
    await presentCountdown(START, TEXT);
    await presentCountdown({ ...START, eventId: createUuid(202), ruleId: createUuid(102) }, TEXT);
    await createAndroidLiveActivities().endActivitiesExcept([START.ruleId]);
    expect([...notificationsById.keys()]).toEqual([START.eventId]);
  });

  it('dismisses all countdowns and no other notification', async () => {
    notificationsById.set('other', { id: 'other', data: {} });
    await presentCountdown(START, TEXT);
    await dismissCountdowns();
    expect([...notificationsById.keys()]).toEqual(['other']);
  });
});

describe('onCountdownTap', () => {
  beforeEach(() => presentCountdown(START, TEXT));

  function emitEvent(methodName, type) {
    const [handleEvent] = notifyKit[methodName].mock.lastCall;
    return handleEvent({ type, detail: { notification: getNotifications()[0] } });
  }

  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports a tap from %s',
    async (methodName) => {
      const listener = jest.fn();
      onCountdownTap(listener);
      await emitEvent(methodName, EventType.PRESS);
      expect(listener).toHaveBeenCalledWith(START);
    },
  );

  it('reports the tap that launched the app', async () => {
    const listener = jest.fn();
    notifyKit.getInitialNotification = async () => ({ notification: getNotifications()[0] });
    onCountdownTap(listener);
    await waitFor(() => expect(listener).toHaveBeenCalledWith(START));
  });

  it('ignores a dismissal', async () => {
    const listener = jest.fn();
    onCountdownTap(listener);
    await emitEvent('onBackgroundEvent', EventType.DISMISSED);
    expect(listener).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribing', async () => {
    const listener = jest.fn();
    const unsubscribe = onCountdownTap(listener);
    unsubscribe();
    await emitEvent('onBackgroundEvent', EventType.PRESS);
    expect(listener).not.toHaveBeenCalled();
  });
});
