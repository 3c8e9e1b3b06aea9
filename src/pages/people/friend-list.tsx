import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFriends, type Person } from '@/features/friends';
import { useLanguageName } from '@/features/profile';
import { useAnnouncement } from '@/shared/lib/use-announcement';
import { useAppNavigation } from '@/shared/navigation';
import {
  CardList,
  EmptyState,
  IconButton,
  PersonRow,
  QueryPlaceholder,
  SectionHeader,
  Text,
} from '@/shared/ui';

import { PeopleLinks } from './people-links';

const FriendRow = memo(function FriendRow({ friend }: { friend: Person }) {
  const { t } = useTranslation('friends');
  const navigation = useAppNavigation();
  const getLanguageName = useLanguageName();
  const { handle, conversationId } = friend;
  return (
    <PersonRow
      person={friend}
      subtitle={`@${handle} · ${getLanguageName(friend.language)}`}
      onPress={() => navigation.navigate('Person', { handle })}
    >
      {conversationId && (
        <IconButton
          icon={MessageCircle}
          iconSize={20}
          label={t('actionLabel', { action: t('person.message'), name: friend.displayName })}
          variant="secondary"
          onPress={() => navigation.navigate('Conversation', { conversationId })}
        />
      )}
    </PersonRow>
  );
});

export function FriendList({ showsSearchHint }: { showsSearchHint: boolean }) {
  const { t } = useTranslation('friends');
  const friendsQuery = useFriends();
  const friends = friendsQuery.data;
  useAnnouncement(showsSearchHint ? t('search.tooShort') : null);

  return (
    <CardList
      data={friends}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <FriendRow friend={item} />}
      ListHeaderComponent={
        <>
          {showsSearchHint && (
            <Text variant="secondary" color="secondaryText" align="center">
              {t('search.tooShort')}
            </Text>
          )}
          <PeopleLinks />
          {friends?.length ? (
            <SectionHeader title={t('list.title', { count: friends.length })} />
          ) : null}
        </>
      }
      ListEmptyComponent={
        friends ? (
          <EmptyState compact title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
        ) : (
          <QueryPlaceholder query={friendsQuery} compact />
        )
      }
    />
  );
}
