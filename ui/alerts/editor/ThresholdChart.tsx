import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';
import type { RuleCondition } from '../../../core/alerts/rule';
import type { RuleSample } from '../../../core/alerts/samples';
import {
  createThresholdChartLayout,
  type ThresholdChartLayout,
} from '../../../core/alerts/thresholdChart';
import type { PreviewSection, ThresholdPreview } from '../../../core/alerts/thresholdPreview';
import { usePalette } from '../../../theme';
import { Text } from '../../components/Text';
import { useMeasuredSize } from '../../components/useMeasuredSize';
import { getThresholdColor } from '../alertAppearance';
import { ThresholdBars } from './ThresholdBars';
import { ThresholdCurve } from './ThresholdCurve';

const AXIS_HEIGHT = 22;
/** The rest of today has no label once it is narrower than this. */
const MIN_LABEL_WIDTH = 30;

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
  const { type, sections } = preview;
  const { toX, toY, width, height } = layout;
  const palette = usePalette();
  return (
    <Svg width={width} height={height}>
      {sections.slice(1).map(({ start }) => (
        <Line key={start} x1={toX(start)} x2={toX(start)} y2={height} stroke={palette.hairline} />
      ))}
      <Line x2={width} y1={height} y2={height} stroke={palette.outline} strokeWidth={2} />
      {type === 'rainSoon' ? (
        <ThresholdBars layout={layout} preview={preview} condition={condition} />
      ) : (
        <ThresholdCurve layout={layout} type={type} threshold={condition?.threshold} peak={peak} />
      )}
      {condition && (
        <Line
          x2={width}
          y1={toY(condition.threshold)}
          y2={toY(condition.threshold)}
          stroke={palette[getThresholdColor(type)]}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
      )}
    </Svg>
  );
}

/** Fills its parent. Hidden from screen readers, because the sentence below it says the same. */
export function ThresholdChart(props: ThresholdChartProps): ReactNode {
  const { preview, condition } = props;
  const { width, height, onLayout } = useMeasuredSize();
  const layout = createThresholdChartLayout(preview, condition?.threshold, {
    width,
    height: height - AXIS_HEIGHT,
  });

  function renderLabel({ start, end, label }: PreviewSection, index: number): ReactNode {
    const span = { left: layout.toX(start), width: layout.toX(end) - layout.toX(start) };
    if (span.width < MIN_LABEL_WIDTH) return null;
    const isWholeDay = preview.type !== 'rainSoon' && index > 0;
    return (
      <Text
        key={start}
        variant="caption"
        color="textSecondary"
        isCentered={isWholeDay}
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

const styles = StyleSheet.create({ label: { position: 'absolute', bottom: 2 } });
