import Users from 'lucide-react-native/icons/users';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  GroupNameField,
  MAX_GROUP_SIZE,
  useCreateGroup,
  useGroupNameForm,
} from '@/features/conversations';
import { filterPeople, useFriends } from '@/features/friends';
import { MiniPlayer } from '@/features/playback';
import type { PageProps } from '@/shared/navigation';
import {
  Avatar,
  BackHeader,
  Button,
  CardList,
  CheckRow,
  EmptyState,
  ErrorText,
  Notice,
  QueryPlaceholder,
  Screen,
  ScrollContent,
  SectionHeader,
  useDiscardGuard,
} from '@/shared/ui';

import { FriendSearchField, NoMatchesText } from './friend-search';

export function NewGroupPage({ navigation }: PageProps<'NewGroup'>) {
  const { t } = useTranslation('conversations');
  const friendsQuery = useFriends();
  const { mutate: createGroup, data: createdGroup, isPending, error } = useCreateGroup();
  const { control, handleSubmit, formState } = useGroupNameForm();
  const [searchText, setSearchText] = useState('');
  const [checkedIds, setCheckedIds] = useState<string[]>([]);

  const friends = friendsQuery.data ?? [];
  // A checked person may stop being a friend while the form is open.
  const memberIds = checkedIds.filter((id) => friends.some((friend) => friend.id === id));
  const memberCount = memberIds.length + 1;
  const isFull = memberCount >= MAX_GROUP_SIZE;

  useDiscardGuard(!createdGroup && (formState.isDirty || memberIds.length > 0));
  useEffect(() => {
    if (createdGroup) navigation.replace('Conversation', { conversationId: createdGroup.id });
  }, [createdGroup, navigation]);

  function toggleMember(userId: string) {
    setCheckedIds((ids) =>
      ids.includes(userId) ? ids.filter((id) => id !== userId) : [...ids, userId],
    );
  }

  if (friendsQuery.data?.length === 0) {
    return (
      <Screen>
        <BackHeader title={t('chats.newGroup')} />
        <MiniPlayer />
        <ScrollContent>
          <EmptyState
            title={t('group.noFriendsTitle')}
            message={t('group.noFriendsMessage')}
            actionLabel={t('chats.findPeople')}
            onAction={() => navigation.popTo('Tabs', { screen: 'People' })}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen>
      <BackHeader title={t('chats.newGroup')} />
      <MiniPlayer />
      <CardList
        data={filterPeople(friends, searchText)}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, displayName, handle, avatarUrl } }) => (
          <CheckRow
            leading={<Avatar id={id} name={displayName} url={avatarUrl} />}
            title={displayName}
            subtitle={`@${handle}`}
            checked={memberIds.includes(id)}
            disabled={isFull && !memberIds.includes(id)}
            onPress={() => toggleMember(id)}
          />
        )}
        ListHeaderComponent={
          <>
            <GroupNameField control={control} />
            <SectionHeader
              title={t('group.memberCount', { current: memberCount, max: MAX_GROUP_SIZE })}
            />
            <FriendSearchField
              friendCount={friends.length}
              value={searchText}
              onChangeText={setSearchText}
            />
          </>
        }
        ListEmptyComponent={
          friendsQuery.data ? (
            <NoMatchesText searchText={searchText} />
          ) : (
            <QueryPlaceholder query={friendsQuery} compact />
          )
        }
        footer={
          <>
            {isFull && <Notice icon={Users} message={t('group.full', { max: MAX_GROUP_SIZE })} />}
            <ErrorText error={error} />
            <Button
              label={t('group.create')}
              loading={isPending}
              onPress={handleSubmit(({ name }) => createGroup({ name, memberIds }))}
            />
          </>
        }
      />
    </Screen>
  );
}
