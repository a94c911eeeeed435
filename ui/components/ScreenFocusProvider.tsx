import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFormatter } from '../../state/hooks';
import { ScreenFocusContext, ScreenFormatterContext } from '../../state/screenFocus';

/** Withholds changes of the time, the weather and the units while another screen hides `children`. */
export function ScreenFocusProvider({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const formatter = useFormatter();
  const [screenFormatter, setScreenFormatter] = useState(formatter);
  if (isFocused && screenFormatter !== formatter) setScreenFormatter(formatter);
  return (
    <ScreenFocusContext value={isFocused}>
      <ScreenFormatterContext value={screenFormatter}>{children}</ScreenFormatterContext>
    </ScreenFocusContext>
  );
}
