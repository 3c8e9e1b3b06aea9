import { Screen } from '@/shared/ui';

export function ProfileSetupPage() {
  return <Screen />;
}
