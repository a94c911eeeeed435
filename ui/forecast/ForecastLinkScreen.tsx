import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { applyForecastLink } from '../../state/forecast/applyForecastLink';
import { useRuntime } from '../../state/RuntimeProvider';

/** Applies the link of a push or a widget, then closes itself and every screen above Home. */
export function ForecastLinkScreen(): ReactNode {
  const runtime = useRuntime();
  const { placeId, time } = useLocalSearchParams<{ placeId: string; time?: string }>();
  useFocusEffect(
    useCallback(() => {
      applyForecastLink(runtime, placeId, time);
      router.dismissTo('/');
    }, [runtime, placeId, time]),
  );
  return null;
}
