import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AlertType } from '../../core/alerts/rule';
import type { NotificationPermission } from '../../core/services/push';
import { hasResumed } from '../alerts/sessionEvents';
import type { BaseRuntime } from '../baseRuntime';

/** A member is undefined until the system has reported it in this process. */
export interface PushAccess {
  permission?: NotificationPermission;
  /** Null without permission or push credentials. */
  pushToken?: string | null;
  blockedTypes?: AlertType[];
}

export type PushAccessStore = StoreApi<PushAccess>;

interface PushAccessTracker {
  pushAccess: PushAccessStore;
  requestPermission(): Promise<void>;
}

/** Reads the permission and the token on launch, on a return to the foreground and on reconnect. */
export function trackPushAccess({ services, session }: BaseRuntime): PushAccessTracker {
  const { push, notifications, logger } = services;
  const pushAccess = createStore<PushAccess>(() => ({}));

  /** A token can arrive after the permission was withdrawn. */
  function setToken(pushToken: string | null): void {
    if (pushAccess.getState().permission === 'granted') pushAccess.setState({ pushToken });
  }

  function setPermission(permission: NotificationPermission): void {
    if (permission === pushAccess.getState().permission) return;
    pushAccess.setState({ permission, pushToken: permission === 'granted' ? undefined : null });
  }

  /** Offline, `register` fails on Android and stays pending on iOS, so nothing waits for this. */
  async function refreshAccess(): Promise<void> {
    try {
      setPermission(await notifications.getPermission());
      pushAccess.setState({ blockedTypes: await notifications.getBlockedTypes() });
      setToken(await push.register());
    } catch (error) {
      logger.warn(`push registration failed: ${String(error)}`);
    }
  }

  async function requestPermission(): Promise<void> {
    try {
      setPermission(await notifications.requestPermission());
    } catch (error) {
      logger.warn(`requesting the notification permission failed: ${String(error)}`);
    }
    void refreshAccess();
  }

  push.onTokenChange(setToken);
  session.subscribe((current, previous) => {
    const isRetryDue =
      current.now !== previous.now && pushAccess.getState().pushToken === undefined;
    if (hasResumed(current, previous) || isRetryDue) void refreshAccess();
  });
  void refreshAccess();
  return { pushAccess, requestPermission };
}
