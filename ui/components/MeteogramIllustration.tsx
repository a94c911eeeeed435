import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { usePalette } from '../../theme';
import { WeatherSymbolGroup } from './WeatherSymbol';

const WIDTH = 320;
const HEIGHT = 116;
const BAR_HEIGHTS = [18, 38, 24, 10, 11, 5];

/** Decorative artwork for onboarding and empty states. */
export function MeteogramIllustration(): ReactNode {
  const palette = usePalette();
  return (
    <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} aria-hidden>
      <Path
        d="M3 22C70 18 120 82 190 82S275 28 317 26"
        fill="none"
        stroke={palette.temperatureLine}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={index}
          x={3 + index * 14}
          y={HEIGHT - height}
          width={11}
          height={height}
          rx={3}
          fill={palette.precipitation}
        />
      ))}
      <WeatherSymbolGroup symbolCode="rain" size={32} centerX={32} centerY={54} />
      <WeatherSymbolGroup symbolCode="partlycloudy_day" size={36} centerX={116} centerY={20} />
      <WeatherSymbolGroup symbolCode="clearsky_night" size={28} centerX={190} centerY={44} />
      <WeatherSymbolGroup symbolCode="clearsky_day" size={36} centerX={294} centerY={74} />
    </Svg>
  );
}
