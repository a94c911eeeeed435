import type { ReactNode } from 'react';
import { Text, type TextProps } from '../components/Text';

/** Text on the radar's controls. It grows less than other text, so that the map stays visible. */
export function MapText(props: TextProps): ReactNode {
  return <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3} {...props} />;
}
