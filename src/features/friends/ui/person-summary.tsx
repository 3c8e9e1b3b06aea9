import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Languages from 'lucide-react-native/icons/languages';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguageName } from '@/features/profile';
import { radii, sizes } from '@/shared/theme';
import { Avatar, Skeleton, Tag, Text } from '@/shared/ui';

import type { Person } from '../api/people-queries';

const AVATAR_SIZE = 96;

const STATUS_TAGS = {
  none: null,
  self: null,
  outgoing: { icon: Clock, labelKey: 'person.requestSent' },
  incoming: { icon: UserPlus, labelKey: 'person.requestReceived' },
  friends: { icon: Check, labelKey: 'status.friends' },
  blocked: { icon: Ban, labelKey: 'status.blocked' },
} as const;

export function PersonSummary({ person }: { person: Person }) {
  const { t } = useTranslation('friends');
  const getLanguageName = useLanguageName();
  const statusTag = STATUS_TAGS[person.blocked ? 'blocked' : person.relation];

  return (
    <View style={styles.summary}>
      <Avatar id={person.id} name={person.displayName} url={person.avatarUrl} size={AVATAR_SIZE} />
      <View>
        <Text role="heading" variant="headline" align="center">
          {person.displayName}
        </Text>
        <Text color="secondaryText" align="center" selectable>
          @{person.handle}
        </Text>
      </View>
      <View style={styles.tags}>
        <Tag icon={Languages} label={getLanguageName(person.language)} />
        {statusTag && <Tag icon={statusTag.icon} label={t(statusTag.labelKey)} />}
      </View>
    </View>
  );
}

export function PersonSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.summary}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} />
      <Skeleton width={180} height={24} />
      <Skeleton width={110} height={16} />
      <Skeleton width={80} height={22} style={styles.lastSkeletonLine} />
      <Skeleton height={sizes.button} radius={radii.row} />
      <Skeleton height={sizes.row} radius={radii.row} />
      <Skeleton height={sizes.row} radius={radii.row} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 10, paddingTop: 4, paddingBottom: 12 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
  lastSkeletonLine: { marginBottom: 10 },
});
