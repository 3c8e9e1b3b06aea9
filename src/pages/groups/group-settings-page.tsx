import BellOff from 'lucide-react-native/icons/bell-off';
import LogOut from 'lucide-react-native/icons/log-out';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  LeaveDialog,
  MAX_GROUP_SIZE,
  useConversation,
  useConversationPreferences,
  type Conversation,
} from '@/features/conversations';
import { MiniPlayer } from '@/features/playback';
import type { PageProps } from '@/shared/navigation';
import { useAccount, useConnectionStatus } from '@/shared/session';
import {
  BackHeader,
  OfflineBanner,
  PillButton,
  QueryPlaceholder,
  Row,
  Screen,
  ScrollContent,
  SectionHeader,
  ToggleRow,
  useToast,
} from '@/shared/ui';

import { AddMembersSheet } from './add-members-sheet';
import { GroupHeader, GroupSkeleton } from './group-header';
import { MemberRow } from './member-row';
import { RenameSheet } from './rename-sheet';

function GroupSettings({ group }: { group: Conversation }) {
  const { t } = useTranslation('conversations');
  const { accountId } = useAccount();
  const { isMuted, toggleMuted } = useConversationPreferences(group);
  const [openPrompt, setOpenPrompt] = useState<'rename' | 'add' | 'leave' | null>(null);
  const closePrompt = () => setOpenPrompt(null);
  const isOwner = group.ownerId === accountId;

  return (
    <>
      <GroupHeader group={group} onRename={isOwner ? () => setOpenPrompt('rename') : undefined} />
      <SectionHeader
        title={t('group.memberCount', { current: group.memberIds.length, max: MAX_GROUP_SIZE })}
        trailing={
          isOwner && (
            <PillButton
              icon={Plus}
              label={t('group.add')}
              aria-label={t('group.addMembers')}
              size="small"
              onPress={() => setOpenPrompt('add')}
            />
          )
        }
      />
      {group.memberIds.map((userId) => (
        <MemberRow key={userId} group={group} userId={userId} />
      ))}
      <ToggleRow
        icon={BellOff}
        title={t('actions.mute')}
        value={isMuted}
        onValueChange={toggleMuted}
        style={styles.firstOption}
      />
      <Row
        icon={LogOut}
        title={t('group.leave')}
        destructive
        onPress={() => setOpenPrompt('leave')}
      />
      {openPrompt === 'rename' && <RenameSheet group={group} onClose={closePrompt} />}
      {openPrompt === 'add' && <AddMembersSheet group={group} onClose={closePrompt} />}
      <LeaveDialog conversation={group} visible={openPrompt === 'leave'} onClose={closePrompt} />
    </>
  );
}

export function GroupSettingsPage({ navigation, route }: PageProps<'GroupSettings'>) {
  const { t } = useTranslation('conversations');
  const showToast = useToast();
  const isOffline = useConnectionStatus() === 'offline';
  const { conversation: group, ...query } = useConversation(route.params.conversationId);

  // The user left or was removed, on this device or another.
  useEffect(() => {
    if (group !== null) return;
    showToast(t('group.unavailable'));
    navigation.popTo('Tabs');
  }, [group, navigation, showToast, t]);

  return (
    <Screen>
      <BackHeader title={t('group.settings')} />
      <MiniPlayer />
      <OfflineBanner visible={isOffline && Boolean(group)} />
      <ScrollContent>
        {group ? (
          <GroupSettings group={group} />
        ) : (
          <QueryPlaceholder query={query} skeleton={<GroupSkeleton />} />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  firstOption: { marginTop: 12 },
});
