import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { RadarMapProps } from '../../core/services/radarMap';

/** Draws nothing. Screen tests read the props and fire `cameraChange` through the test id. */
export function FakeRadarMap(props: RadarMapProps): ReactElement {
  return <View testID="radar-map" {...props} />;
}
