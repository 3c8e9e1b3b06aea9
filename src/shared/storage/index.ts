export {
  type AccountStores,
  clearStore,
  createRevocableStore,
  deleteAccountStores,
  openAccountStores,
} from './account-stores';
export { readJson, writeJson } from './json';
export { persistedQueryOptions, QueryPersister } from './query-persister';
