import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';
import { deleteAllData } from '../../state/deleteAllData';
import { useFormatter, useSession } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { IconTile } from '../components/IconTile';
import { Row } from '../components/Row';

/** After the deletion, the tabs redirect to onboarding. */
export function DeleteAllDataRow(): ReactNode {
  const runtime = useRuntime();
  const { t } = useFormatter();
  const isOnline = useSession((session) => session.isOnline);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  function confirmDeletion(): void {
    closeDialog();
    void deleteAllData(runtime);
  }

  return (
    <>
      <Row
        icon={TrashIcon}
        iconColor="danger"
        title={t('settings.deleteAll.action')}
        titleColor="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          graphic={<IconTile icon={TrashIcon} color="danger" size={64} />}
          title={t('settings.deleteAll.title')}
          message={t(isOnline ? 'settings.deleteAll.message' : 'settings.deleteAll.offlineMessage')}
          onDismiss={closeDialog}
        >
          <Button
            variant="danger"
            label={t('settings.deleteAll.confirm')}
            onPress={confirmDeletion}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
