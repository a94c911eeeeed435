import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP, SPACING } from '../../theme';
import { PlaceSwitcher } from '../places/PlaceSwitcher';
import { MapCredits } from './MapCredits';
import { useRadarLayout } from './useRadarLayout';

interface MapControlsLayoutProps {
  notices: ReactNode;
  legend: ReactNode;
  mapButton: ReactNode;
  card: ReactNode;
}

/** Arranges everything that floats over the map. Touches between the controls reach the map. */
export function MapControlsLayout({
  notices,
  legend,
  mapButton,
  card,
}: MapControlsLayoutProps): ReactNode {
  const { insets, isLandscape, controlsWidth } = useRadarLayout();
  return (
    <View style={[styles.layout, insets]}>
      <PlaceSwitcher />
      <View style={[styles.body, isLandscape ? styles.landscapeBody : { width: controlsWidth }]}>
        <View style={styles.focusArea}>
          {notices}
          <MapCredits />
        </View>
        <View style={[styles.controls, { width: controlsWidth }]}>
          <View style={styles.toolbar}>
            <View style={styles.legend}>{legend}</View>
            {mapButton}
          </View>
          {card}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { position: 'absolute', gap: CARD_GAP, pointerEvents: 'box-none' },
  body: { flex: 1, alignSelf: 'center', rowGap: 6, columnGap: CARD_GAP, pointerEvents: 'box-none' },
  landscapeBody: { flexDirection: 'row', alignSelf: 'stretch' },
  focusArea: { flex: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
  controls: { justifyContent: 'flex-end', gap: SPACING.sm, pointerEvents: 'box-none' },
  toolbar: { flexDirection: 'row', gap: SPACING.sm, pointerEvents: 'box-none' },
  legend: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
});
