import type { ReactNode } from 'react';
import { NoPlacesScreen } from '../places/NoPlacesScreen';

export function DataSourcesScreen(): ReactNode {
  return <NoPlacesScreen title="Nieselo" />;
}
