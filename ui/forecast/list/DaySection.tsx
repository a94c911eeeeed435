import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ForecastDay } from '../../../core/forecast/days';
import { describeDay, formatDayTitle } from '../../../core/forecast/dayText';
import type { ForecastOverview } from '../../../core/forecast/overview';
import { useFormatter } from '../../../state/hooks';
import { SPACING, usePalette } from '../../../theme';
import { Divider } from '../../components/Divider';
import { Text } from '../../components/Text';
import { TemperatureRangeBar } from '../TemperatureRangeBar';
import { useHomeLayout } from '../useHomeLayout';
import { HourRow } from './HourRow';

interface DaySectionProps {
  day: ForecastDay;
  overview: ForecastOverview;
}

export function DaySection({ day, overview }: DaySectionProps): ReactNode {
  const palette = usePalette();
  const formatter = useFormatter();
  const { density } = useHomeLayout();
  const isInline = density !== 'stacked';
  return (
    <View>
      <View
        accessible
        role="heading"
        aria-label={describeDay(day, overview, formatter)}
        style={[
          styles.header,
          isInline && styles.inlineHeader,
          { backgroundColor: palette.surfaceMuted },
        ]}
      >
        <Text
          variant={density === 'compact' ? 'label' : 'body'}
          weight="bold"
          style={isInline && styles.inlineTitle}
        >
          {formatDayTitle(day, overview, formatter)}
        </Text>
        <View style={isInline && styles.inlineRange}>
          <TemperatureRangeBar range={day} trackRange={day} />
        </View>
      </View>
      {day.hours.map((hour, index) => (
        <Fragment key={hour.time}>
          {index > 0 && <Divider inset={SPACING.md} />}
          <HourRow hour={hour} timeZone={overview.place.timeZone} density={density} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  inlineHeader: { flexDirection: 'row', alignItems: 'center' },
  inlineTitle: { flex: 1 },
  inlineRange: { width: '42%' },
});
