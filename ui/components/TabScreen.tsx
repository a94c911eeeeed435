import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, MAX_COLUMN_WIDTH, MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { EdgeFade } from './EdgeFade';
import { ScreenFocusProvider } from './ScreenFocusProvider';
import { Text } from './Text';
import { useLayout } from './useLayout';

interface TabScreenProps extends ScrollViewProps {
  title?: string;
  /** A button beside the title. */
  action?: ReactNode;
  /** Uses the whole width of a large screen instead of one centred column. */
  isFullWidth?: boolean;
  ref?: Ref<ScrollView>;
}

/** The scrolling page of a tab. */
export function TabScreen({
  title,
  action,
  isFullWidth,
  children,
  ...scrollViewProps
}: TabScreenProps): ReactNode {
  const { contentInsets, isLandscape } = useLayout();
  const statusBarHeight = useSafeAreaInsets().top;
  return (
    <View style={[styles.screen, { paddingTop: statusBarHeight }]}>
      <ScrollView
        showsVerticalScrollIndicator={false}
        {...scrollViewProps}
        contentContainerStyle={[
          styles.content,
          {
            paddingTop: contentInsets.top - statusBarHeight,
            paddingRight: contentInsets.right,
            paddingBottom: contentInsets.bottom,
            paddingLeft: contentInsets.left,
          },
        ]}
      >
        <View style={[styles.column, !isFullWidth && styles.limitedWidth]}>
          {title !== undefined && (
            <View style={styles.header}>
              <Text role="heading" variant="title" style={styles.title}>
                {title}
              </Text>
              {action}
            </View>
          )}
          <ScreenFocusProvider>{children}</ScreenFocusProvider>
        </View>
      </ScrollView>
      {!isLandscape && <EdgeFade edge="bottom" height={contentInsets.bottom - CARD_GAP} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center' },
  column: { flexGrow: 1, width: '100%', gap: CARD_GAP },
  limitedWidth: { maxWidth: MAX_COLUMN_WIDTH },
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: SPACING.xs },
});
