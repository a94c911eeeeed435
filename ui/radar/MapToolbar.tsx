import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../state/hooks';
import { SPACING } from '../../theme';
import { IconButton } from '../components/IconButton';
import { MapCredits } from './MapCredits';
import { RadarLegend } from './RadarLegend';

interface MapToolbarProps {
  hasLegend: boolean;
  onRecenter(): void;
}

export function MapToolbar({ hasLegend, onRecenter }: MapToolbarProps): ReactNode {
  const { t } = useFormatter();
  return (
    <View style={styles.toolbar}>
      <View style={styles.captions}>
        <MapCredits />
        {hasLegend && <RadarLegend />}
      </View>
      <IconButton icon={CrosshairIcon} label={t('radar.recenter')} onPress={onRecenter} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  captions: { flex: 1, gap: 6, pointerEvents: 'box-none' },
});
