import { useMemo } from 'react';

import { useProfile } from '@/features/profile';
import { useAccount } from '@/shared/session';

import type { Viewer } from '../lib/display-text';

/** Until the profile has loaded, messages are shown untranslated. */
export function useViewer(): Viewer {
  const { accountId } = useAccount();
  const { language = 'en', autoTranslate = false } = useProfile().data ?? {};
  return useMemo(
    () => ({ id: accountId, language, autoTranslate }),
    [accountId, language, autoTranslate],
  );
}
