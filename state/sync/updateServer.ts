import type { Registration } from '../../core/registration/registration';
import type { RegistrationClient } from '../../core/registration/registrationClient';
import {
  createRegistration,
  INITIAL_SYNC_STATE,
  planSync,
  type SyncState,
} from '../../core/registration/syncPlan';
import { setLastFiredTimes } from '../alerts/ruleActions';
import type { BaseRuntime } from '../baseRuntime';
import type { PushAccessStore } from '../push/pushAccess';
import type { PersistedStore } from '../storage/persistedStore';
import { DEVICE_ID_KEY, getOrCreateDeviceId } from './deviceId';
import { getRegistrationContent } from './registrationContent';

interface SyncContext {
  runtime: BaseRuntime;
  client: RegistrationClient;
  syncState: PersistedStore<SyncState>;
  pushAccess: PushAccessStore;
}

async function deleteRegistration({ runtime, client, syncState }: SyncContext): Promise<void> {
  const { secureStorage } = runtime.services;
  // The server may carry out the request even if its response is lost.
  if (syncState.getState().confirmed) syncState.setState({ confirmed: null });
  const deviceId = await secureStorage.getItem(DEVICE_ID_KEY);
  if (deviceId !== null) {
    await client.deleteRegistration(deviceId);
    await secureStorage.removeItem(DEVICE_ID_KEY);
  }
  if (syncState.getState().isDeletionPending) syncState.setState(INITIAL_SYNC_STATE);
}

async function sendChanges(
  { runtime, client, syncState }: SyncContext,
  registration: Registration,
): Promise<void> {
  const now = runtime.services.clock.now();
  const { isForeground } = runtime.session.getState();
  const { deletedPlaceIds, needsUpload } = planSync(syncState.getState(), registration, {
    now,
    isForeground,
  });
  if (deletedPlaceIds.length === 0 && !needsUpload) return;

  // Stored first, because the process can end before the response arrives.
  syncState.setState({ isDirty: true });
  await syncState.flush();
  const deviceId = await getOrCreateDeviceId(runtime.services);
  for (const placeId of deletedPlaceIds) await client.deletePlace(deviceId, placeId);
  if (needsUpload) {
    const response = await client.putRegistration(deviceId, registration);
    syncState.setState({ confirmedAt: now });
    setLastFiredTimes(runtime, response.rules);
  }
  syncState.setState({ confirmed: registration, isDirty: false });
}

/** Makes the server's copy match the phone's. Sends nothing when it already does. */
export async function updateServer(context: SyncContext): Promise<void> {
  const { runtime, syncState, pushAccess } = context;
  if (syncState.getState().isDeletionPending) await deleteRegistration(context);
  const content = getRegistrationContent(runtime);
  if (content.rules.length === 0) return deleteRegistration(context);

  const liveActivityTokens = await runtime.services.liveActivities.getTokens();
  const registeredToken = syncState.getState().confirmed?.pushToken ?? null;
  const { pushToken = registeredToken } = pushAccess.getState();
  await sendChanges(context, createRegistration(content, { pushToken, ...liveActivityTokens }));
}
