import { Screen } from '@/shared/ui';

export function EditProfilePage() {
  return <Screen />;
}
