import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCondition } from '../../core/forecast/condition';
import { getCurrentSymbol } from '../../core/forecast/currentSymbol';
import type { ForecastDay } from '../../core/forecast/days';
import { formatPlaceName } from '../../core/places/place';
import { getUtcOffsetMs } from '../../core/time/zonedTime';
import type { HomeState } from '../../state/forecast/useHomeState';
import { useFormatter, useNow } from '../../state/hooks';
import { SPACING } from '../../theme';
import { Text } from '../components/Text';
import { WeatherSymbol } from '../components/WeatherSymbol';
import { SkeletonBlock } from './SkeletonBlock';
import { useHomeLayout } from './useHomeLayout';

/** A longer name is set smaller, so that it rarely needs a second line. */
const MAX_TITLE_LENGTH = 12;
/** No-break spaces and a word joiner keep the high and the low on one line. */
const HIGH_LOW_SEPARATOR = '\u00a0/\u2060\u00a0';

interface ConditionLineProps {
  symbolCode: string;
  today: ForecastDay | undefined;
}

function ConditionLine({ symbolCode, today }: ConditionLineProps): ReactNode {
  const formatter = useFormatter();
  return (
    <Text variant="detail" color="textSecondary">
      {formatCondition(symbolCode, formatter)}
      {today && (
        <>
          {'\u00a0· '}
          <Text variant="detail" weight="bold" color="temperatureHigh">
            {formatter.formatDegrees(today.highC)}
          </Text>
          {HIGH_LOW_SEPARATOR}
          <Text variant="detail" weight="bold" color="temperatureLow">
            {formatter.formatDegrees(today.lowC)}
          </Text>
        </>
      )}
    </Text>
  );
}

function LocalTime({ timeZone }: { timeZone: string }): ReactNode {
  const { t, formatWeekdayTime, locale } = useFormatter();
  const now = useNow();
  if (getUtcOffsetMs(now, timeZone) === getUtcOffsetMs(now, locale.timeZone)) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {t('forecast.localTime', { time: formatWeekdayTime(now, timeZone) })}
    </Text>
  );
}

export function ForecastHeader({ home }: { home: HomeState }): ReactNode {
  const { place, weather, overview, failure } = home;
  const now = useNow();
  const formatter = useFormatter();
  const name = formatPlaceName(place, formatter);
  const symbolCode = overview ? getCurrentSymbol(overview.currentHour, weather, now) : '';
  const isLoading = !overview && !failure;
  const isInline = useHomeLayout().density !== 'stacked';
  return (
    <View style={[styles.header, isInline && styles.row]}>
      <View style={isInline && styles.inlineTexts}>
        <Text role="heading" variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
          {name}
        </Text>
        {overview && <ConditionLine symbolCode={symbolCode} today={overview.today} />}
        {isLoading && <SkeletonBlock width={128} height={14} />}
        <LocalTime timeZone={place.timeZone} />
      </View>
      {isLoading && <SkeletonBlock width={112} height={52} />}
      {overview && (
        <View style={[styles.row, styles.current]}>
          <WeatherSymbol symbolCode={symbolCode} size={48} />
          <Text testID="current-temperature" variant="display">
            {formatter.formatDegrees(overview.currentHour.tempC)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 58, paddingHorizontal: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.sm },
  inlineTexts: { flex: 1, paddingTop: 2 },
  current: { alignItems: 'center' },
});
