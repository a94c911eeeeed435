import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Place } from '../../../core/places/place';
import { PlaceCard } from './PlaceCard';
import { SwipeAction } from './SwipeAction';
import { usePlaceRemoval } from './usePlaceRemoval';
import type { PlaceReorder } from './usePlaceReorder';
import { useRowAccessibility } from './useRowAccessibility';
import { useRowDrag } from './useRowDrag';
import { useRowSwipe } from './useRowSwipe';

interface PlaceRowProps {
  place: Place;
  reorder: PlaceReorder;
  rowWidth: number;
  /** The row is swiped aside and shows its action. */
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onPress: () => void;
}

export function PlaceRow({ place, reorder, onPress, ...swipeOptions }: PlaceRowProps): ReactNode {
  // The release that ends a drag or a swipe is not a press.
  const [hasPanned, setHasPanned] = useState(false);
  const removal = usePlaceRemoval(place);
  const accessibilityProps = useRowAccessibility(place, reorder, removal);
  const swipe = useRowSwipe({ ...swipeOptions, onCommit: removal.removePlace });
  const drag = useRowDrag(place, reorder, () => {
    setHasPanned(true);
    swipeOptions.onOpenChange(false);
  });
  const swipeGesture = swipe.gesture
    .withTestId(`swipe-${place.id}`)
    .onBegin(() => setHasPanned(false))
    .onStart(() => setHasPanned(true));

  return (
    <Animated.View
      role="listitem"
      style={[styles.row, drag.style]}
      onLayout={({ nativeEvent }) => reorder.setRowHeight(place.id, nativeEvent.layout.height)}
    >
      <SwipeAction
        icon={removal.icon}
        label={removal.label}
        distance={swipe.distance}
        isOpen={swipeOptions.isOpen}
        onPress={swipe.commitSwipe}
      />
      <Animated.View style={{ transform: [{ translateX: Animated.multiply(swipe.distance, -1) }] }}>
        <GestureDetector gesture={Gesture.Race(swipeGesture, drag.rowGesture)} touchAction="pan-y">
          <View>
            <PlaceCard
              {...accessibilityProps}
              place={place}
              handleGesture={drag.handleGesture}
              isDragged={drag.isDragged}
              onPress={hasPanned ? undefined : onPress}
            />
          </View>
        </GestureDetector>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ row: { position: 'absolute', top: 0, right: 0, left: 0 } });
