import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '@/shared/theme';
import { Skeleton } from '@/shared/ui';

import { cardStyles, useCardLayout } from './card-layout';

export function EditionSkeletons({ count }: { count: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { orbSize } = useCardLayout();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[cardStyles.card, styles.card]}>
          <View style={cardStyles.summary}>
            <View style={[cardStyles.texts, styles.lines]}>
              <Skeleton width="40%" />
              <Skeleton width="72%" height={22} />
              <Skeleton width="86%" />
            </View>
            <Skeleton width={orbSize} height={orbSize} />
          </View>
          <Skeleton />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.row },
  card: { backgroundColor: colors.surface },
  lines: { gap: 12 },
}));
