import type { AlertRule } from '../core/alerts/rule';
import type { Formatter } from '../core/i18n/formatter';
import type { Place } from '../core/places/place';
import type { Timestamp } from '../core/time/duration';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface PlaceDeletion {
  place: Place;
  rules: AlertRule[];
}

/** State that lasts until the process ends. */
export interface Session {
  loadStatus: 'loading' | 'ready' | 'failed';
  hasDamagedData: boolean;
  /** Advances every minute and on a return to the foreground. */
  now: Timestamp;
  /** Replaced when the locale or the units change. */
  formatter: Formatter;
  isOnline: boolean;
  isForeground: boolean;
  toast: Toast | null;
  /** Stays registered with the server until its undo period ends. */
  undoableDeletion: PlaceDeletion | null;
  /** A route to open as soon as the navigator is mounted, such as that of a tapped push. */
  pendingPath: string | null;
  /** A time that Home highlights as soon as it is mounted, such as a push's trigger hour. */
  pendingHighlightTime: Timestamp | null;
}
