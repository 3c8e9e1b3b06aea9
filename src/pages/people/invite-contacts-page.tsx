import { Screen } from '@/shared/ui';

export function InviteContactsPage() {
  return <Screen />;
}
