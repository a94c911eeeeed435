import type { ReactNode } from 'react';
import { NoPlacesScreen } from '../places/NoPlacesScreen';

export function ForecastLinkScreen(): ReactNode {
  return <NoPlacesScreen title="Nieselo" />;
}
