import { Screen } from '@/shared/ui';

export function NotificationSettingsPage() {
  return <Screen />;
}
