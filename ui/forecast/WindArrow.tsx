import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { createWindArrowPath, WIND_ARROW_SIZE } from '../../core/meteogram/windArrow';
import { usePalette } from '../../theme';

interface WindArrowPathProps {
  windDirDeg: number;
  centerX: number;
  centerY: number;
}

/** A wind arrow inside another SVG. */
export function WindArrowPath({ windDirDeg, centerX, centerY }: WindArrowPathProps): ReactNode {
  const palette = usePalette();
  return (
    <Path
      d={createWindArrowPath(windDirDeg, centerX, centerY)}
      fill="none"
      stroke={palette.textSecondary}
      strokeWidth={1.4}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function WindArrow({ windDirDeg }: { windDirDeg: number }): ReactNode {
  const center = WIND_ARROW_SIZE / 2;
  return (
    <Svg width={WIND_ARROW_SIZE} height={WIND_ARROW_SIZE} aria-hidden>
      <WindArrowPath windDirDeg={windDirDeg} centerX={center} centerY={center} />
    </Svg>
  );
}
