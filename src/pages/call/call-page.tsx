import { Screen } from '@/shared/ui';

export function CallPage() {
  return <Screen />;
}
