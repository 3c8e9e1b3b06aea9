import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';

import { IconButton } from './icon-button';
import { Text } from './text';

type TitleHeaderProps = {
  title: ReactNode;
  /** Actions at the trailing edge. */
  children?: ReactNode;
};

export function TitleHeader({ title, children }: TitleHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="title">
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}

type BackHeaderProps = {
  title?: string;
  trailing?: ReactNode;
  /** Replaces the title. */
  children?: ReactNode;
};

export function BackHeader({ title, trailing, children }: BackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('back')} onPress={() => navigation.goBack()} />
      <View style={styles.title}>
        {children ?? (
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 64,
    paddingHorizontal: spacing.screen,
    paddingVertical: 8,
  },
  title: { flex: 1 },
});
