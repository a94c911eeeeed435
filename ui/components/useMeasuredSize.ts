import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface MeasuredSize {
  /** Both dimensions are 0 before the first layout. */
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useMeasuredSize(): MeasuredSize {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    // A hidden screen reports an empty layout; the last real size stays valid for its return.
    if (nativeEvent.layout.width === 0) return;
    setWidth(Math.round(nativeEvent.layout.width));
    setHeight(Math.round(nativeEvent.layout.height));
  }, []);
  return { width, height, onLayout };
}
