import { Screen } from '@/shared/ui';

export function SettingsPage() {
  return <Screen />;
}
