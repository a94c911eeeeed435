import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../state/hooks';
import { RADIUS, SPACING, usePalette } from '../../theme';
import { FadeIn } from '../components/FadeIn';
import { RowGroup } from '../components/RowGroup';

/** The widths of each row's name and region. */
const LINE_WIDTHS = [
  ['38%', '62%'],
  ['26%', '78%'],
  ['44%', '54%'],
  ['32%', '68%'],
] as const;

export function SearchSkeleton(): ReactNode {
  const { t } = useFormatter();
  const fill = { backgroundColor: usePalette().hairline };
  return (
    <FadeIn accessible role="progressbar" aria-label={t('search.searching')}>
      <RowGroup>
        {LINE_WIDTHS.map(([nameWidth, regionWidth]) => (
          <View key={nameWidth} style={styles.row}>
            <View style={[styles.icon, fill]} />
            <View style={styles.lines}>
              <View style={[styles.name, fill, { width: nameWidth }]} />
              <View style={[styles.region, fill, { width: regionWidth }]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  row: {
    height: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  icon: { width: 40, height: 40, borderRadius: RADIUS.tile },
  lines: { flex: 1, gap: SPACING.sm },
  name: { height: 13, borderRadius: RADIUS.pill },
  region: { height: 10, borderRadius: RADIUS.pill },
});
