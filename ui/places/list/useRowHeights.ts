import { useState } from 'react';
import { CARD_GAP } from '../../../theme';

/** The height of a card with single lines at the default text size. Used until its layout. */
const ESTIMATED_CARD_HEIGHT = 102;

export interface RowHeights {
  /** Includes the gap below the row. */
  getRowHeight(placeId: string): number;
  setRowHeight(placeId: string, cardHeight: number): void;
}

/** Rows differ in height, because their text wraps. */
export function useRowHeights(): RowHeights {
  const [heightsByPlaceId, setHeightsByPlaceId] = useState<Record<string, number>>({});
  return {
    getRowHeight: (placeId) => (heightsByPlaceId[placeId] ?? ESTIMATED_CARD_HEIGHT) + CARD_GAP,
    setRowHeight: (placeId, cardHeight) => {
      // A hidden screen reports an empty layout.
      if (cardHeight > 0) setHeightsByPlaceId((heights) => ({ ...heights, [placeId]: cardHeight }));
    },
  };
}
