import { useEffect, useState, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import {
  createHourSelectionStore,
  EMPTY_SELECTION,
  type HourSelectionStore,
} from '../../state/forecast/hourSelection';
import { useSession } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { useAnimationDuration } from '../components/useAnimationDuration';

/** The chart's selection: another `placeId` clears it, `highlightHour` sets it. Both scroll to the chart. */
export function useHourSelection(
  placeId: string,
  scrollViewRef: RefObject<ScrollView | null>,
): HourSelectionStore {
  const { session } = useRuntime();
  const highlightTime = useSession((state) => state.pendingHighlightTime);
  const isAnimated = useAnimationDuration() > 0;
  const [selectionStore] = useState(createHourSelectionStore);

  useEffect(() => {
    selectionStore.setState(EMPTY_SELECTION);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [selectionStore, scrollViewRef, placeId]);

  useEffect(() => {
    if (highlightTime === null) return;
    session.setState({ pendingHighlightTime: null });
    selectionStore.setState({ time: highlightTime, isDragging: false });
    scrollViewRef.current?.scrollTo({ y: 0, animated: isAnimated });
  }, [session, selectionStore, scrollViewRef, highlightTime, isAnimated]);

  return selectionStore;
}
