import { useId, type ReactNode } from 'react';
import { ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { RuleCondition } from '../../../core/alerts/rule';
import type { ThresholdChartLayout } from '../../../core/alerts/thresholdChart';
import { createAreaPath, createLinePath } from '../../../core/meteogram/curves';
import { usePalette } from '../../../theme';

interface ThresholdCurveProps {
  layout: ThresholdChartLayout;
  condition: RuleCondition | null;
  color: string;
}

/** The forecast as a line, with the parts beyond the threshold in the alert colour. */
export function ThresholdCurve({ layout, condition, color }: ThresholdCurveProps): ReactNode {
  const { series, toY, width, height } = layout;
  const palette = usePalette();
  const gradientId = useId();
  const clipId = useId();
  const linePath = createLinePath(series, toY);

  function renderExcess({ type, threshold }: RuleCondition): ReactNode {
    const thresholdY = toY(threshold);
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
            fill={palette.danger}
            fillOpacity={0.45}
          />
          <Path
            d={linePath}
            fill="none"
            stroke={palette.danger}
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
          <Stop offset={0} stopColor={color} stopOpacity={0.2} />
          <Stop offset={1} stopColor={color} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      <Path d={createAreaPath(series, toY, () => height)} fill={`url(#${gradientId})`} />
      <Path d={linePath} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
      {condition && renderExcess(condition)}
    </>
  );
}
