import { SECOND_MS } from '../../core/time/duration';
import { appendPlace, createEmptySnapshot } from '../../core/widgets/buildSnapshot';
import type { WidgetSnapshot } from '../../core/widgets/snapshot';
import type { BaseRuntime } from '../baseRuntime';
import { createSerialTask } from '../serialTask';
import { selectRulesOfPlace, selectVisiblePlaces, type UserData } from '../userData/userData';
import { getCachedPlaceWeather } from '../weather/placeWeather';
import { waitInForeground } from './waitInForeground';

/** Collects a burst of changes, and keeps the build away from the render that they cause. */
export const PUBLISH_DELAY_MS = 2 * SECOND_MS;

export interface PublishQueue {
  /** Resolves when the current state is published. Never rejects. */
  publishNow(): Promise<void>;
  schedulePublish(): void;
}

/** True on a new installation and after "Delete all data". */
export function isUserDataEmpty({ hasCompletedOnboarding, places }: UserData): boolean {
  return !hasCompletedOnboarding && places.length === 0;
}

async function buildSnapshot(runtime: BaseRuntime, userData: UserData): Promise<WidgetSnapshot> {
  const { formatter } = runtime.session.getState();
  let snapshot = createEmptySnapshot(formatter, runtime.services.clock.now());
  for (const place of selectVisiblePlaces(userData)) {
    // Lets touch events run between two places.
    if (snapshot.places.length > 0) await waitInForeground(runtime, 0);
    const rules = selectRulesOfPlace(userData, place.id);
    const weather = getCachedPlaceWeather(runtime, place);
    snapshot = appendPlace(snapshot, { place, rules, weather }, formatter);
  }
  return snapshot;
}

async function publishState(runtime: BaseRuntime): Promise<void> {
  const { widgets, logger } = runtime.services;
  const userData = runtime.userData.getState();
  try {
    if (isUserDataEmpty(userData)) await widgets.clear();
    else await widgets.publish(await buildSnapshot(runtime, userData));
  } catch (error) {
    logger.warn(`publishing the widget snapshot failed: ${String(error)}`);
  }
}

/** Publishes one snapshot at a time, so that an older one cannot replace a newer one. */
export function createPublishQueue(runtime: BaseRuntime): PublishQueue {
  let isScheduled = false;

  const publishNow = createSerialTask(() => {
    isScheduled = false;
    return publishState(runtime);
  });

  async function publishAfterDelay(): Promise<void> {
    if (isScheduled) return;
    isScheduled = true;
    await waitInForeground(runtime, PUBLISH_DELAY_MS);
    // A publish that started during the delay already has the change.
    if (isScheduled) await publishNow();
  }

  return { publishNow, schedulePublish: () => void publishAfterDelay() };
}
