import { router, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useFormatter } from '../../state/hooks';
import { ConfirmationDialog } from '../components/ConfirmationDialog';

/** Asks before the screen closes with unsaved input, whether by button, swipe or Android's back. */
export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }): ReactNode {
  const navigation = useNavigation();
  const { t } = useFormatter();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    // A tapped notification opens an empty link route above this screen, which would hide it.
    if (!navigation.isFocused()) router.back();
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmationDialog
      title={t('alerts.discard.title')}
      message={t('alerts.discard.message')}
      confirmLabel={t('alerts.discard.confirm')}
      cancelLabel={t('alerts.discard.cancel')}
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
