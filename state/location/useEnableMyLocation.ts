import { useMutation } from '@tanstack/react-query';
import type { LocationProblem } from '../../core/places/myLocation';
import { useRuntime } from '../RuntimeProvider';
import { useLocationStatus } from './useLocationStatus';

export interface EnableMyLocationFlow {
  isLocating: boolean;
  /** Why this component's last attempt failed. */
  problem: LocationProblem | null;
  startAttempt: () => void;
  dismissProblem: () => void;
}

/** `onEnabled` is not called if the component unmounts during the attempt. */
export function useEnableMyLocation(onEnabled?: () => void): EnableMyLocationFlow {
  const { myLocation } = useRuntime();
  const { isLocating } = useLocationStatus();
  const {
    data: outcome,
    mutate,
    reset,
  } = useMutation({ mutationFn: myLocation.enable, networkMode: 'always' });
  const hasFailed = outcome !== undefined && outcome !== 'enabled' && outcome !== 'aborted';

  function startAttempt(): void {
    mutate(undefined, {
      onSuccess: (result) => {
        if (result === 'enabled') onEnabled?.();
      },
    });
  }

  return { isLocating, problem: hasFailed ? outcome : null, startAttempt, dismissProblem: reset };
}
