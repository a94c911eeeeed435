import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { CARD_GAP, PAGE_MARGIN, SPACING, WIDE_LAYOUT_MIN_WIDTH } from '../../theme';

export const TAB_BAR_HEIGHT = 62;
export const SIDE_TAB_BAR_WIDTH = 76;
/** From this system font scale on, rows of text beside controls are stacked. */
const LARGE_FONT_SCALE = 1.35;

export interface Layout {
  width: number;
  height: number;
  isWide: boolean;
  /** The tab bar is then at the left side. */
  isLandscape: boolean;
  hasLargeText: boolean;
  /** Distance of the tab bar from the bottom edge, or from the left edge in landscape. */
  tabBarOffset: number;
  /** Keeps a tab screen's content clear of the system bars, the tab bar and the page margin. */
  contentInsets: EdgeInsets;
}

/** The layout follows the window, not the device, so split view needs no special case. */
export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const isLandscape = width > height;
  const tabBarOffset = Math.max(isLandscape ? safeArea.left : safeArea.bottom, SPACING.md);
  return {
    width,
    height,
    isWide: width >= WIDE_LAYOUT_MIN_WIDTH,
    isLandscape,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
    tabBarOffset,
    contentInsets: {
      top: Math.max(safeArea.top + SPACING.xs, SPACING.md),
      right: Math.max(safeArea.right, PAGE_MARGIN),
      bottom: CARD_GAP + (isLandscape ? safeArea.bottom : tabBarOffset + TAB_BAR_HEIGHT),
      left: isLandscape ? tabBarOffset + SIDE_TAB_BAR_WIDTH + CARD_GAP : PAGE_MARGIN,
    },
  };
}
