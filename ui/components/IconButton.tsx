import type { Icon, IconWeight } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, usePalette, type ColorToken } from '../../theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: Icon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  iconWeight?: IconWeight;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  color = 'surface',
  iconWeight = 'bold',
  size = MIN_TOUCH_SIZE,
  isDisabled,
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { width: size, height: size, backgroundColor: palette[color] }]}
    >
      <ButtonIcon
        size={20}
        weight={iconWeight}
        color={color === 'primary' ? palette.onPrimary : palette.textPrimary}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
