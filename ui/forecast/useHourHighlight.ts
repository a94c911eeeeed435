import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { findRangeContaining } from '../../core/meteogram/chartInterval';
import type { Timestamp } from '../../core/time/duration';
import { isoTimestampSchema } from '../../core/time/isoTimestamp';
import {
  createHourSelectionStore,
  EMPTY_SELECTION,
  type HourSelectionStore,
} from '../../state/forecast/hourSelection';
import { useRuntime } from '../../state/RuntimeProvider';
import { updateSettings } from '../../state/userData/settingsActions';
import { useAnimationDuration } from '../components/useAnimationDuration';

/** `time` is an ISO 8601 time to highlight. */
type HomeParams = { time?: string };

interface HourHighlight {
  selectionStore: HourSelectionStore;
  /** Selects the hour at `time` and brings it into view. Ignores a time that no range contains. */
  highlightHour: (time: Timestamp) => void;
}

/** Owns the chart's selection and applies `HomeParams`. Another `placeId` starts at the top, at rest. */
export function useHourHighlight(
  placeId: string,
  scrollViewRef: RefObject<ScrollView | null>,
): HourHighlight {
  const runtime = useRuntime();
  const navigation = useNavigation<{ setParams(params: HomeParams): void }>();
  const linkedTime = useLocalSearchParams<HomeParams>().time;
  const isAnimated = useAnimationDuration() > 0;
  const [selectionStore] = useState(createHourSelectionStore);

  const highlightHour = useCallback(
    (time: Timestamp) => {
      const { settings } = runtime.userData.getState();
      const chartRange = findRangeContaining(
        time,
        settings.chartRange,
        runtime.services.clock.now(),
      );
      selectionStore.setState(chartRange ? { time, isDragging: false } : EMPTY_SELECTION);
      if (chartRange) updateSettings(runtime, { chartRange, forecastView: 'chart' });
      scrollViewRef.current?.scrollTo({ y: 0, animated: isAnimated });
    },
    [runtime, selectionStore, scrollViewRef, isAnimated],
  );

  useEffect(() => {
    selectionStore.setState(EMPTY_SELECTION);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [selectionStore, scrollViewRef, placeId]);

  useEffect(() => {
    if (linkedTime === undefined) return;
    // Removed once applied, so that the same link works again.
    navigation.setParams({ time: undefined });
    const { success, data: time } = isoTimestampSchema.safeParse(linkedTime);
    if (success) highlightHour(time);
  }, [navigation, linkedTime, highlightHour]);

  return { selectionStore, highlightHour };
}
