import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Footnote } from '@/shared/ui';

export function ProcessingNote() {
  const { t } = useTranslation('profile');
  return <Footnote icon={Info} text={t('processingNote')} />;
}
