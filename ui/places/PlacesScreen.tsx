import type { ReactNode } from 'react';
import { NoPlacesScreen } from '../places/NoPlacesScreen';

export function PlacesScreen(): ReactNode {
  return <NoPlacesScreen title="Nieselo" />;
}
