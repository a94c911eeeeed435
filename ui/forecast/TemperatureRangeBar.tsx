import { useId, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { TemperatureRange } from '../../core/forecast/overview';
import { useFormatter } from '../../state/hooks';
import { SPACING, usePalette } from '../../theme';
import { Text } from '../components/Text';

const BAR_HEIGHT = 6;
const MARKER_SIZE = 12;
const LABEL_WIDTH = 34;
/** Extends both ends of a bar, so that a day without any change still has one. */
const BAR_MARGIN_C = 0.5;

/** The ends of the palette's `temperatureScale`. */
const GRADIENT_RANGE: TemperatureRange = { lowC: -8, highC: 32 };

interface TemperatureRangeBarProps {
  range: TemperatureRange;
  /** The temperatures at the two ends of the track. */
  trackRange: TemperatureRange;
  markerC?: number;
}

function Bar({ range, trackRange, markerC }: TemperatureRangeBarProps): ReactNode {
  const palette = usePalette();
  const gradientId = useId();
  const trackSpanC = trackRange.highC - trackRange.lowC + 2 * BAR_MARGIN_C;
  const toWidth = (spanC: number): string => `${(100 * spanC) / trackSpanC}%`;
  const toX = (tempC: number): string => toWidth(tempC - trackRange.lowC + BAR_MARGIN_C);
  const shape = { y: (MARKER_SIZE - BAR_HEIGHT) / 2, height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <Svg width="100%" height={MARKER_SIZE} style={StyleSheet.absoluteFill} aria-hidden>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={toX(GRADIENT_RANGE.lowC)}
          x2={toX(GRADIENT_RANGE.highC)}
        >
          {palette.temperatureScale.map((color, index, colors) => (
            <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect {...shape} width="100%" fill={palette.hairline} />
      <Rect
        {...shape}
        x={toWidth(range.lowC - trackRange.lowC)}
        width={toWidth(range.highC - range.lowC + 2 * BAR_MARGIN_C)}
        fill={`url(#${gradientId})`}
      />
      {markerC !== undefined && (
        <Circle
          cx={toX(markerC)}
          cy={MARKER_SIZE / 2}
          r={BAR_HEIGHT / 2 + 1}
          fill={palette.textPrimary}
          stroke={palette.surface}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}

/** The low, a bar, and the high. Takes the remaining width of its row. */
export function TemperatureRangeBar(props: TemperatureRangeBarProps): ReactNode {
  const { formatDegrees } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const labelStyle = [styles.label, { minWidth: LABEL_WIDTH * Math.min(fontScale, 2) }];
  return (
    <View style={styles.row}>
      <Text weight="semibold" color="temperatureLow" isTabular style={labelStyle}>
        {formatDegrees(props.range.lowC)}
      </Text>
      <View style={styles.bar}>
        {/* On a phone, SVG shapes keep the size that their percentages first resolved to. */}
        <Bar key={`${width} ${fontScale}`} {...props} />
      </View>
      <Text weight="semibold" color="temperatureHigh" isTabular style={labelStyle}>
        {formatDegrees(props.range.highC)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  bar: { flex: 1, height: MARKER_SIZE, marginLeft: SPACING.xs },
  label: { textAlign: 'right' },
});
