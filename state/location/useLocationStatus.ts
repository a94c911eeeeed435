import { useStore } from 'zustand';
import { useRuntime } from '../RuntimeProvider';
import type { LocationStatus } from './locationContext';

export function useLocationStatus(): LocationStatus & { isPending: boolean } {
  const { status, request } = useRuntime().myLocation;
  return { ...useStore(status), ...useStore(request) };
}
