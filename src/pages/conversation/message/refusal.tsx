import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type PendingMessage, useOutbox } from '@/features/outbox';
import { ApiError } from '@/shared/api';
import { useAnnouncement } from '@/shared/lib/use-announcement';
import { useErrorMessage } from '@/shared/lib/use-error-message';
import { spacing } from '@/shared/theme';
import { PillButton, Text } from '@/shared/ui';

/** Says why the server refused a message, below its bubble. */
export function Refusal({ pending, onDelete }: { pending: PendingMessage; onDelete: () => void }) {
  const { t } = useTranslation(['messages', 'common']);
  const getErrorMessage = useErrorMessage();
  const outbox = useOutbox();
  useAnnouncement(t('delivery.failed'));
  return (
    <View style={styles.refusal}>
      <View role="alert" style={styles.texts}>
        <Text variant="caption" weight="bold" color="danger">
          {t('delivery.failed')}
        </Text>
        <Text variant="caption" color="secondaryText" align="right">
          {getErrorMessage(new ApiError(pending.errorCode ?? 'unknown'))}
        </Text>
      </View>
      <View style={styles.buttons}>
        <PillButton label={t('common:delete')} size="small" variant="surface" onPress={onDelete} />
        <PillButton
          label={t('common:retry')}
          size="small"
          variant="primary"
          onPress={() => outbox.retry(pending.clientId)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  refusal: {
    alignItems: 'flex-end',
    gap: 6,
    paddingVertical: 6,
    paddingLeft: 64,
    paddingRight: spacing.screen,
  },
  texts: { alignItems: 'flex-end' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.row },
});
