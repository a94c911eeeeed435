import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../state/RuntimeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, usePalette } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEGMENT_HEIGHT = 32;
const TRACK_PADDING = 3;
/** The track is lower than the touch targets, which React Native clips to their parent. */
const TRACK_INSET = (MIN_TOUCH_SIZE - SEGMENT_HEIGHT) / 2 - TRACK_PADDING;

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Shown in place of `label`, which screen readers still read. */
  icon?: Icon;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  /** The segments share the parent's width instead of taking only what they need. */
  isFullWidth?: boolean;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  isFullWidth,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const palette = usePalette();
  const { haptics } = useServices();

  function renderSegment({ icon: SegmentIcon, ...segment }: Segment<Value>): ReactNode {
    const isSelected = segment.value === value;
    const contentColor = isSelected ? 'onPrimary' : 'textSecondary';
    return (
      <Touchable
        key={segment.value}
        role="radio"
        aria-label={segment.label}
        aria-checked={isSelected}
        style={[styles.touchTarget, isFullWidth && styles.growing]}
        onPress={() => {
          haptics.playSelection();
          onChange(segment.value);
        }}
      >
        <View
          style={[
            styles.segment,
            { backgroundColor: isSelected ? palette.primary : palette.background },
          ]}
        >
          {SegmentIcon ? (
            <SegmentIcon size={17} weight="bold" color={palette[contentColor]} />
          ) : (
            <Text
              variant="label"
              color={contentColor}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {segment.label}
            </Text>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={[styles.track, { backgroundColor: palette.background }]} />
      {segments.map(renderSegment)}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: TRACK_PADDING },
  track: {
    position: 'absolute',
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    left: 0,
    right: 0,
    borderRadius: RADIUS.pill,
  },
  touchTarget: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  // Unlike a browser, Yoga widens a row to all available space as soon as a child can grow.
  growing: { flexGrow: 1 },
  segment: {
    height: SEGMENT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
