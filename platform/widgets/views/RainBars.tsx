import type { ReactElement } from 'react';
import type { WidgetRain } from '../../../core/widgets/snapshot';
import { createSvgElement, Drawing } from './Drawing';
import type { WidgetFrame } from './frame';

const MIN_BAR_HEIGHT = 3;
const VERTICAL_MARGIN = 4;
const BAR_WIDTH_FRACTION = 0.74;
const MAX_CORNER_RADIUS = 3;

const BAR_FILLS = {
  rain: { color: 'onEmphasisPrecipitation', opacity: 1 },
  drizzle: { color: 'onEmphasisPrecipitation', opacity: 0.55 },
  dry: { color: 'onEmphasis', opacity: 0.24 },
  unknown: { color: 'onEmphasis', opacity: 0.08 },
} as const;

interface RainBarsProps {
  frame: WidgetFrame;
  bars: WidgetRain['bars'];
  height: number;
}

export function RainBars({ frame, bars, height }: RainBarsProps): ReactElement {
  const { width } = frame.body;
  const slotWidth = width / (bars.length - 1 + BAR_WIDTH_FRACTION);
  const barWidth = slotWidth * BAR_WIDTH_FRACTION;
  const elements = bars.map((bar, index) => {
    const barHeight = Math.max(MIN_BAR_HEIGHT, bar.height * (height - 2 * VERTICAL_MARGIN));
    const { color, opacity } = BAR_FILLS[bar.kind];
    return createSvgElement('rect', {
      x: index * slotWidth,
      y: height - VERTICAL_MARGIN - barHeight,
      width: barWidth,
      height: barHeight,
      rx: Math.min(barWidth / 2, barHeight / 2, MAX_CORNER_RADIUS),
      fill: frame.palette[color],
      'fill-opacity': opacity,
    });
  });
  return <Drawing width={width} height={height} elements={elements} />;
}
