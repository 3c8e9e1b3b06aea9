import { Screen } from '@/shared/ui';

export function ConversationPage() {
  return <Screen />;
}
