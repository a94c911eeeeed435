import type { Session } from '../session';

/** Whether the app has returned to the foreground or regained its connection. */
export function hasResumed({ isForeground, isOnline }: Session, previous: Session): boolean {
  return (isForeground && !previous.isForeground) || (isOnline && !previous.isOnline);
}
