import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { sizes, useTheme } from '@/shared/theme';
import { PillButton, Text } from '@/shared/ui';

type ListEdgeProps = { hasFailed: boolean; onRetry: () => void };

/** Marks an end of the list beyond which more messages exist. */
export function ListEdge({ hasFailed, onRetry }: ListEdgeProps) {
  const { t } = useTranslation(['messages', 'common']);
  const { colors } = useTheme();
  return (
    <View style={styles.edge}>
      {hasFailed ? (
        <>
          <Text variant="secondary" color="secondaryText" style={styles.message}>
            {t('list.pageFailed')}
          </Text>
          <PillButton label={t('common:retry')} size="small" variant="surface" onPress={onRetry} />
        </>
      ) : (
        <ActivityIndicator aria-label={t('common:loading')} color={colors.secondaryText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    minHeight: sizes.row,
    paddingHorizontal: 16,
  },
  message: { flexShrink: 1 },
});
