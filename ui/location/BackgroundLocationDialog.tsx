import { MapPinLineIcon } from 'phosphor-react-native/src/icons/MapPinLine';
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import { useState, type ReactNode } from 'react';
import { useFormatter } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { IconTile } from '../components/IconTile';

/** Explains background access, then asks for it. `onDone` is called whatever the answer. */
export function BackgroundLocationDialog({ onDone }: { onDone: () => void }): ReactNode {
  const { myLocation, services } = useRuntime();
  const { t } = useFormatter();
  const [step, setStep] = useState<'explanation' | 'prompt' | 'declined'>('explanation');
  const isDeclined = step === 'declined';
  const messageKey = isDeclined ? 'declined' : 'explanation';

  async function requestAccess(): Promise<void> {
    setStep('prompt');
    // After one refusal the system shows no prompt, which leaves only its settings.
    if (await myLocation.requestBackgroundAccess()) onDone();
    else setStep('declined');
  }

  function openSettings(): void {
    void services.system.openSettings();
    onDone();
  }

  return (
    <Dialog
      graphic={<IconTile icon={isDeclined ? MapPinLineIcon : PathIcon} size={64} />}
      title={t(`location.background.${messageKey}.title`)}
      message={t(`location.background.${messageKey}.message`)}
      onDismiss={onDone}
    >
      <Button
        label={t(`location.background.${messageKey}.action`)}
        isBusy={step === 'prompt'}
        onPress={isDeclined ? openSettings : () => void requestAccess()}
      />
      <Button
        variant="secondary"
        label={t('location.notNow')}
        isDisabled={step === 'prompt'}
        onPress={onDone}
      />
    </Dialog>
  );
}
