import { Screen } from '@/shared/ui';

export function SearchPage() {
  return <Screen />;
}
