import { useId, type ReactNode } from 'react';
import { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { AlertType } from '../../../core/alerts/rule';
import type { RuleSample } from '../../../core/alerts/samples';
import { getSampleMidpoint, type ThresholdChartLayout } from '../../../core/alerts/thresholdChart';
import { clamp } from '../../../core/math';
import { createAreaPath, createLinePath } from '../../../core/meteogram/curves';
import { usePalette, type ColorToken } from '../../../theme';
import { getThresholdColor } from '../alertAppearance';

const MARKER_RADIUS = 4.5;

const LINE_COLORS: Record<AlertType, ColorToken> = {
  rainSoon: 'precipitation',
  frost: 'temperatureLine',
  heat: 'temperatureLine',
  wind: 'textPrimary',
  heavyRain: 'precipitation',
};

interface ThresholdCurveProps {
  layout: ThresholdChartLayout;
  type: AlertType;
  threshold: number | undefined;
  peak: RuleSample | undefined;
}

/** The forecast as a line, with the parts beyond the threshold filled and the next peak marked. */
export function ThresholdCurve({ layout, type, threshold, peak }: ThresholdCurveProps): ReactNode {
  const { series, toX, toY, width, height } = layout;
  const palette = usePalette();
  const gradientId = useId();
  const clipId = useId();
  const linePath = createLinePath(series, toY);
  const lineColor = palette[LINE_COLORS[type]];
  const excessColor = palette[getThresholdColor(type)];

  function renderExcess(thresholdY: number): ReactNode {
    return (
      <>
        <Defs>
          <ClipPath id={clipId}>
            <Rect
              y={type === 'frost' ? thresholdY : thresholdY - height}
              width={width}
              height={height}
            />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <Path
            d={createAreaPath(series, toY, () => thresholdY)}
            fill={excessColor}
            fillOpacity={0.45}
          />
          <Path
            d={linePath}
            fill="none"
            stroke={excessColor}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        </G>
      </>
    );
  }

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={lineColor} stopOpacity={0.22} />
          <Stop offset={1} stopColor={lineColor} stopOpacity={0.04} />
        </LinearGradient>
      </Defs>
      <Path d={createAreaPath(series, toY, () => height)} fill={`url(#${gradientId})`} />
      <Path d={linePath} fill="none" stroke={lineColor} strokeWidth={2} strokeLinejoin="round" />
      {threshold !== undefined && renderExcess(toY(threshold))}
      {peak && (
        <Circle
          cx={clamp(toX(getSampleMidpoint(peak)), MARKER_RADIUS, width - MARKER_RADIUS)}
          cy={toY(peak.value)}
          r={MARKER_RADIUS}
          fill={excessColor}
          stroke={palette.surface}
          strokeWidth={2}
        />
      )}
    </>
  );
}
