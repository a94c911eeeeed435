import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_PLACE_COUNT, type Place } from '../../core/places/place';
import { useFormatter, usePlaces, useUserData } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { checkPlaceLimit, selectIsPlaceLimitReached } from '../../state/userData/placeActions';
import { CARD_GAP } from '../../theme';
import { openPlaceDetail } from '../alerts/alertRoutes';
import { IconButton } from '../components/IconButton';
import { ScreenFocusProvider } from '../components/ScreenFocusProvider';
import { TabScreen } from '../components/TabScreen';
import { Text } from '../components/Text';
import { useMeasuredSize } from '../components/useMeasuredSize';
import { LocationHint } from '../location/LocationHint';
import { PlaceRow } from './list/PlaceRow';
import { usePlaceReorder } from './list/usePlaceReorder';
import { NoPlacesScreen } from './NoPlacesScreen';

/** Enough to fill a phone's screen. */
const INITIAL_ROW_COUNT = 7;

function AddPlaceButton(): ReactNode {
  const runtime = useRuntime();
  const { t } = useFormatter();
  function openSearch(): void {
    if (checkPlaceLimit(runtime)) router.navigate('/search');
  }
  return (
    <IconButton icon={PlusIcon} color="primary" label={t('common.addPlace')} onPress={openSearch} />
  );
}

function ListFooter({ canReorder }: { canReorder: boolean }): ReactNode {
  const { t } = useFormatter();
  const isLimitReached = useUserData(selectIsPlaceLimitReached);
  return (
    <View>
      {isLimitReached && (
        <Text variant="label" isCentered>
          {t('places.limitReached', { limit: MAX_PLACE_COUNT })}
        </Text>
      )}
      <Text variant="caption" color="textSecondary" isCentered>
        {t(canReorder ? 'places.gestureHint' : 'places.swipeHint')}
      </Text>
    </View>
  );
}

function PlaceListScreen({ places }: { places: readonly Place[] }): ReactNode {
  const { t } = useFormatter();
  const reorder = usePlaceReorder(places);
  const { width, onLayout } = useMeasuredSize();
  const [openPlaceId, setOpenPlaceId] = useState<string | null>(null);
  // The first rows appear at once; the rest follows in a background render.
  const hasAllRows = useDeferredValue(true, places.length <= INITIAL_ROW_COUNT);
  const renderedPlaces = hasAllRows ? places : places.slice(0, INITIAL_ROW_COUNT);

  /** While a row is swiped open, a press anywhere in the list only closes it. */
  function handleRowPress(place: Place): void {
    if (openPlaceId === null) openPlaceDetail(place.id);
    else setOpenPlaceId(null);
  }

  return (
    <TabScreen
      {...reorder.tracker.scrollViewProps}
      title={t('common.tabs.places')}
      action={<AddPlaceButton />}
      scrollEnabled={reorder.draggedPlaceId === undefined}
      onScrollBeginDrag={() => setOpenPlaceId(null)}
    >
      <LocationHint />
      <View
        role="list"
        testID="place-list"
        style={{ height: reorder.listHeight - CARD_GAP }}
        onLayout={onLayout}
      >
        {renderedPlaces.map((place) => (
          <PlaceRow
            key={place.id}
            place={place}
            reorder={reorder}
            rowWidth={width}
            isOpen={place.id === openPlaceId}
            onOpenChange={(isOpen) => setOpenPlaceId(isOpen ? place.id : null)}
            onPress={() => handleRowPress(place)}
          />
        ))}
      </View>
      <ListFooter canReorder={places.some((place) => reorder.canMove(place, 1))} />
    </TabScreen>
  );
}

function PlacesContent(): ReactNode {
  const { t } = useFormatter();
  const places = usePlaces();
  if (places.length === 0) return <NoPlacesScreen title={t('common.tabs.places')} />;
  return <PlaceListScreen places={places} />;
}

/** Has its own provider, because the hooks above the one in `TabScreen` render every row. */
export function PlacesScreen(): ReactNode {
  return (
    <ScreenFocusProvider>
      <PlacesContent />
    </ScreenFocusProvider>
  );
}
