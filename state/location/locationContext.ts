import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationProblem } from '../../core/places/myLocation';
import type { LocationPermission } from '../../core/services/location';
import type { BaseRuntime } from '../baseRuntime';
import { createPersistedStore, type PersistedStore } from '../storage/persistedStore';

const locationRequestSchema = z.object({
  /** The user has asked for My location, but it is hidden until the system provides a position. */
  isPending: z.boolean(),
});

/** "aborted" needs no explanation: the user withdrew the request or was told the place limit. */
export type EnableOutcome = 'enabled' | 'aborted' | LocationProblem;

interface LocationStatus {
  /** Null until the system has answered. */
  permission: LocationPermission | null;
  /** The attempt to show My location that is under way. */
  attempt: Promise<EnableOutcome> | null;
}

export interface LocationStores {
  status: StoreApi<LocationStatus>;
  /** Persisted, because Android ends the process when a permission is revoked. */
  request: PersistedStore<z.infer<typeof locationRequestSchema>>;
}

export type LocationContext = BaseRuntime & LocationStores;

export function createLocationStores({ services }: BaseRuntime): LocationStores {
  return {
    status: createStore<LocationStatus>(() => ({ permission: null, attempt: null })),
    request: createPersistedStore({
      services,
      key: 'nieselo.locationRequest',
      version: 1,
      schema: locationRequestSchema,
      initialState: { isPending: false },
    }),
  };
}

/** Resolves to null when `operation` rejects, and logs the error. */
export async function catchLocationError<Result>(
  { services }: BaseRuntime,
  operationName: string,
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    services.logger.warn(`location operation failed (name=${operationName}): ${String(error)}`);
    return null;
  }
}
