import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { formatPlaceName } from '../../core/places/place';
import { useFormatter, usePlaces } from '../../state/hooks';
import { StackScreen } from '../components/StackScreen';
import { UnknownLinkScreen } from '../shell/UnknownLinkScreen';
import { DeliveryBanners } from './detail/DeliveryBanners';
import { PlaceNameCard } from './detail/PlaceNameCard';
import { RemovePlaceButton } from './detail/RemovePlaceButton';
import { RuleList } from './detail/RuleList';
import { useRouteItem } from './useRouteItem';

export function PlaceDetailScreen(): ReactNode {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const formatter = useFormatter();
  const place = useRouteItem(usePlaces(), placeId);
  if (!place) return <UnknownLinkScreen />;
  return (
    <StackScreen key={place.id} title={formatPlaceName(place, formatter)}>
      <DeliveryBanners place={place} />
      <PlaceNameCard place={place} />
      <RuleList place={place} />
      <RemovePlaceButton place={place} />
    </StackScreen>
  );
}
