import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../state/hooks';
import { PaletteContext, PALETTES, SPACING } from '../../theme';
import { Card } from '../components/Card';
import { FadeIn } from '../components/FadeIn';
import { MeteogramIllustration } from '../components/MeteogramIllustration';
import { Text } from '../components/Text';
import { useLayout } from '../components/useLayout';
import { useMeasuredSize } from '../components/useMeasuredSize';

/** In a lower window the tagline is smaller, so that the buttons fit without scrolling. */
const TALL_WINDOW_MIN_HEIGHT = 800;
/** The illustration at scale 1, with its vertical margin. */
const ARTWORK_SIZE = { width: 320, height: 124 };
const MIN_ARTWORK_SCALE = 0.5;

/** Scales to the space that is left, and is omitted when that is too little. */
function Artwork(): ReactNode {
  const { width, height, onLayout } = useMeasuredSize();
  const scale = Math.min(Math.max(1, width / ARTWORK_SIZE.width), height / ARTWORK_SIZE.height);
  return (
    <View style={styles.artworkArea} onLayout={onLayout}>
      {scale >= MIN_ARTWORK_SCALE && (
        <FadeIn style={[styles.artwork, { transform: [{ scale }] }]}>
          {/* The panel is dark in both appearances. */}
          <PaletteContext value={PALETTES.dark}>
            <MeteogramIllustration />
          </PaletteContext>
        </FadeIn>
      )}
    </View>
  );
}

export function WelcomePanel(): ReactNode {
  const { t } = useFormatter();
  const isTall = useLayout().height >= TALL_WINDOW_MIN_HEIGHT;
  return (
    <Card color="surfaceEmphasis" style={styles.panel}>
      <Text role="heading" variant="display" color="onEmphasis" style={styles.appName}>
        {t('onboarding.appName')}
      </Text>
      <Text variant={isTall ? 'sentence' : 'body'} weight="regular" color="onEmphasisSecondary">
        {t('onboarding.tagline')}
      </Text>
      <Artwork />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: SPACING.xs, padding: 20, paddingBottom: SPACING.lg },
  appName: { fontSize: 38, lineHeight: 44, letterSpacing: -1 },
  artworkArea: { flexGrow: 1, justifyContent: 'center' },
  artwork: { position: 'absolute', width: '100%' },
});
