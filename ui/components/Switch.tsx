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
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      trackColor={{ false: palette.outline, true: palette.precipitation }}
      thumbColor={palette.onEmphasis}
    />
  );
}
