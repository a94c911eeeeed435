import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';
import { deleteAllData } from '../../state/deleteAllData';
import { useFormatter, useSession } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { ConfirmationDialog } from '../components/ConfirmationDialog';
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
        <ConfirmationDialog
          graphic={<IconTile icon={TrashIcon} color="danger" size={64} />}
          title={t('settings.deleteAll.title')}
          message={t(isOnline ? 'settings.deleteAll.message' : 'settings.deleteAll.offlineMessage')}
          confirmLabel={t('settings.deleteAll.confirm')}
          onConfirm={confirmDeletion}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
