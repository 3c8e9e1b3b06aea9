import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockDialog, ReportSheet, useUnblock } from '@/features/moderation';
import { Button, Row, useConfirm } from '@/shared/ui';

import type { Person } from '../api/people-queries';
import { useFriendshipAction } from '../hooks/use-friendship-action';
import { useShareInvitation } from '../hooks/use-share-invitation';

type PersonActionsProps = { person: Person; onMessage: (conversationId: string) => void };

function MainAction({ person, onMessage }: PersonActionsProps) {
  const { t } = useTranslation(['friends', 'safety']);
  const { getButtonProps } = useFriendshipAction(person);
  const unblock = useUnblock();
  const shareInvitation = useShareInvitation();
  const { conversationId } = person;

  if (person.blocked) {
    return (
      <Button
        label={t('safety:unblock.action')}
        loading={unblock.isPending}
        onPress={() => unblock.mutate(person)}
      />
    );
  }
  switch (person.relation) {
    case 'self':
      return <Button label={t('person.share')} icon={Share} onPress={() => shareInvitation()} />;
    case 'none':
      return <Button label={t('person.add')} icon={UserPlus} {...getButtonProps('add')} />;
    case 'outgoing':
      return (
        <Button
          label={t('person.cancelRequest')}
          variant="secondary"
          {...getButtonProps('cancel')}
        />
      );
    case 'incoming':
      return (
        <>
          <Button label={t('requests.accept')} {...getButtonProps('accept')} />
          <Button
            label={t('requests.decline')}
            variant="secondary"
            {...getButtonProps('decline')}
          />
        </>
      );
    case 'friends':
      return conversationId ? (
        <Button
          label={t('person.message')}
          icon={MessageCircle}
          onPress={() => onMessage(conversationId)}
        />
      ) : null;
  }
}

function SafetyActions({ person }: { person: Person }) {
  const { t } = useTranslation(['friends', 'safety']);
  const confirm = useConfirm();
  const { runAction, getButtonProps } = useFriendshipAction(person);
  const [openPrompt, setOpenPrompt] = useState<'block' | 'report' | null>(null);
  const closePrompt = () => setOpenPrompt(null);

  async function confirmUnfriend() {
    const isConfirmed = await confirm({
      title: t('person.unfriendTitle', { name: person.displayName }),
      message: t('person.unfriendMessage'),
      confirmLabel: t('person.unfriend'),
      destructive: true,
    });
    if (isConfirmed) runAction('unfriend');
  }

  return (
    <>
      {person.relation === 'friends' && (
        <Row
          icon={UserMinus}
          title={t('person.unfriend')}
          showChevron={false}
          {...getButtonProps('unfriend')}
          onPress={confirmUnfriend}
        />
      )}
      {!person.blocked && (
        <Row
          icon={Ban}
          title={t('safety:block.action')}
          destructive
          onPress={() => setOpenPrompt('block')}
        />
      )}
      <Row
        icon={Flag}
        title={t('safety:report.action')}
        destructive
        onPress={() => setOpenPrompt('report')}
      />
      <BlockDialog user={openPrompt === 'block' ? person : null} onClose={closePrompt} />
      <ReportSheet
        target={openPrompt === 'report' ? { user: person } : null}
        onClose={closePrompt}
      />
    </>
  );
}

export function PersonActions({ person, onMessage }: PersonActionsProps) {
  return (
    <>
      <MainAction person={person} onMessage={onMessage} />
      {person.relation !== 'self' && <SafetyActions person={person} />}
    </>
  );
}
