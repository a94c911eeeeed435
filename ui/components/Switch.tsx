import type { ReactNode } from 'react';
import { Switch as NativeSwitch } from 'react-native';
import { usePalette } from '../../theme';

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeSwitch
      // Unlike `View`, React Native's `Switch` does not map `aria-label` to the native prop.
      accessibilityLabel={label}
      value={isOn}
      onValueChange={onChange}
      trackColor={{ false: palette.outline, true: palette.precipitation }}
      thumbColor={palette.onEmphasis}
    />
  );
}
