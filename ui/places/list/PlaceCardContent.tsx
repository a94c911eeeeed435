import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../../core/places/place';
import { useFormatter } from '../../../state/hooks';
import { SPACING } from '../../../theme';
import { AlertCountBadge } from '../../alerts/AlertCountBadge';
import { Text } from '../../components/Text';
import { useLayout } from '../../components/useLayout';
import { CurrentConditions } from '../CurrentConditions';
import { PlaceSentence } from '../PlaceSentence';
import { usePlaceRowData } from '../usePlaceRowData';

function HighAndLow({ high, low }: { high: string; low: string }): ReactNode {
  const { t } = useFormatter();
  return (
    <Text variant="detail" color="textSecondary" aria-label={t('places.highAndLow', { high, low })}>
      <Text variant="label" color="temperatureHigh">
        {high}
      </Text>
      {' / '}
      <Text variant="label" color="temperatureLow">
        {low}
      </Text>
    </Text>
  );
}

/** Memoized, because the list renders again whenever a dragged row passes another. */
export const PlaceCardContent = memo(function PlaceCardContent({
  place,
}: {
  place: Place;
}): ReactNode {
  const rowData = usePlaceRowData(place);
  const { hasLargeText } = useLayout();
  const lineStyle = hasLargeText ? styles.stackedLine : styles.line;
  const leadingStyle = !hasLargeText && styles.leading;
  const today = rowData.current?.today;
  return (
    <View style={styles.content}>
      <View style={lineStyle}>
        <View style={leadingStyle}>
          <Text testID="place-name" variant="reading">
            {rowData.name}
          </Text>
          <PlaceSentence summary={rowData} />
        </View>
        <CurrentConditions summary={rowData} size="large" />
      </View>
      <View style={lineStyle}>
        <View style={leadingStyle}>
          <AlertCountBadge place={place} weather={rowData.weather} />
        </View>
        {today && !rowData.isStale && !hasLargeText && <HighAndLow {...today} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1, gap: 7, paddingVertical: 14, paddingRight: SPACING.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  stackedLine: { gap: SPACING.xs },
  leading: { flex: 1 },
});
