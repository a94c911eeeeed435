import type { PropsWithChildren, ReactNode } from 'react';
import { Text } from '../components/Text';

/** The part of a row's subtitle that needs attention. */
export function WarningText({ children }: PropsWithChildren): ReactNode {
  return (
    <Text variant="label" color="warningText">
      {children}
    </Text>
  );
}
