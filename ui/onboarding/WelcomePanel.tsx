import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../state/hooks';
import { PaletteContext, PALETTES, SPACING } from '../../theme';
import { Card } from '../components/Card';
import { MeteogramIllustration } from '../components/MeteogramIllustration';
import { Text } from '../components/Text';

export function WelcomePanel(): ReactNode {
  const { t } = useFormatter();
  return (
    <Card color="surfaceEmphasis" style={styles.panel}>
      <View style={styles.texts}>
        <Text role="heading" variant="display" color="onEmphasis" style={styles.appName}>
          {t('onboarding.appName')}
        </Text>
        <Text variant="sentence" weight="regular" color="onEmphasisSecondary">
          {t('onboarding.tagline')}
        </Text>
      </View>
      {/* The panel is dark in both appearances. */}
      <PaletteContext value={PALETTES.dark}>
        <MeteogramIllustration />
      </PaletteContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.md, padding: 20 },
  texts: { gap: SPACING.xs },
  appName: { fontSize: 38, lineHeight: 44, letterSpacing: -1 },
});
