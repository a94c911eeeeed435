import type { ReactNode } from 'react';
import { useCurrentPlace, useFormatter } from '../../state/hooks';
import { NoPlacesScreen } from '../places/NoPlacesScreen';
import { PlaceRadar } from './PlaceRadar';

export function RadarScreen(): ReactNode {
  const { t } = useFormatter();
  const place = useCurrentPlace();
  return place ? <PlaceRadar place={place} /> : <NoPlacesScreen title={t('common.tabs.radar')} />;
}
