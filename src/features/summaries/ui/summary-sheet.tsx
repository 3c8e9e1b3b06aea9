import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorCode } from '@/shared/api';
import { formatDuration } from '@/shared/lib/format-duration';
import { useCountdown } from '@/shared/lib/use-countdown';
import { type Emotion, spacing } from '@/shared/theme';
import {
  Button,
  EmptyState,
  ErrorText,
  Orb,
  QueryPlaceholder,
  Sheet,
  SkeletonRows,
} from '@/shared/ui';

import { type SummaryRange, useSummary } from '../hooks/use-summary';
import { SummaryBullet } from './summary-bullet';

type SummarySheetProps = {
  conversationId: string;
  /** The unread messages. Without it, the summary covers the latest messages. */
  range?: SummaryRange;
  emotion: Emotion;
  onOpenMessage: (sequence: number) => void;
  onClose: () => void;
};

/** Requests its summary when it mounts. */
export function SummarySheet({
  conversationId,
  range,
  emotion,
  onOpenMessage,
  onClose,
}: SummarySheetProps) {
  const { t } = useTranslation(['summaries', 'errors']);
  const { query, regenerate, isRegenerating, regenerationError, regenerationTime } = useSummary(
    conversationId,
    range,
  );
  const remainingSeconds = useCountdown(regenerationTime);
  const summary = query.data;

  function getSubtitle(): string | undefined {
    if (!summary) return query.error ? undefined : t('loading');
    const { messageCount, voiceSeconds } = summary;
    const messages = t('messageCount', { count: messageCount });
    if (voiceSeconds === 0) return messages;
    const voice =
      voiceSeconds < 60
        ? t('voiceSeconds', { seconds: voiceSeconds })
        : t('voiceMinutes', { minutes: Math.round(voiceSeconds / 60) });
    return `${messages} · ${voice}`;
  }

  function renderContent() {
    if (getErrorCode(query.error) === 'too_few_messages') {
      return (
        <EmptyState
          compact
          emotion="calm"
          title={t('emptyTitle')}
          message={t('errors:too_few_messages')}
        />
      );
    }
    if (!summary)
      return <QueryPlaceholder query={query} compact skeleton={<SkeletonRows count={4} />} />;
    if (summary.bullets.length === 0) {
      return (
        <EmptyState compact emotion="calm" title={t('emptyTitle')} message={t('emptyMessage')} />
      );
    }
    return (
      <>
        {summary.bullets.map((bullet, index) => (
          <SummaryBullet
            key={index}
            bullet={bullet}
            onPress={() => {
              onClose();
              onOpenMessage(bullet.sequence);
            }}
          />
        ))}
        <ErrorText error={regenerationError} />
        <Button
          label={
            remainingSeconds > 0
              ? t('regenerateIn', { time: formatDuration(remainingSeconds * 1000) })
              : t('regenerate')
          }
          icon={RefreshCw}
          variant={remainingSeconds > 0 ? 'muted' : 'primary'}
          disabled={remainingSeconds > 0}
          loading={isRegenerating}
          style={styles.regenerate}
          onPress={regenerate}
        />
      </>
    );
  }

  return (
    <Sheet
      visible
      title={t(range ? 'unreadTitle' : 'recentTitle')}
      subtitle={getSubtitle()}
      leading={<Orb emotion={emotion} size={44} halo={false} />}
      onClose={onClose}
    >
      {renderContent()}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  regenerate: { marginTop: spacing.row },
});
