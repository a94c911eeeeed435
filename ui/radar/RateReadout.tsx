import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatter } from '../../state/hooks';
import { SPACING } from '../../theme';
import { useMeasuredSize } from '../components/useMeasuredSize';
import { MapText } from './MapText';

/** An estimate for the caption font. A caption that is wider after all wraps. */
const CHARACTER_WIDTH_PT = 5.8;

interface RateReadoutProps {
  mmPerHour: number | null;
  intensity: string;
  /** Added to the caption where it fits. Empty for My location. */
  placeName: string;
}

export function RateReadout({ mmPerHour, intensity, placeName }: RateReadoutProps): ReactNode {
  const { t, formatPrecipitationRate } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const { width, onLayout } = useMeasuredSize();
  const rate = formatPrecipitationRate(mmPerHour ?? 0);
  const longCaption = t('radar.intensityAtPlace', { intensity, place: placeName });
  const hasRoom = longCaption.length * CHARACTER_WIDTH_PT * fontScale <= width;
  const showsPlaceName = mmPerHour !== null && placeName !== '' && hasRoom;

  return (
    <View accessible style={styles.readout} onLayout={onLayout}>
      <View style={styles.rate}>
        <MapText variant="heading" color={mmPerHour ? 'primary' : 'textSecondary'} isTabular>
          {mmPerHour === null ? '–' : rate.value}
        </MapText>
        <MapText>{rate.unit}</MapText>
      </View>
      <MapText style={styles.caption}>{showsPlaceName ? longCaption : intensity}</MapText>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1 },
  rate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
  },
  caption: { textAlign: 'right' },
});
