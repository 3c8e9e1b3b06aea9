import { Screen } from '@/shared/ui';

export function FriendRequestsPage() {
  return <Screen />;
}
