import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../state/hooks';
import { SPACING } from '../../theme';
import { Card } from '../components/Card';
import { SkeletonBlock } from './SkeletonBlock';

const READOUT_CELL_COUNT = 5;

export function ChartSkeleton(): ReactNode {
  const { t } = useFormatter();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')} style={styles.card}>
      <View style={styles.row}>
        <SkeletonBlock width={156} height={38} />
        <SkeletonBlock width={94} height={38} />
      </View>
      <View style={styles.row}>
        {Array.from({ length: READOUT_CELL_COUNT }, (_, index) => (
          <View key={index} style={styles.cell}>
            <SkeletonBlock width={30} height={10} />
            <SkeletonBlock width={44} height={16} />
          </View>
        ))}
      </View>
      <SkeletonBlock width="100%" />
      <SkeletonBlock width="100%" height={64} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.md, padding: SPACING.md },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  cell: { gap: 6 },
});
