import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { RADIUS, usePalette } from '../../theme';

interface SkeletonBlockProps {
  width: DimensionValue;
  /** Without it, the block takes the height that its parent has left. */
  height?: number;
}

/** A skeleton block where content is still loading. */
export function SkeletonBlock({ width, height }: SkeletonBlockProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.block,
        height === undefined && styles.growing,
        { width, height, backgroundColor: palette.pressed },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.control },
  growing: { flexGrow: 1, minHeight: 96 },
});
