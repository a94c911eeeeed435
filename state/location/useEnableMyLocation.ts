import { useState } from 'react';
import type { LocationProblem } from '../../core/places/myLocation';
import { useSettings } from '../hooks';
import { useRuntime } from '../RuntimeProvider';
import { useLocationStatus } from './useLocationStatus';

export interface EnableMyLocationFlow {
  isLocating: boolean;
  /** Why this component's last attempt failed. */
  problem: LocationProblem | null;
  startAttempt: () => void;
  dismissProblem: () => void;
}

export function useEnableMyLocation(): EnableMyLocationFlow {
  const { myLocation } = useRuntime();
  const { isLocating } = useLocationStatus();
  const { myLocationEnabled } = useSettings();
  const [problem, setProblem] = useState<LocationProblem | null>(null);
  // The user can solve the problem in the system settings while it is displayed.
  if (myLocationEnabled && problem) setProblem(null);

  async function runAttempt(): Promise<void> {
    setProblem(null);
    const outcome = await myLocation.enable();
    if (outcome !== 'enabled' && outcome !== 'aborted') setProblem(outcome);
  }

  return {
    isLocating,
    problem,
    startAttempt: () => void runAttempt(),
    dismissProblem: () => setProblem(null),
  };
}
