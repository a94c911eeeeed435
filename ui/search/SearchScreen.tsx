import { router } from 'expo-router';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useState, type ReactNode } from 'react';
import { MAX_PLACE_COUNT, type PlaceCandidate } from '../../core/places/place';
import { toSearchQuery } from '../../core/places/placeSearch';
import { useFormatter, useSession, useUserData } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { useIsSearching } from '../../state/search/usePlaceSearch';
import { savePlace, selectIsPlaceLimitReached } from '../../state/userData/placeActions';
import { Banner } from '../components/Banner';
import { StackScreen } from '../components/StackScreen';
import { SearchField } from './SearchField';
import { SearchMessage } from './SearchMessage';
import { SearchResults } from './SearchResults';
import { MyLocationSuggestion, QuerySuggestions } from './SearchSuggestions';

function openForecast(): void {
  router.dismissTo('/');
}

export function SearchScreen(): ReactNode {
  const runtime = useRuntime();
  const { t } = useFormatter();
  const isOnline = useSession((session) => session.isOnline);
  const isLimitReached = useUserData(selectIsPlaceLimitReached);
  const isSearching = useIsSearching();
  const [text, setText] = useState('');
  const query = toSearchQuery(text);

  function selectCandidate(candidate: PlaceCandidate): void {
    if (savePlace(runtime, candidate)) openForecast();
  }

  function renderContent(): ReactNode {
    if (!isOnline) return <SearchMessage kind="offline" />;
    if (query === null) return <QuerySuggestions onSelect={setText} />;
    return <SearchResults query={query} onSelect={selectCandidate} />;
  }

  return (
    <StackScreen isModal title={t('common.addPlace')}>
      <SearchField text={text} isSearching={isSearching} onChangeText={setText} />
      {isLimitReached && (
        <Banner
          icon={WarningIcon}
          title={t('places.limitReached', { limit: MAX_PLACE_COUNT })}
          message={t('places.limitAdvice')}
        />
      )}
      {query === null && <MyLocationSuggestion onEnabled={openForecast} />}
      {renderContent()}
    </StackScreen>
  );
}
