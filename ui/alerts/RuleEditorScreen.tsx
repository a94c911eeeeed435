import type { ReactNode } from 'react';
import { NoPlacesScreen } from '../places/NoPlacesScreen';

export function RuleEditorScreen(): ReactNode {
  return <NoPlacesScreen title="Nieselo" />;
}
