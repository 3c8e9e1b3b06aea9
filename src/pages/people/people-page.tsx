import { Screen } from '@/shared/ui';

export function PeoplePage() {
  return <Screen />;
}
