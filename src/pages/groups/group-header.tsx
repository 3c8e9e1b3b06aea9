import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConversationAvatar, type Conversation } from '@/features/conversations';
import { sizes } from '@/shared/theme';
import { Icon, PressableScale, Skeleton, SkeletonRows, Text } from '@/shared/ui';

const AVATAR_SIZE = 88;

type GroupHeaderProps = { group: Conversation; onRename?: () => void };

export function GroupHeader({ group, onRename }: GroupHeaderProps) {
  const { t } = useTranslation('conversations');
  const title = (
    <Text variant="headline" align="center" style={styles.name}>
      {group.name}
    </Text>
  );

  return (
    <View style={styles.header}>
      <ConversationAvatar conversation={group} size={AVATAR_SIZE} />
      {onRename ? (
        <PressableScale
          aria-label={t('group.renameLabel', { name: group.name })}
          onPress={onRename}
          style={styles.title}
        >
          {title}
          <Icon icon={Pencil} color="secondaryText" />
        </PressableScale>
      ) : (
        <View style={styles.title}>{title}</View>
      )}
    </View>
  );
}

export function GroupSkeleton() {
  return (
    <>
      <View style={styles.header}>
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} />
        <Skeleton width={160} height={24} style={styles.titleSkeleton} />
      </View>
      <SkeletonRows count={4} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: 4 },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: 7,
  },
  name: { flexShrink: 1 },
  titleSkeleton: { marginTop: 10, marginBottom: 60 },
});
