import { useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from '@/shared/lib/use-debounced-value';
import { useApi } from '@/shared/session';

import { getSearchQuery } from '../api/people-queries';
import { isSearchable, toSearchTerm } from '../lib/search';

const DEBOUNCE_MS = 250;

/** Searches for `text` after a pause in typing. The previous results stay until the next arrive. */
export function usePeopleSearch(text: string) {
  const term = useDebouncedValue(toSearchTerm(text), DEBOUNCE_MS);
  const query = useQuery({
    ...getSearchQuery(useApi(), term),
    enabled: isSearchable(term),
    // Results from before the field was cleared belong to another search.
    placeholderData: (results, previousQuery) =>
      term.startsWith(previousQuery?.queryKey.at(-1)?.slice(0, 2) ?? '') ? results : undefined,
  });
  return { query, isActive: isSearchable(toSearchTerm(text)) };
}
