import { GpsIcon } from 'phosphor-react-native/src/icons/Gps';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import type { ReactNode } from 'react';
import { useFormatter } from '../../state/hooks';
import type { EnableMyLocationFlow } from '../../state/location/useEnableMyLocation';
import { useRuntime } from '../../state/RuntimeProvider';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { IconTile } from '../components/IconTile';

/** Explains why the attempt of `flow` failed. Renders nothing without a problem. */
export function LocationProblemDialog({ flow }: { flow: EnableMyLocationFlow }): ReactNode {
  const { myLocation } = useRuntime();
  const { t } = useFormatter();
  const { problem, startAttempt, dismissProblem } = flow;
  if (!problem) return null;

  function openSettings(): void {
    dismissProblem();
    myLocation.openSettings();
  }

  const isTemporary = problem === 'noFix';
  return (
    <Dialog
      graphic={
        <IconTile icon={isTemporary ? GpsIcon : GpsSlashIcon} color="warningText" size={64} />
      }
      title={t(`location.problem.${problem}.title`)}
      message={t(`location.problem.${problem}.message`)}
      onDismiss={dismissProblem}
    >
      {isTemporary ? (
        <Button label={t('location.tryAgain')} onPress={startAttempt} />
      ) : (
        <Button label={t('common.openSettings')} onPress={openSettings} />
      )}
      <Button variant="secondary" label={t('location.notNow')} onPress={dismissProblem} />
    </Dialog>
  );
}
