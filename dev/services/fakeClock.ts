import type { Clock } from '../../core/services/system';
import { systemClock } from '../../platform/clock';
import { subscribeToField, type EnvironmentStore } from './environment';

export function createFakeClock(environment: EnvironmentStore): Clock {
  return {
    now: () => {
      const { fixedTime, clockOffsetMs } = environment.getState();
      return (fixedTime ?? systemClock.now()) + clockOffsetMs;
    },
    onTick: (listener) => {
      const subscriptions = [
        subscribeToField(environment, 'fixedTime', listener),
        subscribeToField(environment, 'clockOffsetMs', listener),
      ];
      if (environment.getState().fixedTime === null)
        subscriptions.push(systemClock.onTick(listener));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
