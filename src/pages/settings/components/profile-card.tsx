import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Profile } from '@/features/profile';
import { useAppNavigation } from '@/shared/navigation';
import { Avatar, Card, PillButton, Text } from '@/shared/ui';

export const PROFILE_CARD_HEIGHT = 88;

export function ProfileCard({ profile }: { profile: Profile }) {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useAppNavigation();
  return (
    <Card style={styles.card}>
      <Avatar id={profile.id} name={profile.displayName} url={profile.avatarUrl} size={60} />
      <View style={styles.names}>
        <Text variant="heading" numberOfLines={2}>
          {profile.displayName}
        </Text>
        <Text variant="secondary" color="secondaryText" numberOfLines={1}>
          @{profile.handle}
        </Text>
      </View>
      <PillButton
        label={t('common:edit')}
        aria-label={t('editProfile')}
        size="small"
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: 10,
    minHeight: PROFILE_CARD_HEIGHT,
    paddingVertical: 14,
  },
  // With less width than this left for the names, Edit wraps to a second line.
  names: { flexGrow: 1, flexBasis: 100 },
});
