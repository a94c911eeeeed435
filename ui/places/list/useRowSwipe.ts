import { useCallback, useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { getSwipeOutcome, SWIPE_ACTION_WIDTH } from '../../../core/places/rowSwipe';
import { useServices } from '../../../state/RuntimeProvider';
import { useAnimationDuration } from '../../components/useAnimationDuration';

/** The axis that first exceeds this travel decides between a swipe and scrolling. */
const DIRECTION_THRESHOLD = 12;

interface RowSwipeOptions {
  rowWidth: number;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onCommit: () => void;
}

interface RowSwipe {
  gesture: PanGesture;
  /** How far the row has slid to the left. */
  distance: Animated.Value;
  /** Slides the row out, then calls `onCommit`. */
  commitSwipe: () => void;
}

export function useRowSwipe({
  rowWidth,
  isOpen,
  onOpenChange,
  onCommit,
}: RowSwipeOptions): RowSwipe {
  const { haptics } = useServices();
  const duration = useAnimationDuration();
  const [distance] = useState(() => new Animated.Value(0));
  const restingDistance = isOpen ? SWIPE_ACTION_WIDTH : 0;

  const slideTo = useCallback(
    (toValue: number, onEnd?: Animated.EndCallback) => {
      const easing = Easing.out(Easing.cubic);
      // `distance` also sets the action's width, which the native driver cannot animate.
      Animated.timing(distance, { toValue, duration, easing, useNativeDriver: false }).start(onEnd);
    },
    [distance, duration],
  );
  useEffect(() => slideTo(restingDistance), [slideTo, restingDistance]);

  function commitSwipe(): void {
    haptics.playImpact();
    slideTo(rowWidth, ({ finished }) => {
      if (!finished) return;
      onOpenChange(false);
      onCommit();
    });
  }

  function getDistance(translationX: number): number {
    return Math.max(0, restingDistance - translationX);
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .onUpdate(({ translationX }) => distance.setValue(getDistance(translationX)))
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const swipe = { distance: getDistance(translationX), velocity: -velocityX, rowWidth };
      const outcome = isReleased ? getSwipeOutcome(swipe) : 'closed';
      if (outcome === 'committed') {
        commitSwipe();
      } else {
        slideTo(outcome === 'open' ? SWIPE_ACTION_WIDTH : 0);
        onOpenChange(outcome === 'open');
      }
    });

  return { gesture, distance, commitSwipe };
}
