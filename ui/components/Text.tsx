import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import {
  FONT_FAMILIES,
  TEXT_VARIANTS,
  usePalette,
  type ColorToken,
  type FontWeight,
  type TextVariant,
} from '../../theme';

const DEFAULT_MAX_FONT_SCALE = 2;
/** Text that is already large grows less, as the system's own text styles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  heading: 1.4,
  sentence: 1.6,
  reading: 1.6,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeight;
  /** Gives all digits the same width, for columns and changing values. */
  isTabular?: boolean;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  isTabular,
  isCentered,
  style,
  ...textProps
}: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      {...textProps}
      style={[
        TEXT_VARIANTS[variant],
        { color: palette[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
