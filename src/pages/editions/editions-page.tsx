import { Screen } from '@/shared/ui';

export function EditionsPage() {
  return <Screen />;
}
