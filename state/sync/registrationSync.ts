import { createStore, type StoreApi } from 'zustand/vanilla';
import { createRegistrationClient, isRefusal } from '../../core/registration/registrationClient';
import {
  INITIAL_SYNC_STATE,
  syncStateSchema,
  type SyncState,
} from '../../core/registration/syncPlan';
import { SECOND_MS } from '../../core/time/duration';
import type { BaseRuntime } from '../baseRuntime';
import { getHttpClientOptions } from '../providers';
import type { PushAccessStore } from '../push/pushAccess';
import { createPersistedStore } from '../storage/persistedStore';
import { showToast } from '../toast';
import { createSerialTask } from '../serialTask';
import { updateServer } from './updateServer';

/** A faster sync is not announced, so that "Not synced yet" does not flash on every edit. */
const SLOW_SYNC_MS = SECOND_MS;

/** The outcome of the last attempt, or "slow" while one takes longer than `SLOW_SYNC_MS`. */
export type SyncStatus = 'ok' | 'slow' | 'failed' | 'refused';

export interface RegistrationSync {
  syncState: StoreApi<SyncState>;
  syncStatus: StoreApi<SyncStatus>;
  /** Attempts run one at a time, so an older write cannot overwrite a newer one. Never rejects. */
  runSync(): Promise<void>;
  /** Forgets all but the deviceId, whose registration the next attempt deletes. */
  scheduleDeletion(): Promise<void>;
}

export function createRegistrationSync(
  runtime: BaseRuntime,
  pushAccess: PushAccessStore,
): RegistrationSync {
  const { services, session } = runtime;
  const client = createRegistrationClient(
    getHttpClientOptions(services, services.config.serverUrl),
  );
  const syncStatus = createStore<SyncStatus>(() => 'ok');
  const syncState = createPersistedStore({
    services,
    key: 'nieselo.sync',
    version: 1,
    schema: syncStateSchema,
    initialState: INITIAL_SYNC_STATE,
  });

  function reportFailure(error: unknown): void {
    services.logger.warn(`registration sync failed: ${String(error)}`);
    const isRefused = isRefusal(error);
    syncStatus.setState(isRefused ? 'refused' : 'failed');
    if (isRefused)
      showToast(runtime, { message: session.getState().formatter.t('alerts.refused') });
  }

  async function attemptSync(): Promise<void> {
    await runtime.ready;
    const slowTimer = setTimeout(() => syncStatus.setState('slow'), SLOW_SYNC_MS);
    try {
      await syncState.load();
      await updateServer({ runtime, client, syncState, pushAccess });
      syncStatus.setState('ok');
    } catch (error) {
      reportFailure(error);
    }
    clearTimeout(slowTimer);
    await syncState.flush();
  }

  async function scheduleDeletion(): Promise<void> {
    await syncState.load();
    syncState.setState({ ...INITIAL_SYNC_STATE, isDeletionPending: true });
    await syncState.flush();
  }

  return { syncState, syncStatus, runSync: createSerialTask(attemptSync), scheduleDeletion };
}
