import { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createFormatter } from '../core/i18n/formatter';
import type { HeadlessServices } from '../core/services/services';
import { createProviders, type Providers } from './providers';
import type { Session } from './session';
import { createPersistedStore, type PersistedStore } from './storage/persistedStore';
import { showToast } from './toast';
import {
  createInitialUserData,
  USER_DATA_KEY,
  USER_DATA_VERSION,
  userDataSchema,
  type UserData,
} from './userData/userData';

/** The services and stores that screens and background tasks share. There is one per process. */
export interface BaseRuntime {
  services: HeadlessServices;
  providers: Providers;
  queryClient: QueryClient;
  userData: PersistedStore<UserData>;
  session: StoreApi<Session>;
  /** Resolves when the user data and the weather cache are loaded. */
  ready: Promise<void>;
}

export function createBaseRuntime(services: HeadlessServices): BaseRuntime {
  const locale = services.system.getLocale();
  const initialUserData = createInitialUserData(locale);

  const session = createStore<Session>(() => ({
    loadStatus: 'loading',
    hasDamagedData: false,
    now: services.clock.now(),
    formatter: createFormatter(locale, initialUserData.settings.units),
    isOnline: true,
    isForeground: services.lifecycle.isForeground(),
    toast: null,
    undoableDeletion: null,
    pendingPath: null,
    pendingHighlightTime: null,
  }));

  const userData = createPersistedStore({
    services,
    key: USER_DATA_KEY,
    version: USER_DATA_VERSION,
    schema: userDataSchema,
    initialState: initialUserData,
    onWriteError: () =>
      showToast({ session }, { message: session.getState().formatter.t('common.saveFailed') }),
  });

  // Refetching follows the injected clock, lifecycle and network monitor; see `startWeatherRefresh`.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    },
  });

  const ready = new Promise<void>((resolve) => {
    session.subscribe(({ loadStatus }) => {
      if (loadStatus === 'ready') resolve();
    });
  });

  return { services, providers: createProviders(services), queryClient, userData, session, ready };
}
