import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/shared/theme';
import { Skeleton } from '@/shared/ui';

type RowsSkeletonProps = { rowCount: number; firstRowHeight?: number };

export function RowsSkeleton({ rowCount, firstRowHeight = sizes.row }: RowsSkeletonProps) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton
          key={index}
          height={index === 0 ? firstRowHeight : sizes.row}
          radius={radii.row}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.row },
});
