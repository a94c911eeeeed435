import type { BaseRuntime } from '../baseRuntime';

/** Resolves after `delayMs`, or as soon as the app is in the background, where timers may stop. */
export function waitInForeground({ session }: BaseRuntime, delayMs: number): Promise<void> {
  if (!session.getState().isForeground) return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, delayMs);
    const unsubscribe = session.subscribe(({ isForeground }) => {
      if (!isForeground) stopWaiting();
    });
    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}
