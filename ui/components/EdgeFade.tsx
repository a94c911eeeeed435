import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../../theme';

interface EdgeFadeProps {
  edge: 'top' | 'bottom';
  height: number;
}

/** Fades content into the background, so that the status bar or the tab bar stands clear of it. */
export const EdgeFade = memo(function EdgeFade({ edge, height }: EdgeFadeProps): ReactNode {
  const { background } = usePalette();
  const { width } = useWindowDimensions();
  const gradientId = useId();
  const edgeY = edge === 'top' ? 0 : 1;
  return (
    <View style={[styles.fade, styles[edge], { height }]}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={edgeY} y2={1 - edgeY}>
            <Stop offset={0} stopColor={background} stopOpacity={1} />
            <Stop offset={0.45} stopColor={background} stopOpacity={0.98} />
            <Stop offset={1} stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
