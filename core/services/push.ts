import type { AlertPush } from '../alerts/alertPush';
import type { AlertType } from '../alerts/rule';
import type { Unsubscribe } from './system';

export interface ReceivedPush {
  /** Not validated; parse it with `alertPushSchema`. */
  data: unknown;
  /** True when the user tapped the notification, false when it arrived. */
  isTap: boolean;
}

/** "rejected" is permanent for this payload, "invalidToken" for the token. */
export type PushOutcome = 'sent' | 'invalidToken' | 'rejected';

export interface PushGateway {
  /**
   * "ios:…" or "android:…". Null without permission or push credentials. Never prompts.
   * Rejects or stays pending while the platform's push service is unreachable.
   */
  register(): Promise<string | null>;
  /** Rejects when the failure is temporary and the push should be retried. */
  send(token: string, payload: AlertPush): Promise<PushOutcome>;
  /** A background task stays alive until `handler` resolves. */
  onReceive(handler: (push: ReceivedPush) => Promise<void>): Unsubscribe;
  onTokenChange(listener: (token: string) => void): Unsubscribe;
}

/** The server's side of the gateway. */
export type PushSender = Pick<PushGateway, 'send'>;
/** The phone's side of the gateway. */
export type PushReceiver = Omit<PushGateway, 'send'>;

export type NotificationPermission = 'undetermined' | 'denied' | 'granted';

export interface NotificationText {
  title: string;
  body: string;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Android: the types whose channel the user has turned off. */
  getBlockedTypes(): Promise<AlertType[]>;
  /** Android: creates or renames one channel per alert type. */
  configureChannels(channelNames: Record<AlertType, string>): Promise<void>;
  /**
   * Android: shows the notification, or starts, updates or ends the countdown, for a data-only
   * push. On iOS the system and the app's extensions have already done so.
   */
  presentAlert(push: AlertPush, text: NotificationText): Promise<void>;
  /** Shows a notification about the app itself. */
  presentNotice(text: NotificationText): Promise<void>;
  dismissAll(): Promise<void>;
}
