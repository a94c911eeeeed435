import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSignedInteger } from '../../core/radar/timelineText';
import { useFormatter } from '../../state/hooks';
import { SPACING } from '../../theme';
import { MapText } from './MapText';

export const TimelineAxis = memo(function TimelineAxis(): ReactNode {
  const { t } = useFormatter();
  const formatHours = (hours: number): string =>
    t('radar.axisHours', { offset: formatSignedInteger(hours) });
  return (
    <View style={styles.axis}>
      <MapText style={styles.firstLabel}>{formatHours(-1)}</MapText>
      <MapText style={styles.innerLabel}>{t('radar.axisNow')}</MapText>
      <MapText style={styles.innerLabel}>{formatHours(1)}</MapText>
      <MapText style={styles.lastLabel}>{formatHours(2)}</MapText>
    </View>
  );
});

// The outer labels span half an hour and the inner ones an hour, which centres them on their slots.
const styles = StyleSheet.create({
  axis: { flexDirection: 'row', marginTop: SPACING.xs, marginHorizontal: 2 },
  firstLabel: { flex: 1 },
  innerLabel: { flex: 2, textAlign: 'center' },
  lastLabel: { flex: 1, textAlign: 'right' },
});
