import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING, usePalette, type ColorToken } from '../../theme';

interface CardProps extends ViewProps {
  color?: ColorToken;
  /** False for content that reaches the card's edges, such as rows. */
  isPadded?: boolean;
}

export function Card({
  color = 'surface',
  isPadded = true,
  style,
  ...viewProps
}: CardProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        isPadded ? styles.padded : styles.clipped,
        { backgroundColor: palette[color], boxShadow: palette.cardShadow },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderCurve: 'continuous' },
  padded: { padding: SPACING.lg },
  clipped: { overflow: 'hidden' },
});
