import { Screen } from '@/shared/ui';

export function ChatsPage() {
  return <Screen />;
}
