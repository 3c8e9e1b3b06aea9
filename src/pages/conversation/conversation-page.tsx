import { useTranslation } from 'react-i18next';

import { useConversation } from '@/features/conversations';
import type { PageProps } from '@/shared/navigation';
import { BackHeader, EmptyState, QueryPlaceholder, Screen, ScrollContent } from '@/shared/ui';

import { ConversationView } from './conversation-view';
import { ListSkeleton } from './list/list-skeleton';

export function ConversationPage({ route: { params }, navigation }: PageProps<'Conversation'>) {
  const { t } = useTranslation('messages');
  const { conversation, error, refetch } = useConversation(params.conversationId);
  if (conversation)
    return <ConversationView key={conversation.id} conversation={conversation} params={params} />;

  return (
    <Screen background="conversationBackground">
      <BackHeader>{false}</BackHeader>
      {conversation === null ? (
        <ScrollContent>
          <EmptyState
            emotion="sadness"
            title={t('page.noAccessTitle')}
            message={t('page.noAccessMessage')}
            actionLabel={t('page.backToChats')}
            actionVariant="primary"
            onAction={() => navigation.popTo('Tabs', { screen: 'Chats' })}
          />
        </ScrollContent>
      ) : (
        <QueryPlaceholder query={{ error, refetch }} skeleton={<ListSkeleton />} />
      )}
    </Screen>
  );
}
