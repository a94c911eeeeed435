import { useMemo } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { clamp } from '../../core/math';
import type { FocusArea } from '../../core/radar/radarCamera';
import { CARD_GAP, MAX_COLUMN_WIDTH, MIN_TOUCH_SIZE } from '../../theme';
import { useLayout } from '../components/useLayout';

/** The legend and the timeline at the default text size. */
const CONTROLS_HEIGHT = 236;
const SIDE_CONTROLS_WIDTH_SHARE = 0.4;
const MIN_SIDE_CONTROLS_WIDTH = 288;
const MAX_SIDE_CONTROLS_WIDTH = 440;

interface RadarLayout {
  width: number;
  height: number;
  insets: EdgeInsets;
  /** The controls are then beside the focus area instead of below it. */
  isLandscape: boolean;
  controlsWidth: number;
  focusArea: FocusArea;
}

export function useRadarLayout(): RadarLayout {
  const { width, height, isLandscape, contentInsets: insets } = useLayout();
  const controlsWidth = isLandscape
    ? clamp(width * SIDE_CONTROLS_WIDTH_SHARE, MIN_SIDE_CONTROLS_WIDTH, MAX_SIDE_CONTROLS_WIDTH)
    : Math.min(width - insets.left - insets.right, MAX_COLUMN_WIDTH);

  const { left } = insets;
  const top = insets.top + MIN_TOUCH_SIZE;
  const right = insets.right + (isLandscape ? controlsWidth + CARD_GAP : 0);
  const bottom = insets.bottom + (isLandscape ? 0 : CONTROLS_HEIGHT);
  const focusArea = useMemo(
    () => ({
      width: width - left - right,
      height: height - top - bottom,
      offsetX: (left - right) / 2,
      offsetY: (top - bottom) / 2,
    }),
    [width, height, top, right, bottom, left],
  );
  return { width, height, insets, isLandscape, controlsWidth, focusArea };
}
