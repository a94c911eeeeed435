import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../../core/places/place';
import { SPACING } from '../../../theme';
import { AlertCountBadge } from '../../alerts/AlertCountBadge';
import { Text } from '../../components/Text';
import { CurrentConditions } from '../CurrentConditions';
import { PlaceSentence } from '../PlaceSentence';
import { usePlaceRowData } from '../usePlaceRowData';

/** Memoized, because the list renders again whenever a dragged row passes another. */
export const PlaceCardContent = memo(function PlaceCardContent({
  place,
}: {
  place: Place;
}): ReactNode {
  const rowData = usePlaceRowData(place);
  return (
    <View style={styles.content}>
      <View style={styles.header}>
        <Text variant="reading" style={styles.name}>
          {rowData.name}
        </Text>
        <CurrentConditions summary={rowData} size="large" />
      </View>
      <View style={styles.details}>
        <PlaceSentence summary={rowData} />
        <AlertCountBadge place={place} weather={rowData.weather} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1, paddingTop: SPACING.sm, paddingRight: SPACING.lg, paddingBottom: 14 },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  // The symbol is taller than the name; the sentence moves up into the difference.
  name: { flex: 1, paddingVertical: SPACING.sm },
  details: { marginTop: -SPACING.sm, gap: 7 },
});
