import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FilterPickerSheet,
  useFilterLabel,
  useVoiceDraft,
  type VoiceFilter,
} from '@/features/recording';
import { Chip } from '@/shared/ui';

type FilterChipProps = {
  conversationId: string;
  filter: VoiceFilter;
  onSelect: (filter: VoiceFilter) => void;
};

export function FilterChip({ conversationId, filter, onSelect }: FilterChipProps) {
  const { t } = useTranslation('composer');
  const filterLabel = useFilterLabel()(filter);
  const draft = useVoiceDraft(conversationId);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      <Chip
        icon={WandSparkles}
        label={filter === 'none' ? t('filter') : filterLabel}
        aria-label={t('filterLabel', { filter: filterLabel })}
        onPress={() => setIsPickerVisible(true)}
      />
      <FilterPickerSheet
        visible={isPickerVisible}
        selectedFilter={filter}
        draft={draft}
        onSelect={onSelect}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
