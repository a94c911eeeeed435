import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP, MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { EdgeFade } from '../components/EdgeFade';
import { PlaceSwitcher } from '../places/PlaceSwitcher';
import { useRadarLayout } from './useRadarLayout';

/** The bottom fade ends behind the card. */
const BOTTOM_FADE_OVERLAP = 140;

interface MapControlsLayoutProps {
  notices: ReactNode;
  /** The controls at the bottom, or at the right in landscape. */
  children: ReactNode;
}

/** Arranges everything that floats over the map. Touches between the controls reach the map. */
export function MapControlsLayout({ notices, children }: MapControlsLayoutProps): ReactNode {
  const { insets, isLandscape, controlsWidth } = useRadarLayout();
  return (
    <>
      <EdgeFade edge="top" height={insets.top + MIN_TOUCH_SIZE + SPACING.xl} />
      {!isLandscape && <EdgeFade edge="bottom" height={insets.bottom + BOTTOM_FADE_OVERLAP} />}
      <View style={[styles.layout, insets]}>
        <PlaceSwitcher />
        <View style={[styles.body, isLandscape && styles.landscapeBody]}>
          <View style={styles.notices}>{notices}</View>
          <View
            style={[
              styles.controls,
              isLandscape && styles.landscapeControls,
              { width: controlsWidth },
            ]}
          >
            {children}
          </View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  layout: { position: 'absolute', gap: CARD_GAP, pointerEvents: 'box-none' },
  body: { flex: 1, columnGap: CARD_GAP, pointerEvents: 'box-none' },
  landscapeBody: { flexDirection: 'row' },
  notices: { flex: 1, pointerEvents: 'box-none' },
  controls: { alignSelf: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
  landscapeControls: { alignSelf: 'flex-end' },
});
