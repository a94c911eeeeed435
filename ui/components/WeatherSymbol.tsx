import { memo, type ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { getSymbolShapes, SYMBOL_SIZE } from '../../core/forecast/symbolShapes';
import { usePalette } from '../../theme';

interface WeatherSymbolProps {
  symbolCode: string;
  size: number;
}

interface WeatherSymbolGroupProps extends WeatherSymbolProps {
  centerX: number;
  centerY: number;
}

/** A weather symbol inside another SVG. */
export function WeatherSymbolGroup({
  symbolCode,
  size,
  centerX,
  centerY,
}: WeatherSymbolGroupProps): ReactNode {
  const palette = usePalette();
  return (
    <G
      transform={`translate(${centerX - size / 2} ${centerY - size / 2}) scale(${size / SYMBOL_SIZE})`}
    >
      {getSymbolShapes(symbolCode).map(({ path, color, strokeWidth, transform }, index) => (
        <Path
          key={index}
          d={path}
          transform={transform}
          fill={strokeWidth ? 'none' : palette[color]}
          stroke={strokeWidth ? palette[color] : 'none'}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </G>
  );
}

/** Decorative: the text beside it names the condition for screen readers. */
export const WeatherSymbol = memo(function WeatherSymbol({
  symbolCode,
  size,
}: WeatherSymbolProps): ReactNode {
  return (
    <Svg width={size} height={size} aria-hidden>
      <WeatherSymbolGroup
        symbolCode={symbolCode}
        size={size}
        centerX={size / 2}
        centerY={size / 2}
      />
    </Svg>
  );
});
