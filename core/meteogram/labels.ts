import { sum } from '../math';

/** Widths in em, rounded up from the bold weight of the chart's font. */
const CHARACTER_WIDTH = 0.62;
const NARROW_CHARACTER_WIDTH = 0.38;
const WIDE_CHARACTER_WIDTH = 0.92;
const NARROW_CHARACTERS = ' \u00a0°.,/1firlt';
const WIDE_CHARACTERS = 'MWm';
const MIN_LABEL_GAP = 2;

export type ChartColor =
  'textPrimary' | 'textSecondary' | 'primary' | 'danger' | 'temperatureHigh' | 'temperatureLow';

export interface ChartLabel {
  text: string;
  /** The position of the label's `anchor`. */
  x: number;
  centerY: number;
  anchor: 'start' | 'middle' | 'end';
  fontSize: number;
  color: ChartColor;
  isBold?: boolean;
}

export interface LabelBounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

function getCharacterWidth(character: string): number {
  if (NARROW_CHARACTERS.includes(character)) return NARROW_CHARACTER_WIDTH;
  return WIDE_CHARACTERS.includes(character) ? WIDE_CHARACTER_WIDTH : CHARACTER_WIDTH;
}

/** SVG text cannot be measured before it is drawn. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return sum([...text].map(getCharacterWidth)) * fontSize;
}

export function getLabelBounds({ text, x, centerY, anchor, fontSize }: ChartLabel): LabelBounds {
  const width = estimateTextWidth(text, fontSize);
  const left = x - width * ANCHOR_FRACTIONS[anchor];
  return { left, right: left + width, top: centerY - fontSize / 2, bottom: centerY + fontSize / 2 };
}

/** The bounds of the `labels` that overlap or nearly touch the strip from `left` to `right`. */
export function findLabelBoundsNear(
  labels: readonly ChartLabel[],
  left: number,
  right: number,
): LabelBounds[] {
  return labels
    .map(getLabelBounds)
    .filter((bounds) => Math.max(bounds.left - right, left - bounds.right) < MIN_LABEL_GAP);
}

function areOverlapping(firstLabel: ChartLabel, secondLabel: ChartLabel): boolean {
  const first = getLabelBounds(firstLabel);
  const second = getLabelBounds(secondLabel);
  const horizontalGap = Math.max(first.left - second.right, second.left - first.right);
  const verticalGap = Math.max(first.top - second.bottom, second.top - first.bottom);
  return Math.max(horizontalGap, verticalGap) < MIN_LABEL_GAP;
}

/** Of two overlapping labels, keeps the one that comes first in `labels`. */
export function removeOverlappingLabels(labels: readonly ChartLabel[]): ChartLabel[] {
  const retainedLabels: ChartLabel[] = [];
  for (const label of labels) {
    if (!retainedLabels.some((other) => areOverlapping(label, other))) retainedLabels.push(label);
  }
  return retainedLabels;
}
