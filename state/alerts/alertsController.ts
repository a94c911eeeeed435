import type { BaseRuntime } from '../baseRuntime';
import { startChannelUpdates } from '../push/notificationChannels';
import { trackPushAccess, type PushAccessStore } from '../push/pushAccess';
import { startPushInbox } from '../push/pushInbox';
import { getRegistrationContent } from '../sync/registrationContent';
import { createRegistrationSync, type RegistrationSync } from '../sync/registrationSync';
import { hasResumed } from './sessionEvents';

export interface AlertsController extends Pick<RegistrationSync, 'syncState' | 'syncStatus'> {
  pushAccess: PushAccessStore;
  /** Brings the server and the live activities in line with the rules. Never rejects. */
  syncRegistration(): Promise<void>;
  /** Shows the system's prompt, if the system still allows one. Never rejects. */
  requestNotificationPermission(): Promise<void>;
  /** Deletes all rules, notifications and live activities. Does not wait for the server. */
  deleteRegistration(): Promise<void>;
}

/** The server sends no "end" for a deleted rule, nor for a pause that it has not received. */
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

/** A user who only receives alerts does not open the app, and would not see the dialog. */
async function notifyOfDamagedData({ services, session }: BaseRuntime): Promise<void> {
  const { hasDamagedData, isForeground, formatter } = session.getState();
  if (!hasDamagedData || isForeground) return;
  try {
    await services.notifications.presentNotice({
      title: formatter.t('common.damagedData.title'),
      body: formatter.t('common.damagedData.message'),
    });
  } catch (error) {
    services.logger.warn(`presenting the damaged-data notice failed: ${String(error)}`);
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
  const { clearPushes } = startPushInbox(runtime, runBackgroundWork);
  startChannelUpdates(runtime);

  async function syncRegistration(): Promise<void> {
    await Promise.all([endObsoleteActivities(runtime), runSync()]);
  }

  async function deleteRegistration(): Promise<void> {
    await runtime.ready;
    session.setState({ undoableDeletion: null });
    userData.setState({ rules: [] });
    await Promise.all([scheduleDeletion(), clearPushes()]);
    void syncRegistration();
  }

  pushAccess.subscribe(({ pushToken }, previous) => {
    if (pushToken !== undefined && pushToken !== previous.pushToken) void syncRegistration();
  });
  syncState.subscribe(({ confirmed }, previous) => {
    const isRegistrationRemoved = confirmed === null && previous.confirmed !== null;
    if (isRegistrationRemoved) void notifyOfDamagedData(runtime);
  });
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
