import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SPACING, usePalette, type ColorToken } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'dangerText';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorToken; fill?: ColorToken; border?: ColorToken }
> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'textPrimary', border: 'outline' },
  danger: { content: 'onPrimary', fill: 'danger' },
  dangerText: { content: 'danger' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: Icon;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: ButtonIcon,
  isBusy,
  isDisabled,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { content, fill, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        fill && { backgroundColor: palette[fill] },
        border && { borderColor: palette[border], borderWidth: 1 },
      ]}
    >
      {isBusy && <ActivityIndicator color={palette[content]} />}
      {!isBusy && ButtonIcon && <ButtonIcon size={18} weight="bold" color={palette[content]} />}
      <Text weight="bold" color={content} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
