import { useTranslation } from 'react-i18next';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { useTranslatedLanguageName } from '@/features/profile';
import { PillButton, Skeleton, Text, useErrorToast } from '@/shared/ui';

import { useRetranscribe } from '../hooks/use-message-mutations';
import type { Message } from '../lib/message';

type TranscriptStatusProps = { message: Message; accessibilityProps?: AccessibilityProps };

/** Stands in for the transcript of a voice message that has none, and says why. */
export function TranscriptStatus({ message, accessibilityProps }: TranscriptStatusProps) {
  const { t } = useTranslation(['messages', 'common']);
  const getLanguageName = useTranslatedLanguageName();
  const retranscription = useRetranscribe();
  const showError = useErrorToast();
  const { transcriptStatus, sourceLanguage, audioUrl } = message;

  if (transcriptStatus === 'pending') {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('transcript.pending')}
        style={styles.skeleton}
        {...accessibilityProps}
      >
        <Skeleton width="94%" />
        <Skeleton width="58%" />
      </View>
    );
  }

  function getExplanation(): string {
    if (transcriptStatus === 'done') return t('transcript.empty');
    if (transcriptStatus === 'unsupported' && sourceLanguage) {
      return t('transcript.unsupported', { language: getLanguageName(sourceLanguage) });
    }
    return t('transcript.failed');
  }

  return (
    <View style={styles.row}>
      <Text
        variant="secondary"
        color="secondaryText"
        style={styles.explanation}
        {...accessibilityProps}
      >
        {getExplanation()}
      </Text>
      {transcriptStatus === 'failed' && audioUrl !== null && (
        <PillButton
          label={t('common:retry')}
          size="small"

          loading={retranscription.isPending}
          onPress={() => retranscription.mutate({ message }, { onError: showError })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: 9, paddingVertical: 5 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, width: '100%' },
  explanation: { flexGrow: 1, flexBasis: 120 },
});
