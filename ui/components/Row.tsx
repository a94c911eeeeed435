import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityProps } from 'react-native';
import { SPACING, usePalette, type ColorToken } from '../../theme';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useLayout } from './useLayout';

/** In a narrower window the text needs the icon's space. */
const MIN_WINDOW_WIDTH_FOR_ICON = 340;

interface RowProps extends AccessibilityProps {
  title: ReactNode;
  titleColor?: ColorToken;
  /** A string, or `Text` elements for other styles. */
  subtitle?: ReactNode;
  icon?: Icon;
  iconColor?: ColorToken;
  /** Decoration at the end of the pressable area, such as a chevron. */
  accessory?: ReactNode;
  /** A control beside the pressable area, so that screen readers reach both. */
  control?: ReactNode;
  onPress?: () => void;
}

export function Row({
  title,
  titleColor,
  subtitle,
  icon,
  iconColor,
  accessory,
  control,
  onPress,
  ...accessibilityProps
}: RowProps): ReactNode {
  const palette = usePalette();
  const { width, hasLargeText } = useLayout();
  const isIconVisible = width >= MIN_WINDOW_WIDTH_FOR_ICON && !hasLargeText;
  const content = (
    <>
      {icon && isIconVisible && <IconTile icon={icon} color={iconColor} />}
      <View style={styles.texts}>
        <Text weight="semibold" color={titleColor}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {accessory}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          {...accessibilityProps}
          onPress={onPress}
          style={({ pressed }) => [styles.content, pressed && { backgroundColor: palette.pressed }]}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible {...accessibilityProps} style={styles.content}>
          {content}
        </View>
      )}
      {Boolean(control) && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  control: { paddingRight: SPACING.lg },
});
