import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ALERT_TYPES } from '../../../core/alerts/rule';
import { useFormatter } from '../../../state/hooks';
import { SPACING } from '../../../theme';
import { ALERT_TYPE_ICONS } from '../../components/alertTypeIcons';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { ALERT_TYPE_COLORS } from '../alertAppearance';

export function NoRulesMessage(): ReactNode {
  const { t } = useFormatter();
  return (
    <View style={styles.message}>
      <View style={styles.icons}>
        {ALERT_TYPES.map((type) => (
          <IconTile key={type} icon={ALERT_TYPE_ICONS[type]} color={ALERT_TYPE_COLORS[type]} />
        ))}
      </View>
      <Text variant="reading" isCentered>
        {t('alerts.detail.emptyTitle')}
      </Text>
      <Text color="textSecondary" isCentered>
        {t('alerts.detail.emptyMessage')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.xl },
  icons: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.md },
});
