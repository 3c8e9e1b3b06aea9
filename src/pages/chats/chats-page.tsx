import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { useConversations } from '@/features/conversations';
import { useAppNavigation } from '@/shared/navigation';
import { useConnectionStatus } from '@/shared/session';
import {
  EmptyState,
  IconButton,
  OfflineBanner,
  QueryPlaceholder,
  Screen,
  ScrollContent,
  SkeletonRows,
  TitleHeader,
  Wordmark,
} from '@/shared/ui';

import { ChatList } from './chat-list';

export function ChatsPage() {
  const { t } = useTranslation('conversations');
  const navigation = useAppNavigation();
  const isOffline = useConnectionStatus() === 'offline';
  const conversationsQuery = useConversations();
  const conversations = conversationsQuery.data;

  return (
    <Screen edges={['top']}>
      <TitleHeader title={<Wordmark size={30} />}>
        <IconButton
          icon={Search}
          label={t('chats.search')}
          onPress={() => navigation.navigate('Search')}
        />
        <IconButton
          icon={Plus}
          label={t('chats.newGroup')}
          variant="primary"
          onPress={() => navigation.navigate('NewGroup')}
        />
      </TitleHeader>
      <OfflineBanner visible={isOffline && conversations !== undefined} />
      {conversations?.length ? (
        <ChatList conversations={conversations} />
      ) : (
        <ScrollContent>
          {conversations ? (
            <EmptyState
              title={t('chats.emptyTitle')}
              message={t('chats.emptyMessage')}
              actionLabel={t('chats.findPeople')}
              onAction={() => navigation.navigate('Tabs', { screen: 'People' })}
            />
          ) : (
            <QueryPlaceholder
              query={conversationsQuery}
              skeleton={<SkeletonRows count={8} variant="plain" />}
            />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
