import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import type { MeteogramGeometry } from '../../../core/meteogram/meteogram';
import { usePalette } from '../../../theme';
import { WeatherSymbolGroup } from '../../components/WeatherSymbol';

export function SkyLayer({ geometry }: { geometry: MeteogramGeometry }): ReactNode {
  const palette = usePalette();
  return (
    <>
      {geometry.columns.map(({ centerX, symbol, symbolSize }) => (
        <WeatherSymbolGroup
          key={centerX}
          symbolCode={symbol}
          size={symbolSize}
          centerX={centerX}
          centerY={geometry.context.lanes.symbols.center}
        />
      ))}
      <Path d={geometry.cloudBandPath} fill={palette.cloudCover} />
    </>
  );
}
