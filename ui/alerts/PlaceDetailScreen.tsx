import type { ReactNode } from 'react';
import { NoPlacesScreen } from '../places/NoPlacesScreen';

export function PlaceDetailScreen(): ReactNode {
  return <NoPlacesScreen title="Nieselo" />;
}
