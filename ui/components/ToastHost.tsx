import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSession } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { dismissToast } from '../../state/toast';
import { PAGE_MARGIN, RADIUS, SPACING, usePalette } from '../../theme';
import { FadeIn } from './FadeIn';
import { Text } from './Text';
import { TextButton } from './TextButton';

/** Each screen of the stack positions its own host, above its tab bar or the keyboard. */
export function ToastHost({ bottom }: { bottom: number }): ReactNode {
  const runtime = useRuntime();
  const palette = usePalette();
  const isFocused = useIsFocused();
  const toast = useSession((session) => (isFocused ? session.toast : null));

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View style={[styles.host, { bottom }]}>
      <FadeIn
        key={message}
        role="alert"
        style={[
          styles.toast,
          { backgroundColor: palette.surfaceEmphasis, boxShadow: palette.floatingShadow },
        ]}
      >
        <Text variant="label" color="onEmphasis" style={styles.message}>
          {message}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            color="onEmphasisAccent"
            onPress={() => {
              dismissToast(runtime, toast);
              action.onPress();
            }}
          />
        )}
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 440,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
});
