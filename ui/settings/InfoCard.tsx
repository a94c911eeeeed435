import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Card } from '../components/Card';
import { IconTile } from '../components/IconTile';
import { Text } from '../components/Text';

interface InfoCardProps {
  icon: Icon;
  title: string;
  subtitle: string;
  body: string;
  children?: ReactNode;
}

/** A paragraph about one provider or recipient. */
export function InfoCard({ icon, title, subtitle, body, children }: InfoCardProps): ReactNode {
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} />
        <View style={styles.titles}>
          <Text role="heading" weight="bold">
            {title}
          </Text>
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        </View>
      </View>
      <Text variant="detail">{body}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.md },
  titles: { flex: 1 },
});
