import type { ReactNode } from 'react';
import { NoPlacesScreen } from '../places/NoPlacesScreen';

export function HomeScreen(): ReactNode {
  return <NoPlacesScreen title="Nieselo" />;
}
