import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme';

export function Divider({ inset = 0 }: { inset?: number }): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[styles.divider, { backgroundColor: palette.hairline, marginHorizontal: inset }]}
    />
  );
}

const styles = StyleSheet.create({ divider: { height: 1 } });
