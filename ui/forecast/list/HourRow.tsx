import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getHourEnd, type ForecastHour } from '../../../core/forecast/forecast';
import {
  describeHour,
  describeHourValues,
  formatHourReading,
  formatPeriod,
} from '../../../core/forecast/hourReading';
import { useFormatter } from '../../../state/hooks';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme';
import { Text } from '../../components/Text';
import { WeatherSymbol } from '../../components/WeatherSymbol';
import { getTemperatureColor } from '../temperatureColor';
import type { Density } from '../useHomeLayout';
import { WindArrow } from '../WindArrow';
import { columnStyles } from './columnStyles';

/** A longer amount, such as "<0.01", is set smaller to fit its column. */
const MAX_AMOUNT_LENGTH = 4;

interface HourRowProps {
  hour: ForecastHour;
  timeZone: string;
  density: Density;
}

function TimeCell({ hour, timeZone, density }: HourRowProps): ReactNode {
  const { formatTime, locale } = useFormatter();
  const isCompact = density === 'compact';
  // "12:00 PM" needs one size less than "12:00".
  const [regularVariant, compactVariant] = locale.uses24HourClock
    ? (['body', 'label'] as const)
    : (['label', 'caption'] as const);
  return (
    <View style={[columnStyles.time, styles.timeCell]}>
      <View style={locale.uses24HourClock ? styles.time24 : styles.time12}>
        <Text variant={isCompact ? compactVariant : regularVariant} weight="semibold" isTabular>
          {formatTime(hour.time, timeZone)}
        </Text>
        {hour.durationHours > 1 && (
          <Text variant="caption" color="textSecondary">
            –{formatTime(getHourEnd(hour), timeZone)}
          </Text>
        )}
      </View>
      <WeatherSymbol symbolCode={hour.symbol} size={isCompact ? 24 : 30} />
    </View>
  );
}

function TableCells(props: HourRowProps): ReactNode {
  const { hour, density } = props;
  const reading = formatHourReading(hour, useFormatter());
  const textProps = {
    variant: density === 'compact' ? 'detail' : 'body',
    isTabular: true,
  } as const;
  const smallVariant = density === 'compact' ? 'caption' : 'detail';
  const isWet = hour.precipMm > 0;
  return (
    <>
      <TimeCell {...props} />
      <Text
        {...textProps}
        weight="bold"
        color={getTemperatureColor(hour.tempC)}
        style={columnStyles.temperature}
      >
        {reading.temperature}
      </Text>
      <Text
        {...textProps}
        variant={
          reading.precipitation.value.length > MAX_AMOUNT_LENGTH ? smallVariant : textProps.variant
        }
        weight={isWet ? 'bold' : 'regular'}
        color={isWet ? 'primary' : 'textSecondary'}
        style={columnStyles.precipitation}
      >
        {reading.precipitation.value}
      </Text>
      <View style={[columnStyles.wind, styles.windCell]}>
        <WindArrow windDirDeg={hour.windDirDeg} />
        <Text {...textProps} weight="bold" style={styles.windSpeed}>
          {reading.wind.value}
        </Text>
        <Text variant="caption" color="textSecondary" isTabular style={styles.gust}>
          ({reading.gust})
        </Text>
      </View>
      <Text variant={smallVariant} color="textSecondary" isTabular style={columnStyles.cloud}>
        {reading.cloud}%
      </Text>
    </>
  );
}

function StackedCells({ hour, timeZone }: HourRowProps): ReactNode {
  const formatter = useFormatter();
  return (
    <View style={styles.stack}>
      <View style={styles.timeCell}>
        <Text weight="bold" style={styles.period}>
          {formatPeriod(hour, timeZone, formatter)}
        </Text>
        <WeatherSymbol symbolCode={hour.symbol} size={40} />
      </View>
      <Text variant="detail">{describeHourValues(hour, formatter)}</Text>
    </View>
  );
}

export const HourRow = memo(function HourRow(props: HourRowProps): ReactNode {
  const formatter = useFormatter();
  return (
    <View
      testID="hour-row"
      accessible
      aria-label={describeHour(props.hour, props.timeZone, formatter)}
      style={[columnStyles.row, styles.row]}
    >
      {props.density === 'stacked' ? <StackedCells {...props} /> : <TableCells {...props} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.xs },
  timeCell: { flexDirection: 'row', alignItems: 'center' },
  time24: { minWidth: '56%' },
  time12: { minWidth: '70%' },
  windCell: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 3 },
  windSpeed: { minWidth: 19, textAlign: 'right' },
  gust: { minWidth: 24, textAlign: 'right' },
  stack: { flex: 1, paddingVertical: SPACING.xs },
  period: { flex: 1 },
});
