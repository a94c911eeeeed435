import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormatter } from '../../state/hooks';
import { CARD_GAP, MAX_COLUMN_WIDTH, PAGE_MARGIN, SPACING } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useLayout } from './useLayout';

export interface PageProps {
  title: string;
  /** A modal has a close button instead of a back button. */
  isModal?: boolean;
  onClose: () => void;
  /** Drawn above the content and clear of the keyboard. */
  overlay?: ReactNode;
  children: ReactNode;
}

/** A fixed header, and content that scrolls clear of the keyboard. It needs no navigator. */
export function Page({ title, isModal, onClose, overlay, children }: PageProps): ReactNode {
  const { t } = useFormatter();
  const { top } = useLayout().contentInsets;
  const { right, bottom, left } = useSafeAreaInsets();
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.screen, { paddingTop: top, paddingRight: right, paddingLeft: left }]}>
        <View style={[styles.column, styles.header]}>
          <IconButton
            icon={isModal ? XIcon : CaretLeftIcon}
            label={t(isModal ? 'common.close' : 'common.back')}
            onPress={onClose}
          />
          <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[
            styles.column,
            styles.content,
            { paddingBottom: bottom + PAGE_MARGIN },
          ]}
        >
          {children}
        </ScrollView>
        {overlay}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH + 2 * PAGE_MARGIN,
    alignSelf: 'center',
    paddingHorizontal: PAGE_MARGIN,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
  content: { flexGrow: 1, gap: CARD_GAP, paddingTop: SPACING.xs },
});
