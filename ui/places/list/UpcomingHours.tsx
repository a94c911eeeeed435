import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Forecast } from '../../../core/forecast/forecast';
import type { Place } from '../../../core/places/place';
import { getUpcomingHours } from '../../../core/places/placeSummary';
import { useFormatter, useNow } from '../../../state/hooks';
import { SPACING, usePalette } from '../../../theme';
import { Text } from '../../components/Text';
import { WeatherSymbol } from '../../components/WeatherSymbol';

interface UpcomingHoursProps {
  place: Place;
  forecast: Forecast | null;
}

/** The extra columns of a wide row. Hidden from screen readers, to keep the row's label short. */
export function UpcomingHours({ place, forecast }: UpcomingHoursProps): ReactNode {
  const palette = usePalette();
  const hours = getUpcomingHours(place, forecast, useNow(), useFormatter());
  if (hours.length === 0) return null;
  return (
    <View aria-hidden style={[styles.hours, { borderLeftColor: palette.hairline }]}>
      {hours.map(({ time, symbolCode, temperature }) => (
        <View key={time} style={styles.hour}>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.1}>
            {time}
          </Text>
          <WeatherSymbol symbolCode={symbolCode} size={28} />
          <Text variant="label">{temperature}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hours: { flexDirection: 'row', paddingHorizontal: SPACING.sm, borderLeftWidth: 1 },
  hour: { width: 58, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
