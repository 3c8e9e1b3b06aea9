import { useTranslation } from 'react-i18next';

import { RequestRow, useFriendRequests, type FriendRequest } from '@/features/friends';
import { MiniPlayer } from '@/features/playback';
import type { PageProps } from '@/shared/navigation';
import { useConnectionStatus } from '@/shared/session';
import {
  BackHeader,
  CardList,
  EmptyState,
  OfflineBanner,
  QueryPlaceholder,
  Screen,
  SectionHeader,
} from '@/shared/ui';

const SECTIONS = [
  { id: 'received', relation: 'incoming' },
  { id: 'sent', relation: 'outgoing' },
] as const;

type ListItem = (typeof SECTIONS)[number] | FriendRequest;

function buildListItems(requests: FriendRequest[]): ListItem[] {
  return SECTIONS.flatMap((section) => {
    const sectionRequests = requests.filter(({ person }) => person.relation === section.relation);
    return sectionRequests.length > 0 ? [section, ...sectionRequests] : [];
  });
}

export function FriendRequestsPage({ navigation }: PageProps<'FriendRequests'>) {
  const { t } = useTranslation('friends');
  const isOffline = useConnectionStatus() === 'offline';
  const requestsQuery = useFriendRequests();
  const requests = requestsQuery.data;

  return (
    <Screen>
      <BackHeader title={t('requests.title')} />
      <MiniPlayer />
      <OfflineBanner visible={isOffline && requests !== undefined} />
      <CardList
        data={buildListItems(requests ?? [])}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          'person' in item ? (
            <RequestRow
              request={item}
              onPress={() => navigation.navigate('Person', { handle: item.person.handle })}
            />
          ) : (
            <SectionHeader title={t(`requests.${item.id}`)} />
          )
        }
        ListEmptyComponent={
          requests ? (
            <EmptyState
              emotion="calm"
              title={t('requests.emptyTitle')}
              message={t('requests.emptyMessage')}
              actionLabel={t('requests.findPeople')}
              onAction={() => navigation.popTo('Tabs', { screen: 'People' })}
            />
          ) : (
            <QueryPlaceholder query={requestsQuery} />
          )
        }
      />
    </Screen>
  );
}
