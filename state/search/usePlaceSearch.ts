import { keepPreviousData, useIsFetching, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { RequestError } from '../../core/http/requestError';
import type { PlaceCandidate } from '../../core/places/place';
import { useFormatter } from '../hooks';
import { useRuntime } from '../RuntimeProvider';

const DEBOUNCE_MS = 400;
const SEARCH_QUERY_SCOPE = 'placeSearch';

type SearchFailure = 'offline' | 'rateLimited' | 'serviceError';

type SearchState =
  | { status: 'loading' }
  | { status: 'failed'; failure: SearchFailure }
  /** `query` is the one that `candidates` answer; it can be older than the typed text. */
  | { status: 'answered'; query: string; candidates: PlaceCandidate[] };

interface PlaceSearch {
  state: SearchState;
  retrySearch: () => void;
}

/** Empty until `query` has been unchanged for `DEBOUNCE_MS` once. */
function useDebouncedQuery(query: string): string {
  const [debouncedQuery, setDebouncedQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);
  return debouncedQuery;
}

function classifyError(error: Error): SearchFailure {
  const kind = error instanceof RequestError ? error.kind : null;
  if (kind === 'network') return 'offline';
  return kind === 'rateLimited' ? 'rateLimited' : 'serviceError';
}

/** Each query has its own cache entry, so a late reply cannot replace that of a newer query. */
export function usePlaceSearch(typedQuery: string): PlaceSearch {
  const { geoNames } = useRuntime().providers;
  const { language, regionCode: countryBias } = useFormatter().locale;
  const query = useDebouncedQuery(typedQuery);

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: [SEARCH_QUERY_SCOPE, language, countryBias, query],
    queryFn: async ({ signal }) => ({
      query,
      candidates: await geoNames.searchPlaces({ query, language, countryBias, signal }),
    }),
    enabled: query !== '',
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });

  function getState(): SearchState {
    const isOutdated = isFetching || query !== typedQuery;
    if (error && !isOutdated) return { status: 'failed', failure: classifyError(error) };
    if (!data || (isOutdated && data.candidates.length === 0)) return { status: 'loading' };
    return { status: 'answered', ...data };
  }

  return { state: getState(), retrySearch: () => void refetch() };
}

export function useIsSearching(): boolean {
  return useIsFetching({ queryKey: [SEARCH_QUERY_SCOPE] }) > 0;
}
