export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { tile: 12, control: 18, card: 24, pill: 999 } as const;

export const PAGE_MARGIN = SPACING.lg;
export const CARD_GAP = SPACING.md;
export const MIN_TOUCH_SIZE = 44;
/** From this window width on, a screen may use two columns. */
export const WIDE_LAYOUT_MIN_WIDTH = 700;
/** Limits a single column of cards on a large screen. */
export const MAX_COLUMN_WIDTH = 640;

export const ANIMATION_DURATION_MS = 180;
