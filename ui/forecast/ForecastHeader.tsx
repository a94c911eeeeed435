import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCondition } from '../../core/forecast/condition';
import type { ForecastOverview } from '../../core/forecast/overview';
import { formatPlaceName, type Place } from '../../core/places/place';
import { getUtcOffsetMs } from '../../core/time/zonedTime';
import { useFormatter, useNow } from '../../state/hooks';
import { SPACING } from '../../theme';
import { Text } from '../components/Text';
import { WeatherSymbol } from '../components/WeatherSymbol';
import { useHomeLayout } from './useHomeLayout';

/** A longer name is set smaller, so that it rarely needs a second line. */
const MAX_TITLE_LENGTH = 12;
/** No-break spaces and a word joiner keep the high and the low on one line. */
const HIGH_LOW_SEPARATOR = '\u00a0/\u2060\u00a0';

function ConditionLine({
  overview: { currentHour, today },
}: {
  overview: ForecastOverview;
}): ReactNode {
  const formatter = useFormatter();
  return (
    <Text variant="detail" color="textSecondary">
      {formatCondition(currentHour.symbol, formatter)}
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

interface ForecastHeaderProps {
  place: Place;
  overview: ForecastOverview | null;
}

export function ForecastHeader({ place, overview }: ForecastHeaderProps): ReactNode {
  const formatter = useFormatter();
  const name = formatPlaceName(place, formatter);
  const isInline = useHomeLayout().density !== 'stacked';
  return (
    <View style={[styles.header, isInline && styles.row]}>
      <View style={isInline && styles.inlineTexts}>
        <Text role="heading" variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
          {name}
        </Text>
        {overview && <ConditionLine overview={overview} />}
        <LocalTime timeZone={place.timeZone} />
      </View>
      {overview && (
        <View style={[styles.row, styles.current]}>
          <WeatherSymbol symbolCode={overview.currentHour.symbol} size={48} />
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
  inlineTexts: { flex: 1, justifyContent: 'center' },
  current: { alignItems: 'center' },
});
