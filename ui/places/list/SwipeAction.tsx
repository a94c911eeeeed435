import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { SWIPE_ACTION_WIDTH } from '../../../core/places/rowSwipe';
import { RADIUS, SPACING, usePalette } from '../../../theme';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

const ACTION_GAP = SPACING.sm;

interface SwipeActionProps {
  icon: Icon;
  label: string;
  distance: Animated.Value;
  isOpen: boolean;
  onPress: () => void;
}

/** Fills the space that a swiped row leaves. */
export function SwipeAction({
  icon: ActionIcon,
  label,
  distance,
  isOpen,
  onPress,
}: SwipeActionProps): ReactNode {
  const palette = usePalette();
  const opacity = distance.interpolate({
    inputRange: [ACTION_GAP, SWIPE_ACTION_WIDTH / 2],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
  return (
    <Animated.View aria-hidden={!isOpen} style={[styles.area, { width: distance, opacity }]}>
      <Touchable
        focusable={isOpen}
        style={[styles.button, { backgroundColor: palette.danger }]}
        onPress={isOpen ? onPress : undefined}
      >
        <ActionIcon size={24} weight="bold" color={palette.onPrimary} />
        <Text variant="label" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {label}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0, right: 0, bottom: 0, minWidth: SWIPE_ACTION_WIDTH },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginLeft: ACTION_GAP,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
  },
});
