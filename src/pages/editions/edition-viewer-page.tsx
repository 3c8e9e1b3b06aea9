import { Screen } from '@/shared/ui';

export function EditionViewerPage() {
  return <Screen />;
}
