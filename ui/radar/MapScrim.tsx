import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../../theme';

interface MapScrimProps {
  edge: 'top' | 'bottom';
  height: number;
}

/** Fades the map out towards an edge, so that the status bar and the controls stand clear of it. */
export const MapScrim = memo(function MapScrim({ edge, height }: MapScrimProps): ReactNode {
  const { background } = usePalette();
  const gradientId = `map-scrim-${edge}`;
  const edgeY = edge === 'top' ? 0 : 1;
  return (
    <View style={[styles.scrim, styles[edge], { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={edgeY} y2={1 - edgeY}>
            <Stop offset={0} stopColor={background} stopOpacity={0.94} />
            <Stop offset={0.5} stopColor={background} stopOpacity={0.72} />
            <Stop offset={1} stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
