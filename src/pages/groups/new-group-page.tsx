import { Screen } from '@/shared/ui';

export function NewGroupPage() {
  return <Screen />;
}
