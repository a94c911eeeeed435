import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { AlertPush } from '../../core/alerts/alertPush';
import { formatAlertNotification } from '../../core/alerts/notificationText';
import { useFormatter, usePlaces } from '../../state/hooks';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme';
import { Card } from '../../ui/components/Card';
import { IconButton } from '../../ui/components/IconButton';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';

interface PushBannerProps {
  push: AlertPush;
  onTap: (push: AlertPush) => void;
  onDismiss: (push: AlertPush) => void;
}

/** Stands in for the system's notification banner. */
export function PushBanner({ push, onTap, onDismiss }: PushBannerProps): ReactNode {
  const formatter = useFormatter();
  const place = usePlaces().find(({ id }) => id === push.placeId);
  if (!place) return null;

  const { title, body } = formatAlertNotification(push, place, formatter);
  return (
    <Card color="surfaceFloating" style={styles.banner}>
      <Touchable
        aria-label={`Notification: ${title}`}
        onPress={() => onTap(push)}
        style={styles.content}
      >
        <Image source={require('../../assets/icons/icon.png')} style={styles.icon} />
        <View style={styles.texts}>
          <Text weight="bold">{title}</Text>
          <Text variant="detail">{body}</Text>
        </View>
      </Touchable>
      <IconButton
        icon={XIcon}
        label="Dismiss notification"
        color="surfaceFloating"
        onPress={() => onDismiss(push)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  icon: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: RADIUS.tile },
  texts: { flex: 1 },
});
