import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import type { ReactNode } from 'react';
import { useFormatter } from '../../state/hooks';
import { useNotificationPermission } from '../../state/push/useNotificationPermission';
import { useRuntime } from '../../state/RuntimeProvider';
import { PermissionRow } from './PermissionRow';

export function NotificationPermissionRow(): ReactNode {
  const { alerts, services } = useRuntime();
  const { t } = useFormatter();
  const permission = useNotificationPermission();
  const isDenied = permission === 'denied';
  const action =
    permission === 'undetermined'
      ? { label: t('settings.notifications.allow'), onPress: alerts.requestNotificationPermission }
      : { label: t('common.openSettings'), onPress: services.system.openSettings };
  return (
    <PermissionRow
      icon={isDenied ? BellSlashIcon : BellIcon}
      title={t(`settings.notifications.${permission}.title`)}
      status={t(`settings.notifications.${permission}.status`)}
      hasProblem={isDenied}
      action={action}
    />
  );
}
