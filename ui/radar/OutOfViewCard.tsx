import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPlaceName, type Place } from '../../core/places/place';
import { useFormatter } from '../../state/hooks';
import { SPACING } from '../../theme';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { MapText } from './MapText';
import { useOutlookText } from './useOutlookText';

interface OutOfViewCardProps {
  place: Place;
  onShowCoverage(): void;
}

/** Replaces the timeline while the map shows none of the radar coverage. */
export function OutOfViewCard({ place, onShowCoverage }: OutOfViewCardProps): ReactNode {
  const formatter = useFormatter();
  const outlookText = useOutlookText(place);
  return (
    <Card style={styles.card}>
      {outlookText !== undefined && (
        <View accessible style={styles.outlook}>
          <MapText variant="sectionLabel" numberOfLines={1}>
            {formatPlaceName(place, formatter)}
          </MapText>
          <MapText variant="sentence" color="textPrimary">
            {outlookText}
          </MapText>
        </View>
      )}
      <Button
        variant="secondary"
        icon={MapTrifoldIcon}
        label={formatter.t('radar.showCoverage')}
        onPress={onShowCoverage}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  outlook: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});
