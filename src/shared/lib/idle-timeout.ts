export interface IdleTimeout {
  /** Restarts the timeout, unless it was cleared. */
  restart: () => void;
  clear: () => void;
}

/** Calls `onTimeout` once `timeoutMs` pass without a `restart`. */
export function startIdleTimeout(onTimeout: () => void, timeoutMs: number): IdleTimeout {
  let timer: ReturnType<typeof setTimeout> | null = setTimeout(onTimeout, timeoutMs);
  return {
    restart() {
      if (timer === null) return;
      clearTimeout(timer);
      timer = setTimeout(onTimeout, timeoutMs);
    },
    clear() {
      if (timer !== null) clearTimeout(timer);
      timer = null;
    },
  };
}
