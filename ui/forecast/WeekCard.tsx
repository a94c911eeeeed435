import { Fragment, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ForecastDay } from '../../core/forecast/days';
import { describeDay } from '../../core/forecast/dayText';
import { getOverallRange, type ForecastOverview } from '../../core/forecast/overview';
import { useFormatter } from '../../state/hooks';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { Card } from '../components/Card';
import { Divider } from '../components/Divider';
import { SectionLabel } from '../components/SectionLabel';
import { Text } from '../components/Text';
import { WeatherSymbol } from '../components/WeatherSymbol';
import { StaleColors } from './StaleColors';
import { TemperatureRangeBar } from './TemperatureRangeBar';
import { useHomeLayout } from './useHomeLayout';

function DayRow({ day, overview }: { day: ForecastDay; overview: ForecastOverview }): ReactNode {
  const { place, today, week, currentHour } = overview;
  const formatter = useFormatter();
  const { t, formatPrecipitation, formatShortWeekday } = formatter;
  const { density } = useHomeLayout();
  const isInline = density !== 'stacked';
  return (
    <View
      testID="day-row"
      accessible
      aria-label={describeDay(day, overview, formatter)}
      style={[styles.row, isInline && styles.inlineRow]}
    >
      <View style={[styles.summary, isInline && styles.inlineSummary]}>
        <Text weight="semibold" style={styles.name}>
          {day === today ? t('calendar.today') : formatShortWeekday(day.start, place.timeZone)}
        </Text>
        <WeatherSymbol symbolCode={day.symbol} size={30} />
        {day.precipMm > 0 && (
          <Text
            variant={density === 'regular' ? 'label' : 'caption'}
            weight="semibold"
            color="primary"
          >
            {formatPrecipitation(day.precipMm).text}
          </Text>
        )}
      </View>
      <TemperatureRangeBar
        range={day}
        trackRange={getOverallRange(week)}
        markerC={day === today ? currentHour.tempC : undefined}
      />
    </View>
  );
}

export const WeekCard = memo(function WeekCard({
  overview,
}: {
  overview: ForecastOverview;
}): ReactNode {
  const { t } = useFormatter();
  return (
    <Card style={styles.card}>
      <SectionLabel style={styles.title}>{t('forecast.week.title')}</SectionLabel>
      <StaleColors forecast={overview.forecast}>
        {overview.week.map((day, index) => (
          <Fragment key={day.start}>
            {index > 0 && <Divider />}
            <DayRow day={day} overview={overview} />
          </Fragment>
        ))}
      </StaleColors>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
  title: { marginBottom: SPACING.xs },
  row: { minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.xs },
  inlineRow: { flexDirection: 'row' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  inlineSummary: { width: '51%' },
  name: { minWidth: '36%' },
});
