import type { ReactNode } from 'react';
import { NoPlacesScreen } from '../places/NoPlacesScreen';

export function OnboardingScreen(): ReactNode {
  return <NoPlacesScreen title="Nieselo" />;
}
