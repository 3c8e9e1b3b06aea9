import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/shared/theme';
import { Skeleton } from '@/shared/ui';

const BUBBLES = [
  { width: '58%', height: 44, alignSelf: 'flex-start' },
  { width: '76%', height: 112, alignSelf: 'flex-start' },
  { width: '62%', height: 66, alignSelf: 'flex-end' },
  { width: '76%', height: 112, alignSelf: 'flex-start' },
  { width: '44%', height: 44, alignSelf: 'flex-end' },
] as const;

export function ListSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      {BUBBLES.map(({ width, height, alignSelf }, index) => (
        <Skeleton
          key={index}
          width={width}
          height={height}
          radius={radii.bubble}
          style={{ alignSelf }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.row,
    overflow: 'hidden',
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.row,
  },
});
