import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, PAGE_MARGIN, SPACING } from '../../theme';
import { useLayout } from '../components/useLayout';

interface OnboardingLayoutProps {
  introduction: ReactNode;
  form: ReactNode;
  actions: ReactNode;
}

function ScrollingColumn({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
      {children}
    </ScrollView>
  );
}

/** `actions` stay on screen while the rest scrolls. */
function PortraitLayout({ introduction, form, actions }: OnboardingLayoutProps): ReactNode {
  return (
    <View style={styles.portrait}>
      <ScrollingColumn>
        {introduction}
        {form}
      </ScrollingColumn>
      <View style={styles.footer}>{actions}</View>
    </View>
  );
}

function LandscapeLayout({ introduction, form, actions }: OnboardingLayoutProps): ReactNode {
  return (
    <View style={styles.landscape}>
      <ScrollingColumn>
        <View style={styles.columns}>
          <View style={styles.column}>{introduction}</View>
          <View style={styles.column}>
            {form}
            {actions}
          </View>
        </View>
      </ScrollingColumn>
    </View>
  );
}

export function OnboardingLayout(slots: OnboardingLayoutProps): ReactNode {
  const { isLandscape } = useLayout();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      {isLandscape ? <LandscapeLayout {...slots} /> : <PortraitLayout {...slots} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  portrait: { flex: 1, width: '100%', maxWidth: 500, maxHeight: 840 },
  landscape: { flex: 1, width: '100%', maxWidth: 900, maxHeight: 440 },
  scrollContent: {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: PAGE_MARGIN,
  },
  footer: { paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.sm },
  columns: { flexGrow: 1, flexDirection: 'row', gap: PAGE_MARGIN },
  column: { flex: 1, justifyContent: 'space-between', gap: CARD_GAP },
});
