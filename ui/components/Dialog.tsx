import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, usePalette } from '../../theme';
import { MessageCard, type MessageCardProps } from './MessageCard';

interface DialogProps extends MessageCardProps {
  /** Called for Android's back button. */
  onDismiss: () => void;
}

/** A modal question that is visible while it is mounted. */
export function Dialog({ onDismiss, ...cardProps }: DialogProps): ReactNode {
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}
    >
      <ScrollView
        alwaysBounceVertical={false}
        // Otherwise a focused field below the dialog would take the first tap to close the keyboard.
        keyboardShouldPersistTaps="handled"
        onAccessibilityEscape={onDismiss}
        style={{ backgroundColor: palette.scrim }}
        contentContainerStyle={[
          styles.content,
          { paddingVertical: Math.max(top, bottom, SPACING.xl) },
        ]}
      >
        <MessageCard {...cardProps} />
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.xl },
});
