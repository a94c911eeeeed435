import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  findNearestSlot,
  findNextSlot,
  findPreviousSlot,
  getOffsetAtFraction,
  type TimelineSlot,
} from '../../core/radar/timeline';
import { useFormatter } from '../../state/hooks';
import { useServices } from '../../state/RuntimeProvider';
import { SPACING } from '../../theme';
import { useMeasuredSize } from '../components/useMeasuredSize';
import { MapText } from './MapText';
import { RAIN_BARS_HEIGHT, RainBars } from './RainBars';
import { TimelineAxis } from './TimelineAxis';
import { TimelineTrack, TRACK_HEIGHT } from './TimelineTrack';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TimelineScrubberProps {
  slots: readonly TimelineSlot[];
  selectedSlot: TimelineSlot;
  /** What a screen reader says for `selectedSlot`. */
  valueText: string;
  /** Shown above the future slots. */
  note?: string;
  onSelect(offsetMinutes: number): void;
}

export function TimelineScrubber({
  slots,
  selectedSlot,
  valueText,
  note,
  onSelect,
}: TimelineScrubberProps): ReactNode {
  const { t } = useFormatter();
  const { haptics } = useServices();
  const { width, onLayout } = useMeasuredSize();
  const isEnabled = selectedSlot.frame !== null;

  function selectSlotAt({ x }: { x: number }): void {
    const { offsetMinutes } = findNearestSlot(slots, getOffsetAtFraction(x / width));
    if (offsetMinutes !== selectedSlot.offsetMinutes) haptics.playSelection();
    onSelect(offsetMinutes);
  }

  function selectAdjacentSlot({ nativeEvent }: AccessibilityActionEvent): void {
    const findSlot = nativeEvent.actionName === 'increment' ? findNextSlot : findPreviousSlot;
    const slot = findSlot(slots, selectedSlot.offsetMinutes);
    if (slot) onSelect(slot.offsetMinutes);
  }

  const panGesture = Gesture.Pan()
    .withTestId('radar-timeline-pan')
    .runOnJS(true)
    .enabled(isEnabled)
    .minDistance(0)
    .onBegin(selectSlotAt)
    .onUpdate(selectSlotAt);

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('radar.timeline')}
        aria-valuetext={valueText}
        aria-disabled={!isEnabled}
        accessibilityHint={note}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={selectAdjacentSlot}
        onLayout={onLayout}
      >
        <View style={styles.plot}>
          <RainBars slots={slots} />
          {width > 0 && <TimelineTrack slots={slots} selectedSlot={selectedSlot} width={width} />}
          <View style={styles.note}>
            <MapText isCentered>{note}</MapText>
          </View>
        </View>
        <TimelineAxis />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  plot: { height: TRACK_HEIGHT },
  note: {
    position: 'absolute',
    left: '35%',
    right: 0,
    height: RAIN_BARS_HEIGHT - SPACING.xs,
    justifyContent: 'center',
  },
});
