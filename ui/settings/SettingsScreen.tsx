import type { ReactNode } from 'react';
import { NoPlacesScreen } from '../places/NoPlacesScreen';

export function SettingsScreen(): ReactNode {
  return <NoPlacesScreen title="Nieselo" />;
}
