import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import type { MeteogramGeometry } from '../../../core/meteogram/meteogram';
import { usePalette } from '../../../theme';
import { WindArrowPath } from '../WindArrow';
import { ChartLabels } from './ChartLabels';

export function WindLayer({ geometry }: { geometry: MeteogramGeometry }): ReactNode {
  const palette = usePalette();
  const { gustBandPath, estimatedGusts, linePath } = geometry.wind;
  return (
    <>
      <Path d={gustBandPath} fillRule="evenodd" fill={palette.textPrimary} fillOpacity={0.13} />
      {estimatedGusts && (
        <>
          <Path
            d={estimatedGusts.path}
            fill="none"
            stroke={palette.textSecondary}
            strokeDasharray={[0.5, 3]}
            strokeLinecap="round"
          />
          <ChartLabels labels={[estimatedGusts.note]} />
        </>
      )}
      <Path
        d={linePath}
        fill="none"
        stroke={palette.textPrimary}
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
      {geometry.columns.map(({ centerX, windDirDeg }) => (
        <WindArrowPath
          key={centerX}
          windDirDeg={windDirDeg}
          centerX={centerX}
          centerY={geometry.context.lanes.arrows.center + 1}
        />
      ))}
    </>
  );
}
