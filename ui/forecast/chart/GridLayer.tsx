import type { ReactNode } from 'react';
import { Line, Rect } from 'react-native-svg';
import type { MeteogramGeometry } from '../../../core/meteogram/meteogram';
import { usePalette } from '../../../theme';

/** Nights, midnights and the lines of the value axes. */
export function GridLayer({ geometry }: { geometry: MeteogramGeometry }): ReactNode {
  const palette = usePalette();
  const { lanes, plotWidth } = geometry.context;
  const { top } = lanes.symbols;
  const { bottom } = lanes.wind;
  const gridYs = [...geometry.precipitation.ticks.map((tick) => tick.centerY), bottom];
  return (
    <>
      {geometry.nights.map(({ x, width }) => (
        <Rect key={x} x={x} y={top} width={width} height={bottom - top} fill={palette.nightShade} />
      ))}
      {gridYs.map((y) => (
        <Line key={y} x1={0} x2={plotWidth} y1={y} y2={y} stroke={palette.hairline} />
      ))}
      {geometry.timeAxis.midnightXs.map((x) => (
        <Line key={x} x1={x} x2={x} y1={2} y2={bottom} stroke={palette.outline} strokeWidth={0.8} />
      ))}
    </>
  );
}
