import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import type { ReactNode } from 'react';
import { AppearanceProvider } from './AppearanceProvider';
import { MessageScreen } from './MessageScreen';

/** Replaces the root layout, so it provides the appearance itself. */
export function UnexpectedErrorScreen({ retry }: { retry: () => Promise<void> }): ReactNode {
  return (
    <AppearanceProvider>
      <MessageScreen
        icon={CloudWarningIcon}
        messageKey="unexpectedError"
        onAction={() => void retry()}
      />
    </AppearanceProvider>
  );
}
