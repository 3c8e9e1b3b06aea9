import { useCallback, useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 250;

/** Returns the whole seconds until `deadline` (epoch ms), and 0 once it has passed. */
export function useCountdown(deadline: number): number {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const interval = setInterval(() => {
        onChange();
        if (Date.now() >= deadline) clearInterval(interval);
      }, POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    },
    [deadline],
  );
  return useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil((deadline - Date.now()) / 1000)),
  );
}
