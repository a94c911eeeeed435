import type { ReactNode } from 'react';
import { useFormatter } from '../../state/hooks';
import { Button } from './Button';
import { Dialog } from './Dialog';
import type { MessageCardProps } from './MessageCard';

interface ConfirmationDialogProps extends Omit<MessageCardProps, 'children'> {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmationDialog({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  ...cardProps
}: ConfirmationDialogProps): ReactNode {
  const { t } = useFormatter();
  return (
    <Dialog {...cardProps} onDismiss={onCancel}>
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
    </Dialog>
  );
}
