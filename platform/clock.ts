import type { Clock, Unsubscribe } from '../core/services/system';
import { MINUTE_MS } from '../core/time/duration';

function onTick(listener: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        scheduleTick();
        listener();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  scheduleTick();
  return () => clearTimeout(timer);
}

export const systemClock: Clock = { now: () => Date.now(), onTick };
