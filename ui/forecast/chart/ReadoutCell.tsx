import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NO_BREAK_SPACE } from '../../../core/i18n/valueFormatter';
import { MIN_TOUCH_SIZE, TEXT_VARIANTS, type ColorToken } from '../../../theme';
import { Text } from '../../components/Text';
import { useHomeLayout } from '../useHomeLayout';

const COMPACT_SCALE = 0.87;
const MAX_FONT_SCALE = 1.6;

interface ReadoutCellProps {
  /** The minimum width at a font scale of 1. */
  width: number;
  label: string;
  value: string;
  unit?: string;
  /** Read by screen readers in place of `value` and `unit`. */
  spokenValue?: string;
  color?: ColorToken;
  isLabelBold?: boolean;
  /** The last cell takes none of the spare width. */
  isLast?: boolean;
  children?: ReactNode;
}

export const ReadoutCell = memo(function ReadoutCell({
  width,
  label,
  value,
  unit,
  spokenValue,
  color,
  isLabelBold,
  isLast,
  children,
}: ReadoutCellProps): ReactNode {
  const { density, fontScale } = useHomeLayout();
  const isCompact = density === 'compact';
  const scale = Math.min(fontScale, MAX_FONT_SCALE) * (isCompact ? COMPACT_SCALE : 1);
  const captionStyle = isCompact && styles.compactCaption;
  const captionProps = {
    variant: 'caption',
    color: isLabelBold ? 'textPrimary' : 'textSecondary',
    weight: isLabelBold ? 'bold' : 'regular',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    <View style={[styles.cell, !isLast && styles.growing, { width: width * scale }]}>
      <View accessible aria-label={spokenValue && `${label} ${spokenValue}`}>
        <Text {...captionProps} numberOfLines={1} style={captionStyle}>
          {label}
        </Text>
        <Text
          variant="reading"
          color={color}
          adjustsFontSizeToFit
          numberOfLines={1}
          style={[styles.valueLine, isCompact && styles.compactValue]}
        >
          {value}
          {unit !== undefined && (
            <Text {...captionProps} style={[styles.valueLine, captionStyle]}>
              {NO_BREAK_SPACE + unit}
            </Text>
          )}
        </Text>
      </View>
      {children}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  growing: { flexGrow: 1 },
  // With a fixed line height, iOS can shrink a fitted text to 4 pt after a rounding error, and
  // Android gives the whole line the height of the nested unit.
  valueLine: { lineHeight: undefined },
  compactCaption: { fontSize: TEXT_VARIANTS.caption.fontSize * COMPACT_SCALE },
  compactValue: { fontSize: TEXT_VARIANTS.reading.fontSize * COMPACT_SCALE },
});
