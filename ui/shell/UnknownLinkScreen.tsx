import { router } from 'expo-router';
import { SignpostIcon } from 'phosphor-react-native/src/icons/Signpost';
import type { ReactNode } from 'react';
import { MessageScreen } from './MessageScreen';

export function UnknownLinkScreen(): ReactNode {
  return (
    <MessageScreen
      icon={SignpostIcon}
      messageKey="unknownLink"
      onAction={() => router.dismissTo('/')}
    />
  );
}
