import { scaleLinear } from 'd3-scale';
import type { AlertType } from '../alerts/rule';
import { convertFromSi, type UnitDefinition } from '../units/units';
import type { ChartContext } from './chartContext';
import type { ValueScale } from './curves';
import type { ChartColor, ChartLabel } from './labels';
import type { Lane } from './lanes';

/** A hint to d3, which gives two or three round values above zero. */
const TICK_COUNT = 2.85;

type AxisLabelOptions = Pick<ChartLabel, 'text' | 'centerY' | 'color'>;

interface ValueAxisOptions {
  lane: Lane;
  /** The SI value at the top of `lane`. */
  maxValue: number;
  unit: UnitDefinition;
  color: ChartColor;
}

export interface ValueAxis {
  /** Takes an SI value. */
  toY: ValueScale;
  /** The unit at zero, then round values in that unit. Each has a grid line. */
  ticks: ChartLabel[];
}

/** With only the decimals that `value` needs: "2", "0.1", "0.05". */
export function formatTick({ formatter }: ChartContext, value: number): string {
  const [, fraction = ''] = String(value).split('.');
  return formatter.formatNumber(value, fraction.length);
}

function createAxisLabel(
  { width, axisFontSize }: ChartContext,
  label: AxisLabelOptions,
): ChartLabel {
  return { ...label, x: width, anchor: 'end', fontSize: axisFontSize };
}

/** An axis that starts at zero. */
export function createValueAxis(
  context: ChartContext,
  { lane, maxValue, unit, color }: ValueAxisOptions,
): ValueAxis {
  const scale = scaleLinear([0, convertFromSi(maxValue, unit)], [lane.bottom, lane.top]);
  const ticks = scale.ticks(TICK_COUNT).map((value) => {
    const text = value === 0 ? unit.symbol : formatTick(context, value);
    return createAxisLabel(context, { text, centerY: scale(value), color });
  });
  return { toY: (siValue) => scale(convertFromSi(siValue, unit)), ticks };
}

/** The distinct thresholds of the unpaused rules of `type`. */
export function selectThresholds({ rules }: ChartContext, type: AlertType): number[] {
  const activeRules = rules.filter((rule) => rule.type === type && !rule.paused);
  return [...new Set(activeRules.map((rule) => rule.threshold))];
}

/** A dashed line is drawn across the plot at the label's height. */
export function createThresholdLabel(context: ChartContext, label: AxisLabelOptions): ChartLabel {
  return { ...createAxisLabel(context, label), isBold: true };
}
