import type { ReactNode } from 'react';
import { AppRoot } from './AppRoot';
import { DamagedDataDialog } from './DamagedDataDialog';
import { RootStack } from './RootStack';

export function RootLayout(): ReactNode {
  return (
    <AppRoot>
      <RootStack />
      <DamagedDataDialog />
    </AppRoot>
  );
}
