import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, usePalette } from '../../theme';
import { Card } from './Card';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

interface BannerProps {
  icon: Icon;
  title: string;
  message?: string;
  action?: TextButtonProps;
}

/** A notice that stays as long as its cause does. */
export function Banner({ icon: BannerIcon, title, message, action }: BannerProps): ReactNode {
  const palette = usePalette();
  return (
    <Card color="warningSurface" isPadded={false} style={styles.banner}>
      <BannerIcon size={22} weight="bold" color={palette.warningText} />
      <View accessible style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        {message !== undefined && (
          <Text variant="detail" color="warningText">
            {message}
          </Text>
        )}
      </View>
      {action && <TextButton {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
