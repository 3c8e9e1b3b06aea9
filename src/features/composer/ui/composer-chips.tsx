import CircleStop from 'lucide-react-native/icons/circle-stop';
import Speech from 'lucide-react-native/icons/speech';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { playHaptic } from '@/shared/lib/haptics';
import { Chip } from '@/shared/ui';

import type { ComposerSettings } from '../hooks/use-composer-settings';
import { FilterChip } from './filter-chip';
import { LanguageControl } from './language-control';

type ComposerChipsProps = {
  conversationId: string;
  mode: 'text' | 'locked' | 'draft';
  settings: ComposerSettings;
  callChip: ReactNode;
  onStopRecording: () => void;
};

export function ComposerChips(props: ComposerChipsProps) {
  const { conversationId, mode, settings, callChip, onStopRecording } = props;
  const { t } = useTranslation('composer');

  function toggleSpeak(): void {
    playHaptic('selection');
    settings.toggleSpeak();
  }

  return (
    <View style={styles.chips}>
      {mode !== 'locked' && (
        <FilterChip
          conversationId={conversationId}
          filter={settings.filter}
          onSelect={settings.setFilter}
        />
      )}
      {mode === 'text' ? (
        <Chip
          icon={Speech}
          label={t('speak')}
          accessibilityHint={t('speakHint')}
          selected={settings.isSpeakOn}
          onPress={toggleSpeak}
        />
      ) : (
        <LanguageControl
          variant="chip"
          language={settings.language}
          onSelect={settings.setLanguage}
        />
      )}
      <View style={styles.trailing}>
        {mode === 'text' && callChip}
        {mode === 'locked' && (
          <Chip
            icon={CircleStop}
            label={t('stop')}
            aria-label={t('stopLabel')}
            onPress={onStopRecording}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  trailing: { flexDirection: 'row', flexShrink: 1, marginLeft: 'auto' },
});
