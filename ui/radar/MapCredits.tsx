import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../state/hooks';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, usePalette } from '../../theme';
import { Touchable } from '../components/Touchable';
import { MAP_COLORS } from './mapColors';
import { MapText } from './MapText';

export function MapCredits(): ReactNode {
  const { t } = useFormatter();
  const { labelHalo } = MAP_COLORS[usePalette().scheme];
  return (
    <Touchable role="link" style={styles.link} onPress={() => router.navigate('/data-sources')}>
      <View style={[styles.pill, { backgroundColor: labelHalo }]}>
        <MapText style={styles.text}>{t('radar.credits')}</MapText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, alignSelf: 'flex-start', justifyContent: 'flex-end' },
  pill: { paddingHorizontal: SPACING.sm, borderRadius: RADIUS.tile },
  text: { fontSize: 10 },
});
