import type { ReactNode } from 'react';
import { NoPlacesScreen } from '../places/NoPlacesScreen';

export function SearchScreen(): ReactNode {
  return <NoPlacesScreen title="Nieselo" />;
}
