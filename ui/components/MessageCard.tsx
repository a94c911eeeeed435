import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Card } from './Card';
import { Text } from './Text';

export interface MessageCardProps {
  /** An `IconTile` or an illustration. */
  graphic?: ReactNode;
  title: string;
  message: string;
  /** The buttons. */
  children?: ReactNode;
}

/** An empty state, an error or a question, with what to do next. */
export function MessageCard({ graphic, title, message, children }: MessageCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      {Boolean(graphic) && <View style={styles.graphic}>{graphic}</View>}
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      {Boolean(children) && <View style={styles.buttons}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: SPACING.sm, padding: SPACING.xl },
  graphic: { alignItems: 'center', marginBottom: SPACING.sm },
  buttons: { gap: SPACING.md, marginTop: SPACING.md },
});
