import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import type { ReactNode } from 'react';
import { getPermissionState } from '../../core/places/myLocation';
import { useFormatter, useSettings } from '../../state/hooks';
import { useEnableMyLocation } from '../../state/location/useEnableMyLocation';
import { useLocationStatus } from '../../state/location/useLocationStatus';
import { useRuntime } from '../../state/RuntimeProvider';
import { Switch } from '../components/Switch';
import { LocationArrowIcon } from '../location/LocationArrowIcon';
import { LocationProblemDialog } from '../location/LocationProblemDialog';
import { PermissionRow } from './PermissionRow';

export function LocationPermissionRow(): ReactNode {
  const { myLocation } = useRuntime();
  const { t } = useFormatter();
  const { myLocationEnabled } = useSettings();
  const { permission, isPending } = useLocationStatus();
  const flow = useEnableMyLocation();
  const state = permission ? getPermissionState(permission) : 'undetermined';
  const isBlocked = state === 'denied' || state === 'servicesOff';
  const isTurningOn = flow.isLocating && isPending;
  const settingsLink = { label: t('common.openSettings'), onPress: myLocation.openSettings };
  return (
    <>
      <PermissionRow
        icon={isBlocked ? GpsSlashIcon : LocationArrowIcon}
        title={t('common.myLocation')}
        status={isTurningOn ? t('location.locating') : t(`settings.location.${state}`)}
        hasProblem={isBlocked || state === 'approximate'}
        // The system settings list a permission only after the app has asked for it.
        action={state === 'undetermined' ? undefined : settingsLink}
        control={
          <Switch
            label={t('common.myLocation')}
            isOn={myLocationEnabled || isTurningOn}
            onChange={(isOn) => (isOn ? flow.startAttempt() : myLocation.disable())}
          />
        }
      />
      <LocationProblemDialog flow={flow} />
    </>
  );
}
