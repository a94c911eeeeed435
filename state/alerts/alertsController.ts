import type { NotificationPermission } from '../../core/services/push';
import type { BaseRuntime } from '../baseRuntime';
import { trackPushAccess, type PushAccessStore } from '../push/pushAccess';
import { getRegistrationContent } from '../sync/registrationContent';
import { createRegistrationSync, type RegistrationSync } from '../sync/registrationSync';
import { hasResumed } from './sessionEvents';

export interface AlertsController extends Pick<RegistrationSync, 'syncState' | 'syncStatus'> {
  pushAccess: PushAccessStore;
  /** Brings the server and the live activities in line with the rules. Never rejects. */
  syncRegistration(): Promise<void>;
  /** Shows the system's prompt, if the system still allows one. */
  requestNotificationPermission(): Promise<NotificationPermission>;
  /** Deletes all rules and resolves without waiting for the server, which is retried. */
  deleteRegistration(): Promise<void>;
}

/** The server sends no "end" for a deleted rule, and cannot for a pause that it has not received. */
async function endObsoleteActivities(runtime: BaseRuntime): Promise<void> {
  const { liveActivities, logger } = runtime.services;
  await runtime.ready;
  const enabledRules = getRegistrationContent(runtime).rules.filter((rule) => !rule.paused);
  try {
    await liveActivities.endActivitiesExcept(enabledRules.map(({ id }) => id));
  } catch (error) {
    logger.warn(`ending live activities failed: ${String(error)}`);
  }
}

export function startAlerts(
  runtime: BaseRuntime,
  runBackgroundWork: () => Promise<void>,
): AlertsController {
  const { services, session, userData } = runtime;
  const { pushAccess, requestPermission } = trackPushAccess(runtime);
  const { syncState, syncStatus, runSync, scheduleDeletion } = createRegistrationSync(
    runtime,
    pushAccess,
  );
  //INBOX

  async function syncRegistration(): Promise<void> {
    await Promise.all([endObsoleteActivities(runtime), runSync()]);
  }

  async function deleteRegistration(): Promise<void> {
    await runtime.ready;
    session.setState({ undoableDeletion: null });
    userData.setState({ rules: [] });
    await Promise.all([scheduleDeletion(), services.notifications.dismissAll()]);
    void syncRegistration();
  }

  pushAccess.subscribe(syncRegistration);
  services.liveActivities.onTokensChange(syncRegistration);
  userData.subscribe(({ places, rules, settings }, previous) => {
    const isMyLocationToggled = settings.myLocationEnabled !== previous.settings.myLocationEnabled;
    if (places !== previous.places || rules !== previous.rules || isMyLocationToggled) {
      void syncRegistration();
    }
  });
  session.subscribe((current, previous) => {
    const hasDeletionChanged = current.undoableDeletion !== previous.undoableDeletion;
    const isRetryDue =
      current.now !== previous.now && current.isOnline && syncStatus.getState() === 'failed';
    if (hasResumed(current, previous) || hasDeletionChanged || isRetryDue) void syncRegistration();
  });
  void syncRegistration();

  return {
    pushAccess,
    syncState,
    syncStatus,
    syncRegistration,
    requestNotificationPermission: requestPermission,
    deleteRegistration,
  };
}
