import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, PAGE_MARGIN, SPACING, WIDE_LAYOUT_MIN_WIDTH } from '../../theme';
import { useLayout } from '../components/useLayout';

interface OnboardingLayoutProps {
  /** Grows into the height that `form` leaves. */
  introduction: ReactNode;
  form: ReactNode;
}

/** One column, or two in landscape. It fills a phone and is centred on a tablet. */
export function OnboardingLayout({ introduction, form }: OnboardingLayoutProps): ReactNode {
  const { width, height, isLandscape } = useLayout();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isLargeWindow = Math.min(width, height) >= WIDE_LAYOUT_MIN_WIDTH;
  const largeWindowStyle = isLandscape ? styles.largeLandscape : styles.largePortrait;
  const partStyle = [styles.part, isLandscape && styles.column];
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ marginTop: top, marginRight: right, marginLeft: left }}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: Math.max(bottom + SPACING.xs, PAGE_MARGIN) },
      ]}
    >
      <View
        style={[
          isLandscape ? styles.landscape : styles.portrait,
          isLargeWindow ? largeWindowStyle : styles.growing,
        ]}
      >
        <View style={[partStyle, styles.growing]}>{introduction}</View>
        <View style={partStyle}>{form}</View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.md,
  },
  portrait: { width: '100%', maxWidth: 480, gap: CARD_GAP },
  landscape: { width: '100%', maxWidth: 880, flexDirection: 'row', gap: PAGE_MARGIN },
  largePortrait: { minHeight: 740 },
  largeLandscape: { minHeight: 380 },
  growing: { flexGrow: 1 },
  part: { justifyContent: 'space-between', gap: CARD_GAP },
  column: { flex: 1 },
});
