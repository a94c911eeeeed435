import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import { reachesThreshold } from '../../../core/alerts/evaluateRule';
import type { RuleCondition } from '../../../core/alerts/rule';
import type { RuleSample } from '../../../core/alerts/samples';
import type { ThresholdChartLayout } from '../../../core/alerts/thresholdChart';
import { usePalette } from '../../../theme';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_RADIUS = 3;
/** The share of a sample's width that separates its bar from the neighbours. */
const GAP_FRACTION = 0.2;

interface ThresholdBarsProps {
  layout: ThresholdChartLayout;
  samples: readonly RuleSample[];
  condition: RuleCondition | null;
}

/** Rain as bars: solid where it reaches the threshold, pale elsewhere. */
export function ThresholdBars({ layout, samples, condition }: ThresholdBarsProps): ReactNode {
  const { toX, toY, height } = layout;
  const palette = usePalette();

  function renderBar({ time, endTime, value }: RuleSample): ReactNode {
    const sampleWidth = toX(endTime) - toX(time);
    const barWidth = sampleWidth * (1 - GAP_FRACTION);
    const barHeight = Math.max(height - toY(value), MIN_BAR_HEIGHT);
    return (
      <Rect
        key={time}
        x={toX(time) + (sampleWidth - barWidth) / 2}
        y={height - barHeight}
        width={barWidth}
        height={barHeight}
        rx={Math.min(MAX_BAR_RADIUS, barWidth / 2, barHeight / 2)}
        fill={palette.precipitation}
        fillOpacity={condition && reachesThreshold(condition, value) ? 1 : 0.4}
      />
    );
  }

  return samples.filter((sample) => sample.value > 0).map(renderBar);
}
