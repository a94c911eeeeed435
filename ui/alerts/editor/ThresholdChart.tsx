import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { getLastWindowTime } from '../../../core/alerts/evaluateRule';
import type { RuleCondition } from '../../../core/alerts/rule';
import type { RuleSample } from '../../../core/alerts/samples';
import {
  createThresholdChartLayout,
  getSampleMidpoint,
  type ThresholdChartLayout,
} from '../../../core/alerts/thresholdChart';
import type { ThresholdPreview } from '../../../core/alerts/thresholdPreview';
import { RADAR_STEP_MS } from '../../../core/radar/nowcast';
import { SPACING, usePalette } from '../../../theme';
import { Text } from '../../components/Text';
import { useMeasuredSize } from '../../components/useMeasuredSize';
import { ThresholdBars } from './ThresholdBars';
import { ThresholdCurve } from './ThresholdCurve';

const AXIS_HEIGHT = 22;
const MIN_LABEL_WIDTH = 34;

interface ThresholdChartProps {
  preview: ThresholdPreview;
  /** Null while the typed threshold is invalid. */
  condition: RuleCondition | null;
  peak: RuleSample | undefined;
}

function Plot({
  preview,
  condition,
  peak,
  layout,
}: ThresholdChartProps & { layout: ThresholdChartLayout }): ReactNode {
  const { type, samples, sections } = preview;
  const { toX, toY, width, height } = layout;
  const palette = usePalette();
  const hasBars = type === 'rainSoon' || type === 'heavyRain';
  const curveColor = type === 'wind' ? palette.textPrimary : palette.temperatureLine;
  return (
    <Svg width={width} height={height}>
      {condition?.type === 'rainSoon' && (
        <Rect
          width={toX(getLastWindowTime(condition, preview.start) + RADAR_STEP_MS)}
          height={height}
          fill={palette.primarySoft}
          fillOpacity={0.7}
        />
      )}
      {sections.slice(1).map(({ start }) => (
        <Line key={start} x1={toX(start)} x2={toX(start)} y2={height} stroke={palette.hairline} />
      ))}
      <Line x2={width} y1={height} y2={height} stroke={palette.outline} strokeWidth={2} />
      {hasBars ? (
        <ThresholdBars layout={layout} samples={samples} condition={condition} />
      ) : (
        <ThresholdCurve layout={layout} condition={condition} color={curveColor} />
      )}
      {condition && (
        <Line
          x2={width}
          y1={toY(condition.threshold)}
          y2={toY(condition.threshold)}
          stroke={palette.danger}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
      )}
      {peak && !hasBars && (
        <Circle
          cx={toX(getSampleMidpoint(peak))}
          cy={toY(peak.value)}
          r={4.5}
          fill={palette.danger}
          stroke={palette.surface}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}

/** Hidden from screen readers, because the sentence below it says the same. */
export function ThresholdChart(props: ThresholdChartProps): ReactNode {
  const { preview, condition } = props;
  const { width, height, onLayout } = useMeasuredSize();
  const layout = createThresholdChartLayout(preview, condition?.threshold, {
    width,
    height: height - AXIS_HEIGHT,
  });

  function renderLabel({ start, end, label }: ThresholdPreview['sections'][number]): ReactNode {
    const span = { left: layout.toX(start), width: layout.toX(end) - layout.toX(start) };
    if (span.width < MIN_LABEL_WIDTH) return null;
    return (
      <Text
        key={start}
        variant="caption"
        color="textSecondary"
        isCentered={preview.type !== 'rainSoon'}
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.label, span]}
      >
        {label}
      </Text>
    );
  }

  return (
    <View aria-hidden testID="threshold-chart" onLayout={onLayout} style={StyleSheet.absoluteFill}>
      {width > 0 && <Plot {...props} layout={layout} />}
      {preview.sections.map(renderLabel)}
    </View>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', bottom: SPACING.xs / 2 } });
