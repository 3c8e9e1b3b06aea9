import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useContacts, useShareInvitation } from '@/features/friends';
import { MiniPlayer } from '@/features/playback';
import { BackHeader, EmptyState, QueryPlaceholder, Row, Screen, ScrollContent } from '@/shared/ui';

import { ContactList } from './contact-list';

type PermissionPromptProps = { wasRefused: boolean; canAsk: boolean; onAsk: () => void };

function PermissionPrompt({ wasRefused, canAsk, onAsk }: PermissionPromptProps) {
  const { t } = useTranslation('friends');
  return (
    <EmptyState
      compact={wasRefused}
      emotion={wasRefused ? 'neutral' : 'joy'}
      title={t(wasRefused ? 'invite.deniedTitle' : 'invite.introTitle')}
      message={t(wasRefused ? 'invite.deniedMessage' : 'invite.introMessage')}
      actionLabel={t(canAsk ? 'invite.allow' : 'invite.openSettings')}
      onAction={canAsk ? onAsk : () => Linking.openSettings()}
    />
  );
}

export function InviteContactsPage() {
  const { t } = useTranslation('friends');
  const shareInvitation = useShareInvitation();
  const { query, requestPermission, wasRequested } = useContacts();
  const addressBook = query.data;
  const shareLinkRow = (
    <Row icon={Share} title={t('invite.shareLink')} onPress={() => shareInvitation()} />
  );

  return (
    <Screen>
      <BackHeader title={t('invite.title')} />
      <MiniPlayer />
      {addressBook?.permission === 'granted' ? (
        <ContactList contacts={addressBook.contacts} header={shareLinkRow} />
      ) : (
        <ScrollContent footer={shareLinkRow}>
          {addressBook ? (
            <PermissionPrompt
              wasRefused={wasRequested || addressBook.permission === 'denied'}
              canAsk={addressBook.permission === 'undetermined'}
              onAsk={requestPermission}
            />
          ) : (
            <QueryPlaceholder query={query} />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
