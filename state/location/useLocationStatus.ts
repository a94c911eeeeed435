import { useStore } from 'zustand';
import type { LocationPermission } from '../../core/services/location';
import { useRuntime } from '../RuntimeProvider';

interface LocationStatus {
  permission: LocationPermission | null;
  isLocating: boolean;
  /** The user has asked for My location, but it is not shown yet. */
  isPending: boolean;
}

export function useLocationStatus(): LocationStatus {
  const { status, request } = useRuntime().myLocation;
  const { permission, attempt } = useStore(status);
  const { isPending } = useStore(request);
  return { permission, isLocating: attempt !== null, isPending };
}
