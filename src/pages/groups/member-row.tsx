import Crown from 'lucide-react-native/icons/crown';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';

import { useRemoveMember, type Conversation } from '@/features/conversations';
import { useLanguageName, useUser } from '@/features/profile';
import { useAppNavigation } from '@/shared/navigation';
import { useAccount } from '@/shared/session';
import { IconButton, PersonRow, SkeletonRows, Tag, useErrorToast, useToast } from '@/shared/ui';

export function MemberRow({ group, userId }: { group: Conversation; userId: string }) {
  const { t } = useTranslation(['conversations', 'common']);
  const navigation = useAppNavigation();
  const { accountId } = useAccount();
  const showToast = useToast();
  const showError = useErrorToast();
  const getLanguageName = useLanguageName();
  const removal = useRemoveMember();
  const user = useUser(userId);
  if (user === undefined) return <SkeletonRows count={1} />;

  const member = user ?? { id: userId, displayName: t('common:deletedUser') };
  const name = member.displayName;
  const isViewer = userId === accountId;
  const details = [isViewer && t('common:you'), user && getLanguageName(user.language)];

  // The row may unmount before the response arrives, which would drop the callbacks of `mutate`.
  function removeMember() {
    removal
      .mutateAsync({ conversationId: group.id, userId })
      .then(() => showToast(t('group.removed', { name })), showError);
  }

  return (
    <PersonRow
      person={member}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={user ? () => navigation.navigate('Person', { handle: user.handle }) : undefined}
    >
      {userId === group.ownerId && <Tag icon={Crown} label={t('group.owner')} />}
      {group.ownerId === accountId && !isViewer && (
        <IconButton
          icon={UserMinus}
          iconSize={20}
          iconColor="danger"
          label={t('group.removeMember', { name })}
          variant="muted"
          disabled={removal.isPending}
          onPress={removeMember}
        />
      )}
    </PersonRow>
  );
}
