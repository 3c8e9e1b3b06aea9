import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MiniPlayer } from '@/features/playback';
import { MAX_QUERY_LENGTH } from '@/features/search';
import { useDebouncedValue } from '@/shared/lib/use-debounced-value';
import { BackHeader, Screen, SearchField } from '@/shared/ui';

import { SearchResults } from './search-results';

const DEBOUNCE_MS = 250;

export function SearchPage() {
  const { t } = useTranslation('search');
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), DEBOUNCE_MS);
  return (
    <Screen>
      <BackHeader>
        <SearchField
          autoFocus
          value={text}
          placeholder={t('placeholder')}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={setText}
        />
      </BackHeader>
      <SearchResults query={query} />
      {/* Below the list, so that playing a result does not move it. */}
      <MiniPlayer />
    </Screen>
  );
}
