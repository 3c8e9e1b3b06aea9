import BookUser from 'lucide-react-native/icons/book-user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { useIncomingRequestCount } from '@/features/friends';
import { useAppNavigation } from '@/shared/navigation';
import { Badge, Row } from '@/shared/ui';

export function PeopleLinks() {
  const { t } = useTranslation('friends');
  const navigation = useAppNavigation();
  const requestCount = useIncomingRequestCount();
  return (
    <>
      <Row
        icon={UserPlus}
        title={t('requests.title')}
        trailing={<Badge count={requestCount} />}
        showChevron
        onPress={() => navigation.navigate('FriendRequests')}
      />
      <Row
        icon={BookUser}
        title={t('invite.title')}
        onPress={() => navigation.navigate('InviteContacts')}
      />
    </>
  );
}
