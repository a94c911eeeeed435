import { useWindowDimensions } from 'react-native';
import { CARD_GAP } from '../../theme';
import { useLayout } from '../components/useLayout';

/** The card widths, at a font scale of 1, that a table row needs in 16 pt and in 14 pt text. */
const MIN_REGULAR_CARD_WIDTH = 328;
const MIN_COMPACT_CARD_WIDTH = 288;
const MAX_SHORT_WINDOW_HEIGHT = 560;
/** The width of a chart card that fits the readout between its two controls. */
const MIN_INLINE_READOUT_WIDTH = 620;

/** `stacked` is for large text, which fits into no table row. */
export type Density = 'regular' | 'compact' | 'stacked';

type ReadoutPosition = 'belowControls' | 'betweenControls' | 'sideColumn';

export interface HomeLayout {
  /** The header is beside the rain sentence, and the places are in a panel. */
  usesWideLayout: boolean;
  hasTwoColumns: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** The height that is visible without scrolling. */
  viewportHeight: number;
  readoutPosition: ReadoutPosition;
  density: Density;
  fontScale: number;
}

function getDensity(cardWidth: number): Density {
  if (cardWidth >= MIN_REGULAR_CARD_WIDTH) return 'regular';
  return cardWidth >= MIN_COMPACT_CARD_WIDTH ? 'compact' : 'stacked';
}

/** In a short window the side column is out of view during a drag. */
function getReadoutPosition(
  isWide: boolean,
  isShort: boolean,
  chartWidth: number,
): ReadoutPosition {
  if (isShort) return chartWidth >= MIN_INLINE_READOUT_WIDTH ? 'betweenControls' : 'belowControls';
  return isWide ? 'sideColumn' : 'belowControls';
}

export function useHomeLayout(): HomeLayout {
  const { width, height, isWide, isLandscape, contentInsets } = useLayout();
  const { fontScale } = useWindowDimensions();
  const contentWidth = width - contentInsets.left - contentInsets.right;
  const cardWidth = isWide ? (contentWidth - CARD_GAP) / 2 : contentWidth;
  const isShort = isLandscape && height <= MAX_SHORT_WINDOW_HEIGHT;
  return {
    usesWideLayout: isWide || isLandscape,
    hasTwoColumns: isWide,
    isShort,
    viewportHeight: height - contentInsets.top - contentInsets.bottom,
    readoutPosition: getReadoutPosition(isWide, isShort, contentWidth / fontScale),
    density: getDensity(cardWidth / fontScale),
    fontScale,
  };
}
