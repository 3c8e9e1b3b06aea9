import { useProfile } from '@/features/profile';
import type { VoiceFilter } from '@/features/recording';

import { useStoredState } from './use-stored-state';

type StoredSettings = { filter?: VoiceFilter; language?: string; isSpeakOn?: boolean };

/** A conversation's choices. The filter and language follow the profile until they differ. */
export function useComposerSettings(conversationId: string) {
  const { data: profile } = useProfile();
  const [stored = {}, store] = useStoredState<StoredSettings>(
    `composer.settings.${conversationId}`,
  );
  const defaultFilter = profile?.defaultFilter ?? 'none';
  const defaultLanguage = profile?.language ?? 'en';

  return {
    filter: stored.filter ?? defaultFilter,
    language: stored.language ?? defaultLanguage,
    isSpeakOn: stored.isSpeakOn ?? false,
    setFilter: (filter: VoiceFilter) =>
      store({ ...stored, filter: filter === defaultFilter ? undefined : filter }),
    setLanguage: (language: string) =>
      store({ ...stored, language: language === defaultLanguage ? undefined : language }),
    toggleSpeak: () => store({ ...stored, isSpeakOn: !stored.isSpeakOn }),
  };
}

export type ComposerSettings = ReturnType<typeof useComposerSettings>;
