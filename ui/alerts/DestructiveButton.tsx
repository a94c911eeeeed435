import type { Icon } from 'phosphor-react-native';
import { useState, type ReactNode } from 'react';
import { Button } from '../components/Button';
import { ConfirmationDialog } from '../components/ConfirmationDialog';

interface DestructiveButtonProps {
  icon: Icon;
  label: string;
  question: { title: string; message: string; confirmLabel: string };
  onConfirm: () => void;
}

/** A button that asks `question` before it acts. */
export function DestructiveButton({
  icon,
  label,
  question,
  onConfirm,
}: DestructiveButtonProps): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button variant="dangerText" icon={icon} label={label} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmationDialog
          {...question}
          onCancel={() => setIsAsking(false)}
          onConfirm={() => {
            setIsAsking(false);
            onConfirm();
          }}
        />
      )}
    </>
  );
}
