import type { AlertPush } from '../../core/alerts/alertPush';
import type { AlertType } from '../../core/alerts/rule';
import type {
  NotificationService,
  NotificationText,
  PushGateway,
  ReceivedPush,
} from '../../core/services/push';
import type { EnvironmentStore } from './environment';

export interface FakePushGateway extends PushGateway {
  /** Every payload passed to `send`, oldest first. */
  sentPushes: AlertPush[];
  /** Delivers any payload to the app, including a damaged one. */
  deliver(push: ReceivedPush): Promise<void>;
  tapPush(push: AlertPush): Promise<void>;
  /** Replaces the token, as the system can at any time, and returns the new one. */
  rotateToken(): string;
}

export interface PresentedAlert extends NotificationText {
  push: AlertPush;
}

export interface FakeNotifications extends NotificationService {
  /** Every `presentAlert` call since the last `dismissAll`, oldest first. */
  presentedAlerts: PresentedAlert[];
  presentedNotices: NotificationText[];
  channelNames: Partial<Record<AlertType, string>>;
  /** The channels that the user has turned off in the system settings. */
  blockedTypes: Set<AlertType>;
}

/** The fake is an Android phone, where the app itself presents every push. */
function createToken(): string {
  return `android:fake-${Math.random().toString(36).slice(2)}`;
}

export function createFakePushGateway(environment: EnvironmentStore): FakePushGateway {
  const sentPushes: AlertPush[] = [];
  const handlers = new Set<(push: ReceivedPush) => Promise<void>>();
  const tokenListeners = new Set<(token: string) => void>();
  let currentToken = createToken();

  async function deliver(push: ReceivedPush): Promise<void> {
    await Promise.all([...handlers].map((handler) => handler(push)));
  }

  return {
    sentPushes,
    deliver,
    tapPush: (push) => deliver({ data: push, isTap: true }),
    register: async () =>
      environment.getState().notificationPermission === 'granted' ? currentToken : null,
    async send(token, push) {
      sentPushes.push(push);
      if (token !== currentToken) return 'invalidToken';
      await deliver({ data: push, isTap: false });
      return 'sent';
    },
    rotateToken() {
      currentToken = createToken();
      tokenListeners.forEach((listener) => listener(currentToken));
      return currentToken;
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    onTokenChange(listener) {
      tokenListeners.add(listener);
      return () => tokenListeners.delete(listener);
    },
  };
}

export function createFakeNotifications(environment: EnvironmentStore): FakeNotifications {
  const presentedAlerts: PresentedAlert[] = [];
  const presentedNotices: NotificationText[] = [];
  const channelNames = {};
  const blockedTypes = new Set<AlertType>();
  return {
    presentedAlerts,
    presentedNotices,
    channelNames,
    blockedTypes,
    getBlockedTypes: async () => [...blockedTypes],
    getPermission: async () => environment.getState().notificationPermission,
    async requestPermission() {
      const { notificationPermission, acceptsPrompts } = environment.getState();
      if (notificationPermission === 'undetermined') {
        environment.setState({ notificationPermission: acceptsPrompts ? 'granted' : 'denied' });
      }
      return environment.getState().notificationPermission;
    },
    async configureChannels(names) {
      Object.assign(channelNames, names);
    },
    async presentAlert(push, text) {
      presentedAlerts.push({ ...text, push });
    },
    async presentNotice(text) {
      presentedNotices.push(text);
    },
    async dismissAll() {
      presentedAlerts.length = 0;
    },
  };
}
