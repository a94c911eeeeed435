import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { PlaceCandidate } from '../../core/places/place';
import { useFormatter } from '../../state/hooks';
import { usePlaceSearch } from '../../state/search/usePlaceSearch';
import { RowGroup } from '../components/RowGroup';
import { Text } from '../components/Text';
import { SearchMessage } from './SearchMessage';
import { SearchResultRow } from './SearchResultRow';
import { SearchSkeleton } from './SearchSkeleton';

interface SearchResultsProps {
  query: string;
  onSelect: (candidate: PlaceCandidate) => void;
}

interface CandidateListProps extends SearchResultsProps {
  candidates: readonly PlaceCandidate[];
}

function CandidateList({ query, candidates, onSelect }: CandidateListProps): ReactNode {
  const { t } = useFormatter();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      t('search.resultCount', { count: candidates.length }),
    );
  }, [candidates, t]);

  return (
    <>
      <RowGroup>
        {candidates.map((candidate) => (
          <SearchResultRow
            key={candidate.geoId ?? `${candidate.name} ${candidate.lat} ${candidate.lon}`}
            candidate={candidate}
            query={query}
            onPress={() => onSelect(candidate)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="textSecondary" isCentered>
        {t('search.credit')}
      </Text>
    </>
  );
}

export function SearchResults({ query, onSelect }: SearchResultsProps): ReactNode {
  const { state, retrySearch } = usePlaceSearch(query);
  if (state.status === 'loading') return <SearchSkeleton />;
  if (state.status === 'failed')
    return <SearchMessage kind={state.failure} onRetry={retrySearch} />;
  if (state.candidates.length === 0) return <SearchMessage kind="noResults" query={state.query} />;
  return <CandidateList query={state.query} candidates={state.candidates} onSelect={onSelect} />;
}
