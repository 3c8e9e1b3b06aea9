import { useCallback, useState } from 'react';

import { useAccount } from '@/shared/session';
import { readJson, writeJson } from '@/shared/storage';

/** State that is written to the account's storage on each change. `key` must not change. */
export function useStoredState<T>(key: string): [T | undefined, (value: T | undefined) => void] {
  const { storage } = useAccount();
  const [value, setValue] = useState(() => readJson<T>(storage, key));

  const storeValue = useCallback(
    (nextValue: T | undefined) => {
      if (nextValue === undefined) storage.remove(key);
      else writeJson(storage, key, nextValue);
      setValue(nextValue);
    },
    [storage, key],
  );

  return [value, storeValue];
}
