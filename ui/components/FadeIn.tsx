import { useEffect, useState, type ReactNode } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { useAnimationDuration } from './useAnimationDuration';

/** A view that fades in when it is mounted. */
export function FadeIn({ style, ...viewProps }: ViewProps): ReactNode {
  const duration = useAnimationDuration();
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration, useNativeDriver: true }).start();
  }, [opacity, duration]);
  return <Animated.View {...viewProps} style={[style, { opacity }]} />;
}
