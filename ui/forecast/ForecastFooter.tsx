import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Forecast } from '../../core/forecast/forecast';
import { useFormatter, useNow } from '../../state/hooks';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';

export function ForecastFooter({ forecast }: { forecast: Forecast }): ReactNode {
  const { t, formatDataAge } = useFormatter();
  const now = useNow();
  return (
    <Touchable role="link" onPress={() => router.navigate('/data-sources')} style={styles.footer}>
      <Text variant="caption" color="textSecondary" isCentered>
        {formatDataAge(now - forecast.fetchedAt)}
      </Text>
      <Text variant="caption" weight="semibold" color="primary" isCentered>
        {t('forecast.credits')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: 2 },
});
