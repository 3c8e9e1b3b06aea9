import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

import type { KeyValueStore } from '@/shared/services/storage';

import { readJson } from './json';

/** Increment when the shape of a persisted query changes: older entries are then discarded. */
export const CACHE_VERSION = 1;
export const MAX_CACHE_CHARACTERS = 3_000_000;
const WRITE_DELAY_MS = 1000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the query for offline starts. A function selects the part of the data to keep. */
      persist?: true | ((data: never) => unknown);
      /** The query is evicted only after all others. */
      isEssential?: boolean;
      /** A sync class keeps the query current, so a reconnect does not refetch it. */
      isSynced?: boolean;
    };
  }
}

/** Spread into a query's options to keep its data for offline starts. */
export const persistedQueryOptions = { meta: { persist: true }, gcTime: Infinity } as const;

interface CacheEntry {
  version: number;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
  isEssential: boolean;
}

type EntryInfo = Pick<CacheEntry, 'updatedAt' | 'isEssential'> & { characterCount: number };

/** Stores each query under its own key, so that a change serializes only that query. */
export class QueryPersister {
  private readonly entries = new Map<string, EntryInfo>();
  private readonly changedHashes = new Set<string>();
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly store: KeyValueStore,
  ) {}

  /** Restores the cache synchronously, then persists changes until the result is called. */
  start(): () => void {
    this.store.getAllKeys().forEach((queryHash) => this.restoreQuery(queryHash));

    const unsubscribe = this.queryClient.getQueryCache().subscribe((event) => {
      const { queryHash } = event.query;
      if (event.type === 'removed') this.removeEntry(queryHash);
      if (event.type === 'updated' && ['success', 'setState'].includes(event.action.type)) {
        this.changedHashes.add(queryHash);
        this.timer ??= setTimeout(() => this.flush(), WRITE_DELAY_MS);
      }
    });
    return () => {
      unsubscribe();
      this.flush();
    };
  }

  flush(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    for (const queryHash of this.changedHashes) {
      const query = this.queryClient.getQueryCache().get(queryHash);
      if (query) this.writeQuery(query);
    }
    this.changedHashes.clear();
    this.evictEntries();
  }

  private restoreQuery(queryHash: string): void {
    const entry = readJson<CacheEntry>(this.store, queryHash);
    if (entry?.version !== CACHE_VERSION) {
      this.store.remove(queryHash);
      return;
    }
    const { queryKey, data, updatedAt, isEssential } = entry;
    const characterCount = this.store.getString(queryHash)?.length ?? 0;
    this.entries.set(queryHash, { updatedAt, isEssential, characterCount });
    this.queryClient
      .getQueryCache()
      .build(this.queryClient, { queryKey, gcTime: Infinity })
      .setData(data, { updatedAt, manual: true });
  }

  private writeQuery({ queryHash, queryKey, state, meta }: Query): void {
    // A query that no component has observed yet has only the defaults of its key.
    const { persist, isEssential = false } =
      meta ?? this.queryClient.getQueryDefaults(queryKey).meta ?? {};
    if (!persist || state.data === undefined) {
      this.removeEntry(queryHash);
      return;
    }
    const data = persist === true ? state.data : persist(state.data as never);
    const updatedAt = state.dataUpdatedAt;
    const entry: CacheEntry = { version: CACHE_VERSION, queryKey, data, updatedAt, isEssential };
    const text = JSON.stringify(entry);
    this.store.set(queryHash, text);
    this.entries.set(queryHash, { updatedAt, isEssential, characterCount: text.length });
  }

  private removeEntry(queryHash: string): void {
    if (this.entries.delete(queryHash)) this.store.remove(queryHash);
  }

  /** Removes the least recently updated entries that exceed `MAX_CACHE_CHARACTERS`. */
  private evictEntries(): void {
    const entriesByPriority = [...this.entries].sort(
      ([, a], [, b]) => Number(b.isEssential) - Number(a.isEssential) || b.updatedAt - a.updatedAt,
    );
    let totalCharacters = 0;
    for (const [queryHash, { characterCount }] of entriesByPriority) {
      if (totalCharacters + characterCount > MAX_CACHE_CHARACTERS) this.removeEntry(queryHash);
      else totalCharacters += characterCount;
    }
  }
}
