import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_GROUP_SIZE, useAddMember, type Conversation } from '@/features/conversations';
import { filterPeople, useFriends, type Person } from '@/features/friends';
import {
  EmptyState,
  Notice,
  PersonRow,
  PillButton,
  QueryPlaceholder,
  Sheet,
  Text,
  useErrorToast,
} from '@/shared/ui';

import { FriendSearchField, NoMatchesText } from './friend-search';

/** A sheet's content is not virtualized. The search field reaches the remaining friends. */
const MAX_ROW_COUNT = 40;

const isGroupFull = (group: Conversation) => group.memberIds.length >= MAX_GROUP_SIZE;

function CandidateRow({ group, friend }: { group: Conversation; friend: Person }) {
  const { t } = useTranslation('conversations');
  const showError = useErrorToast();
  const { mutateAsync: addMember, isPending } = useAddMember();

  return (
    <PersonRow person={friend} subtitle={`@${friend.handle}`}>
      {group.memberIds.includes(friend.id) ? (
        <PillButton icon={Check} label={t('group.added')} variant="muted" disabled />
      ) : (
        <PillButton
          label={t('group.add')}
          aria-label={t('group.addMember', { name: friend.displayName })}
          loading={isPending}
          disabled={isGroupFull(group)}
          onPress={() =>
            addMember({ conversationId: group.id, userId: friend.id }).catch(showError)
          }
        />
      )}
    </PersonRow>
  );
}

function CandidateList({ group }: { group: Conversation }) {
  const { t } = useTranslation('conversations');
  const friendsQuery = useFriends();
  const [searchText, setSearchText] = useState('');
  // A friend who is added keeps their row, so that the next row does not move under the finger.
  const [initialMemberIds] = useState(group.memberIds);
  if (!friendsQuery.data) return <QueryPlaceholder query={friendsQuery} compact />;

  const candidates = friendsQuery.data.filter(({ id }) => !initialMemberIds.includes(id));
  if (candidates.length === 0) {
    return (
      <EmptyState
        compact
        title={t('group.noCandidatesTitle')}
        message={t('group.noFriendsMessage')}
      />
    );
  }

  const matches = filterPeople(candidates, searchText);
  return (
    <>
      <FriendSearchField
        friendCount={candidates.length}
        value={searchText}
        onChangeText={setSearchText}
      />
      {matches.slice(0, MAX_ROW_COUNT).map((friend) => (
        <CandidateRow key={friend.id} group={group} friend={friend} />
      ))}
      {matches.length === 0 && <NoMatchesText searchText={searchText} />}
      {matches.length > MAX_ROW_COUNT && (
        <Text variant="secondary" color="secondaryText" align="center">
          {t('group.searchForMore')}
        </Text>
      )}
    </>
  );
}

export function AddMembersSheet({ group, onClose }: { group: Conversation; onClose: () => void }) {
  const { t } = useTranslation('conversations');
  return (
    <Sheet
      visible
      title={t('group.addMembers')}
      subtitle={t('group.memberCount', { current: group.memberIds.length, max: MAX_GROUP_SIZE })}
      onClose={onClose}
    >
      {isGroupFull(group) && (
        <Notice icon={Users} message={t('group.full', { max: MAX_GROUP_SIZE })} />
      )}
      <CandidateList group={group} />
    </Sheet>
  );
}
