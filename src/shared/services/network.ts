export interface NetworkService {
  /** Whether the phone has a network. The server may be unreachable nonetheless. */
  isOnline(): boolean;
  /** Calls `listener` after a change. Returns the function that unsubscribes it. */
  subscribe(listener: () => void): () => void;
}
