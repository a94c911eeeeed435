import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, type ColorToken } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorToken;
}

/** The inline action of a banner, toast or row. */
export function TextButton({ label, onPress, color = 'primary' }: TextButtonProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text weight="bold" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
