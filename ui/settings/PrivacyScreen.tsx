import type { ReactNode } from 'react';
import { NoPlacesScreen } from '../places/NoPlacesScreen';

export function PrivacyScreen(): ReactNode {
  return <NoPlacesScreen title="Nieselo" />;
}
