import { z } from 'zod';
import { alertPushSchema, type AlertPush } from '../../core/alerts/alertPush';
import { formatAlertNotification } from '../../core/alerts/notificationText';
import {
  isPushCurrent,
  pushRecordSchema,
  recordPush,
  resolvePushAction,
} from '../../core/alerts/pushLog';
import { getForecastPath } from '../../core/links';
import type { ReceivedPush } from '../../core/services/push';
import { setLastFiredTimes } from '../alerts/ruleActions';
import type { BaseRuntime } from '../baseRuntime';
import { createPersistedStore } from '../storage/persistedStore';
import { getRegistrationContent } from '../sync/registrationContent';
import { selectVisiblePlaces } from '../userData/userData';

export interface PushInbox {
  /** Removes the presented notifications and the record of them. */
  clearPushes(): Promise<void>;
}

function openForecast({ session, userData }: BaseRuntime, push: AlertPush): void {
  if (!selectVisiblePlaces(userData.getState()).some(({ id }) => id === push.placeId)) return;
  session.setState({ pendingPath: getForecastPath(push.placeId, Date.parse(push.triggeredFor)) });
}

export function startPushInbox(
  runtime: BaseRuntime,
  runBackgroundWork: () => Promise<void>,
): PushInbox {
  const { services, session } = runtime;
  const { clock, logger, notifications } = services;
  const pushLog = createPersistedStore({
    services,
    key: 'nieselo.pushLog',
    version: 1,
    schema: z.object({ records: z.array(pushRecordSchema) }),
    initialState: { records: [] },
  });
  // Without the log a push may be shown twice, which is better than not at all.
  let lastTask: Promise<unknown> = runtime.ready
    .then(pushLog.load)
    .catch((error) => logger.warn(`reading the push log failed: ${String(error)}`));

  /** One task at a time, so that a countdown's "end" cannot overtake its "start". */
  async function enqueueTask(task: () => Promise<void>): Promise<void> {
    lastTask = lastTask
      .then(task)
      .catch((error) => logger.warn(`updating notifications failed: ${String(error)}`));
    await lastTask;
    await pushLog.flush();
  }

  async function presentPush(push: AlertPush): Promise<void> {
    const { places, rules } = getRegistrationContent(runtime);
    const place = places.find(({ id }) => id === push.placeId);
    const isRuleEnabled = rules.some(({ id, paused }) => id === push.ruleId && !paused);
    const { records } = pushLog.getState();
    if (!place || !isRuleEnabled || !isPushCurrent(push, records, clock.now())) return;

    const text = formatAlertNotification(push, place, session.getState().formatter);
    const action = resolvePushAction(push, records);
    await notifications.presentAlert({ ...push, action }, text);
    pushLog.setState({ records: recordPush(push, records, clock.now()) });
    if (action === 'notify' || action === 'start') {
      setLastFiredTimes(runtime, [{ id: push.ruleId, lastFiredAt: push.sentAt }]);
    }
  }

  async function handlePush({ data, isTap }: ReceivedPush): Promise<void> {
    const { data: push, error } = alertPushSchema.safeParse(data);
    if (!push)
      return logger.warn(`push payload is invalid at "${error.issues[0]?.path.join('.')}"`);
    await runtime.ready;
    if (isTap) return openForecast(runtime, push);
    await enqueueTask(() => presentPush(push));
    await runBackgroundWork();
  }

  async function clearPushes(): Promise<void> {
    pushLog.setState({ records: [] });
    await notifications.dismissAll();
  }

  services.push.onReceive(handlePush);
  return { clearPushes: () => enqueueTask(clearPushes) };
}
