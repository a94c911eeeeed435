import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { useFormatter, useSession } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { IconTile } from '../components/IconTile';

export function DamagedDataDialog(): ReactNode {
  const { session } = useRuntime();
  const { t } = useFormatter();
  const hasDamagedData = useSession((state) => state.hasDamagedData);
  if (!hasDamagedData) return null;

  const dismissDialog = (): void => session.setState({ hasDamagedData: false });
  return (
    <Dialog
      graphic={<IconTile icon={WarningIcon} color="warningText" size={64} />}
      title={t('common.damagedData.title')}
      message={t('common.damagedData.message')}
      onDismiss={dismissDialog}
    >
      <Button label={t('common.ok')} onPress={dismissDialog} />
    </Dialog>
  );
}
