import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import type { MeteogramGeometry } from '../../../core/meteogram/meteogram';
import { usePalette } from '../../../theme';

const MAX_BAR_RADIUS = 3;

export function PrecipitationLayer({ geometry }: { geometry: MeteogramGeometry }): ReactNode {
  const palette = usePalette();
  return geometry.precipitation.bars.map((bar) => (
    <Rect
      key={bar.x}
      {...bar}
      rx={Math.min(MAX_BAR_RADIUS, bar.width / 3, bar.height / 2)}
      fill={palette.precipitation}
    />
  ));
}
