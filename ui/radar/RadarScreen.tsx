import type { ReactElement } from 'react';
import { View } from 'react-native';

export function RadarScreen(): ReactElement {
  return <View />;
}
