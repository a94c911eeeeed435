import { useEffect, useState } from 'react';
import { Animated, Easing, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { Place } from '../../../core/places/place';
import { useAnimationDuration } from '../../components/useAnimationDuration';
import type { PlaceReorder } from './usePlaceReorder';

/** A touch that moves earlier scrolls the list or swipes the row. */
const ROW_LONG_PRESS_MS = 300;
const HANDLE_LONG_PRESS_MS = 60;
const DRAGGED_SCALE = 1.03;

interface RowDrag {
  rowGesture: PanGesture;
  /** Null for a row that cannot be moved. */
  handleGesture: PanGesture | null;
  isDragged: boolean;
  style: Animated.WithAnimatedObject<ViewStyle>;
}

/** The translation alone positions a row, so saving the new order changes nothing on screen. */
export function useRowDrag(place: Place, reorder: PlaceReorder, onStart: () => void): RowDrag {
  const duration = useAnimationDuration();
  const offset = reorder.getOffset(place);
  const isDragged = reorder.draggedPlaceId === place.id;
  const isMovable = reorder.canMove(place, -1) || reorder.canMove(place, 1);
  const [translateY] = useState(() => new Animated.Value(offset));
  const [scale] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const timing = { duration, easing: Easing.out(Easing.cubic), useNativeDriver: true };
    Animated.timing(scale, { ...timing, toValue: isDragged ? DRAGGED_SCALE : 1 }).start();
    if (!isDragged) Animated.timing(translateY, { ...timing, toValue: offset }).start();
  }, [translateY, scale, offset, isDragged, duration]);

  function createGesture(longPressMs: number): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .enabled(isMovable)
      .activateAfterLongPress(longPressMs)
      .onStart(({ absoluteY }) => {
        onStart();
        reorder.startDrag(place, absoluteY, (value) => translateY.setValue(value));
      })
      .onUpdate(({ absoluteY }) => reorder.tracker.movePointer(absoluteY))
      .onEnd((_event, isReleased) => reorder.tracker.endDrag(isReleased));
  }

  return {
    rowGesture: createGesture(ROW_LONG_PRESS_MS).withTestId(`drag-${place.id}`),
    handleGesture: isMovable ? createGesture(HANDLE_LONG_PRESS_MS) : null,
    isDragged,
    // Only ever raise the dragged row: Fabric reinserts a view that moves down, which ends its pan.
    style: { zIndex: isDragged ? 1 : 0, transform: [{ translateY }, { scale }] },
  };
}
