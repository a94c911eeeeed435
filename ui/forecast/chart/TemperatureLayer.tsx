import { useId, type ReactNode } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { MeteogramGeometry } from '../../../core/meteogram/meteogram';
import { usePalette } from '../../../theme';

interface FadingAreaProps {
  path: string;
  color: string;
  opacity: number;
  top: number;
  bottom: number;
}

/** Fills only the part of `path` from `top` to `bottom`, fading downwards. */
function FadingArea({ path, color, opacity, top, bottom }: FadingAreaProps): ReactNode {
  const gradientId = useId();
  if (top >= bottom) return null;
  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={top}
          y2={bottom}
        >
          <Stop offset={0} stopColor={color} stopOpacity={0} />
          <Stop offset={0.005} stopColor={color} stopOpacity={opacity} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} />
    </>
  );
}

export function TemperatureArea({ geometry }: { geometry: MeteogramGeometry }): ReactNode {
  const palette = usePalette();
  const { areaPath, freezingY } = geometry.temperature;
  const { top, bottom } = geometry.context.lanes.temperature;
  return (
    <>
      <FadingArea
        path={areaPath}
        color={palette.temperatureLine}
        opacity={0.24}
        top={top}
        bottom={freezingY}
      />
      <FadingArea
        path={areaPath}
        color={palette.temperatureLow}
        opacity={0.12}
        top={freezingY}
        bottom={bottom}
      />
    </>
  );
}

export function TemperatureLine({ geometry }: { geometry: MeteogramGeometry }): ReactNode {
  const palette = usePalette();
  const gradientId = useId();
  const { linePath, freezingY } = geometry.temperature;
  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={freezingY - 1}
          y2={freezingY + 1}
        >
          <Stop offset={0} stopColor={palette.temperatureLine} />
          <Stop offset={1} stopColor={palette.temperatureLow} />
        </LinearGradient>
      </Defs>
      <Path
        testID="temperature-line"
        d={linePath}
        fill="none"
        stroke={`url(#${gradientId})`}
        strokeWidth={2.6}
        strokeLinejoin="round"
      />
    </>
  );
}
