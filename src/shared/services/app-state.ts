export interface AppStateService {
  isForeground(): boolean;
  /** Calls `listener` after a change. Returns the function that unsubscribes it. */
  subscribe(listener: () => void): () => void;
}
