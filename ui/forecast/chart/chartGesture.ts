import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { ChartContext } from '../../../core/meteogram/chartContext';
import { findNearestHour } from '../../../core/meteogram/crosshair';
import type { Haptics } from '../../../core/services/system';
import { EMPTY_SELECTION, type HourSelectionStore } from '../../../state/forecast/hourSelection';

/** A touch moves the crosshair or scrolls the page, whichever distance it covers first. */
const DRAG_DISTANCE_X = 6;
const SCROLL_DISTANCE_Y = 10;

/** A drag selects hours while it lasts. A tap selects an hour until that hour is tapped again. */
export function createChartGesture(
  context: ChartContext,
  selectionStore: HourSelectionStore,
  haptics: Haptics,
): ComposedGesture {
  function dragSelection({ x }: { x: number }): void {
    const { time } = findNearestHour(context, x);
    if (time !== selectionStore.getState().time) haptics.playSelection();
    selectionStore.setState({ time, isDragging: true });
  }

  function toggleSelection({ x }: { x: number }): void {
    const { time } = findNearestHour(context, x);
    haptics.playSelection();
    selectionStore.setState((selection) => (selection.time === time ? EMPTY_SELECTION : { time }));
  }

  const pan = Gesture.Pan()
    .withTestId('chart-pan')
    .runOnJS(true)
    .activeOffsetX([-DRAG_DISTANCE_X, DRAG_DISTANCE_X])
    .failOffsetY([-SCROLL_DISTANCE_Y, SCROLL_DISTANCE_Y])
    .onStart(dragSelection)
    .onUpdate(dragSelection)
    .onEnd(() => selectionStore.setState(EMPTY_SELECTION));
  const tap = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .maxDistance(DRAG_DISTANCE_X)
    .onStart(toggleSelection);
  return Gesture.Race(pan, tap);
}
