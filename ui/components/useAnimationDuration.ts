import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ANIMATION_DURATION_MS } from '../../theme';

/** The duration of a transition in milliseconds: 0 while Reduce Motion is on. */
export function useAnimationDuration(): number {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced ? 0 : ANIMATION_DURATION_MS;
}
