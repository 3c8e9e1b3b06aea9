import { Screen } from '@/shared/ui';

export function PrivacySettingsPage() {
  return <Screen />;
}
