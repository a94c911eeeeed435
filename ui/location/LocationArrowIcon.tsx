import type { IconProps } from 'phosphor-react-native';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import type { ReactNode } from 'react';

/** Points north-east, like the location arrow of iOS and Android. */
export function LocationArrowIcon(iconProps: IconProps): ReactNode {
  return <NavigationArrowIcon {...iconProps} weight="fill" mirrored />;
}
