import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import type { Place } from '../../../core/places/place';
import { useFormatter, useRules } from '../../../state/hooks';
import { useRuntime } from '../../../state/RuntimeProvider';
import { deletePlace } from '../../../state/userData/deletePlace';
import { closeScreen } from '../../components/navigation';
import { DestructiveButton } from '../DestructiveButton';

/** Deletes a saved place. My location is turned off instead, which keeps its rules. */
export function RemovePlaceButton({ place }: { place: Place }): ReactNode {
  const runtime = useRuntime();
  const { t } = useFormatter();
  const ruleCount = useRules(place.id).length;

  function removePlace(): void {
    closeScreen();
    if (place.isMyLocation) runtime.myLocation.disable();
    else deletePlace(runtime, place);
  }

  if (place.isMyLocation) {
    const question = {
      title: t('alerts.detail.turnOffTitle'),
      message: t('alerts.detail.turnOffMessage'),
      confirmLabel: t('alerts.detail.turnOffConfirm'),
    };
    return (
      <DestructiveButton
        icon={GpsSlashIcon}
        label={t('alerts.detail.turnOff')}
        question={question}
        onConfirm={removePlace}
      />
    );
  }
  const question = {
    title: t('alerts.detail.deleteTitle', { place: place.name }),
    message: t('alerts.detail.deleteMessage', { count: ruleCount }),
    confirmLabel: t('common.delete'),
  };
  return (
    <DestructiveButton
      icon={TrashIcon}
      label={t('alerts.detail.delete')}
      question={question}
      onConfirm={removePlace}
    />
  );
}
