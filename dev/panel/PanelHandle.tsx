import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PAGE_MARGIN, RADIUS, SPACING, usePalette } from '../../theme';
import { Touchable } from '../../ui/components/Touchable';

/** As narrow as the page margin, so that it covers no control. */
export function PanelHandle({ onPress }: { onPress: () => void }): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      aria-label="Open dev panel"
      hitSlop={SPACING.sm}
      onPress={onPress}
      style={[styles.handle, { backgroundColor: palette.primarySoft }]}
    >
      <CaretLeftIcon size={12} weight="bold" color={palette.primary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '58%',
    right: 0,
    width: PAGE_MARGIN,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADIUS.tile,
    borderBottomLeftRadius: RADIUS.tile,
  },
});
