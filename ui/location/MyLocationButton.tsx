import type { ReactNode } from 'react';
import { useFormatter } from '../../state/hooks';
import { useEnableMyLocation } from '../../state/location/useEnableMyLocation';
import { Button, type ButtonVariant } from '../components/Button';
import { LocationArrowIcon } from './LocationArrowIcon';
import { LocationProblemDialog } from './LocationProblemDialog';

/** "Use my location", with its progress and its failures. */
export function MyLocationButton({ variant }: { variant: ButtonVariant }): ReactNode {
  const { t } = useFormatter();
  const flow = useEnableMyLocation();
  return (
    <>
      <Button
        variant={variant}
        icon={LocationArrowIcon}
        label={t(flow.isLocating ? 'location.locating' : 'common.useMyLocation')}
        isBusy={flow.isLocating}
        onPress={flow.startAttempt}
      />
      <LocationProblemDialog flow={flow} />
    </>
  );
}
