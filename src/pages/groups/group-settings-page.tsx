import { Screen } from '@/shared/ui';

export function GroupSettingsPage() {
  return <Screen />;
}
