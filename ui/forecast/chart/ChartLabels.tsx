import type { ReactNode } from 'react';
import { Text as SvgText } from 'react-native-svg';
import type { ChartLabel } from '../../../core/meteogram/labels';
import { FONT_FAMILIES, usePalette } from '../../../theme';

/** Half the font's cap height, in em. The phones do not support `dominant-baseline`. */
const BASELINE_OFFSET = 0.35;
const HALO_WIDTH = 3;

interface ChartLabelsProps {
  labels: readonly ChartLabel[];
  /** Draws only an outline in the card's colour, which keeps labels above it legible on bars. */
  isHalo?: boolean;
}

export function ChartLabels({ labels, isHalo }: ChartLabelsProps): ReactNode {
  const palette = usePalette();
  return labels.map(({ text, x, centerY, anchor, fontSize, color, isBold }, index) => (
    <SvgText
      key={index}
      x={x}
      y={centerY + fontSize * BASELINE_OFFSET}
      textAnchor={anchor}
      fontSize={fontSize}
      fontFamily={isBold ? FONT_FAMILIES.bold : FONT_FAMILIES.regular}
      fill={isHalo ? 'none' : palette[color]}
      stroke={isHalo ? palette.surface : 'none'}
      strokeWidth={HALO_WIDTH}
      strokeLinejoin="round"
    >
      {text}
    </SvgText>
  ));
}
