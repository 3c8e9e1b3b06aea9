import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlayingIndicator, type Track, usePlayback, useTrackStatus } from '@/features/playback';
import { playHaptic } from '@/shared/lib/haptics';
import { createThemedStyles, pastels, radii, spacing } from '@/shared/theme';
import { Button, Icon, PressableScale, Sheet, Text } from '@/shared/ui';

import { useFilterLabel } from '../hooks/use-filter-label';
import { usePreviewTrack } from '../hooks/use-preview-track';
import { VOICE_FILTERS, type VoiceFilter } from '../lib/signal/voice-filters';
import type { VoiceDraft } from '../lib/voice-drafts';
import { FILTER_ICONS } from './filter-icons';

const FILTER_TINTS: Record<VoiceFilter, string> = {
  none: pastels.sky,
  robot: pastels.butter,
  chipmunk: pastels.peach,
  deep: pastels.lilac,
  echo: pastels.mint,
  radio: pastels.rose,
};

type FilterPickerSheetProps = {
  visible: boolean;
  selectedFilter: VoiceFilter;
  /** Previews the filters on this recording instead of the sample voice. */
  draft?: VoiceDraft | null;
  onSelect: (filter: VoiceFilter) => void;
  onClose: () => void;
};

export function FilterPickerSheet({ visible, ...props }: FilterPickerSheetProps) {
  return visible ? <PresentedFilterPicker {...props} /> : null;
}

function PresentedFilterPicker({
  selectedFilter,
  draft = null,
  onSelect,
  onClose,
}: Omit<FilterPickerSheetProps, 'visible'>) {
  const { t } = useTranslation('recording');
  const styles = useStyles();
  const getFilterLabel = useFilterLabel();
  const getPreviewTrack = usePreviewTrack(draft);
  const [checkedFilter, setCheckedFilter] = useState(selectedFilter);

  function confirmFilter(): void {
    onSelect(checkedFilter);
    onClose();
  }

  const confirmLabel =
    checkedFilter === 'none'
      ? t('picker.useNone')
      : t('picker.use', { filter: getFilterLabel(checkedFilter) });

  return (
    <Sheet
      visible
      title={t('picker.title')}
      subtitle={t(draft ? 'picker.draftSubtitle' : 'picker.subtitle')}
      footer={<Button label={confirmLabel} onPress={confirmFilter} />}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t('picker.title')} style={styles.grid}>
        {VOICE_FILTERS.map((filter) => (
          <FilterCard
            key={filter}
            filter={filter}
            previewTrack={getPreviewTrack(filter)}
            isChecked={filter === checkedFilter}
            onCheck={() => setCheckedFilter(filter)}
          />
        ))}
      </View>
    </Sheet>
  );
}

type FilterCardProps = {
  filter: VoiceFilter;
  previewTrack: Track;
  isChecked: boolean;
  onCheck: () => void;
};

function FilterCard({ filter, previewTrack, isChecked, onCheck }: FilterCardProps) {
  const styles = useStyles();
  const playback = usePlayback();
  const label = useFilterLabel()(filter);
  const isPlaying = useTrackStatus(previewTrack.id) === 'playing';

  function checkFilter(): void {
    playHaptic('selection');
    onCheck();
    playback.toggle(previewTrack);
  }

  return (
    <PressableScale
      role="radio"
      aria-label={label}
      aria-checked={isChecked}
      style={[styles.card, isChecked && styles.checkedCard]}
      onPress={checkFilter}
    >
      <View style={[styles.disc, { backgroundColor: FILTER_TINTS[filter] }]}>
        {isPlaying ? (
          <PlayingIndicator size={24} color="onAccent" />
        ) : (
          <Icon icon={FILTER_ICONS[filter]} size={24} color="onAccent" />
        )}
      </View>
      <Text variant="secondary" weight="bold" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.row },
  card: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 4,
    paddingVertical: 13,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  checkedCard: { borderColor: colors.text },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 54,
    height: 54,
    borderRadius: radii.pill,
  },
}));
