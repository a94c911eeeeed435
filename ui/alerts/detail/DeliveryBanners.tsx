import { MapPinLineIcon } from 'phosphor-react-native/src/icons/MapPinLine';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Place } from '../../../core/places/place';
import { useDeliveryIssues } from '../../../state/alerts/useDeliveryIssues';
import { useFormatter, useRules, useSession } from '../../../state/hooks';
import { useNeedsBackgroundPermission } from '../../../state/location/useNeedsBackgroundPermission';
import { useRuntime } from '../../../state/RuntimeProvider';
import { Banner } from '../../components/Banner';
import { BackgroundLocationDialog } from '../../location/BackgroundLocationDialog';
import { DELIVERY_ISSUE_ICONS } from '../alertAppearance';

function NotificationsOffBanner(): ReactNode {
  const { alerts, services } = useRuntime();
  const { t } = useFormatter();
  const { permission, pushToken } = useStore(alerts.pushAccess);
  const isPushUnavailable = permission === 'granted' && pushToken === null;

  function enableNotifications(): void {
    if (permission === 'undetermined') void alerts.requestNotificationPermission();
    else void services.system.openSettings();
  }

  return (
    <Banner
      icon={DELIVERY_ISSUE_ICONS.notificationsOff}
      title={t('alerts.issue.notificationsOff')}
      message={t(
        isPushUnavailable ? 'alerts.banner.pushUnavailable' : 'alerts.banner.permissionMissing',
      )}
      action={
        isPushUnavailable
          ? undefined
          : { label: t('alerts.banner.turnOn'), onPress: enableNotifications }
      }
    />
  );
}

function NotSyncedBanner(): ReactNode {
  const { alerts } = useRuntime();
  const { t } = useFormatter();
  const isOnline = useSession((session) => session.isOnline);
  return (
    <Banner
      icon={DELIVERY_ISSUE_ICONS.notSynced}
      title={t('alerts.issue.notSynced')}
      message={t(isOnline ? 'alerts.banner.unreachable' : 'alerts.banner.offline')}
      action={
        isOnline ? { label: t('alerts.banner.retry'), onPress: alerts.syncRegistration } : undefined
      }
    />
  );
}

function BackgroundLocationBanner(): ReactNode {
  const { t } = useFormatter();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Banner
        icon={MapPinLineIcon}
        title={t('alerts.banner.backgroundLocation')}
        message={t('alerts.banner.backgroundLocationHint')}
        action={{ label: t('alerts.banner.allow'), onPress: () => setIsAsking(true) }}
      />
      {isAsking && <BackgroundLocationDialog onDone={() => setIsAsking(false)} />}
    </>
  );
}

/** Explains what keeps the alerts of `place` from working, and offers the remedy. */
export function DeliveryBanners({ place }: { place: Place }): ReactNode {
  const { placeIssues } = useDeliveryIssues(place);
  const needsBackgroundPermission = useNeedsBackgroundPermission();
  const hasEnabledRule = useRules(place.id).some((rule) => !rule.paused);
  return (
    <>
      {placeIssues.includes('notificationsOff') && <NotificationsOffBanner />}
      {placeIssues.includes('notSynced') && <NotSyncedBanner />}
      {place.isMyLocation && hasEnabledRule && needsBackgroundPermission && (
        <BackgroundLocationBanner />
      )}
    </>
  );
}
