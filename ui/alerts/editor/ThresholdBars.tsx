import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import { getLastWindowTime, reachesThreshold } from '../../../core/alerts/evaluateRule';
import type { RuleCondition } from '../../../core/alerts/rule';
import type { RuleSample } from '../../../core/alerts/samples';
import type { ThresholdChartLayout } from '../../../core/alerts/thresholdChart';
import type { ThresholdPreview } from '../../../core/alerts/thresholdPreview';
import { RADAR_STEP_MS } from '../../../core/radar/nowcast';
import { usePalette } from '../../../theme';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_RADIUS = 3;
const BAR_GAP = 3;

interface ThresholdBarsProps {
  layout: ThresholdChartLayout;
  preview: ThresholdPreview;
  condition: RuleCondition | null;
}

/** The nowcast as bars, solid where they reach the threshold, with the lead time shaded. */
export function ThresholdBars({ layout, preview, condition }: ThresholdBarsProps): ReactNode {
  const { toX, toY, height } = layout;
  const palette = usePalette();

  function renderBar({ time, endTime, value }: RuleSample): ReactNode {
    const barHeight = Math.max(height - toY(value), MIN_BAR_HEIGHT);
    return (
      <Rect
        key={time}
        x={toX(time) + BAR_GAP / 2}
        y={height - barHeight}
        width={toX(endTime) - toX(time) - BAR_GAP}
        height={barHeight}
        rx={Math.min(MAX_BAR_RADIUS, barHeight / 2)}
        fill={palette.precipitation}
        fillOpacity={condition && reachesThreshold(condition, value) ? 1 : 0.4}
      />
    );
  }

  return (
    <>
      {condition && (
        <Rect
          width={toX(getLastWindowTime(condition, preview.start) + RADAR_STEP_MS)}
          height={height}
          fill={palette.primarySoft}
          fillOpacity={0.7}
        />
      )}
      {preview.samples.filter((sample) => sample.value > 0).map(renderBar)}
    </>
  );
}
