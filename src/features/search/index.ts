export { MAX_QUERY_LENGTH, useMessageSearch } from './hooks/use-message-search';
export { SearchResultCard } from './ui/search-result-card';
