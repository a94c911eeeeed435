import type { ReactNode } from 'react';
import { useFormatter } from '../../state/hooks';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';

interface ConfirmationDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmationDialogProps): ReactNode {
  const { t } = useFormatter();
  return (
    <Dialog title={title} message={message} onDismiss={onCancel}>
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
    </Dialog>
  );
}
