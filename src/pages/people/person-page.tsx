import { Screen } from '@/shared/ui';

export function PersonPage() {
  return <Screen />;
}
