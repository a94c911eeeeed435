import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../state/hooks';
import { SPACING } from '../../theme';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { MapText } from './MapText';

interface OutOfViewCardProps {
  placeName: string;
  outlookText?: string;
  onShowCoverage(): void;
}

/** Replaces the timeline while the map shows none of the radar coverage. */
export function OutOfViewCard({
  placeName,
  outlookText,
  onShowCoverage,
}: OutOfViewCardProps): ReactNode {
  const { t } = useFormatter();
  return (
    <Card style={styles.card}>
      {outlookText !== undefined && (
        <View accessible style={styles.outlook}>
          <MapText variant="sectionLabel" numberOfLines={1}>
            {placeName}
          </MapText>
          <MapText variant="sentence" color="textPrimary">
            {outlookText}
          </MapText>
        </View>
      )}
      <Button
        variant="secondary"
        icon={MapTrifoldIcon}
        label={t('radar.showCoverage')}
        onPress={onShowCoverage}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  outlook: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});
