import Globe from 'lucide-react-native/icons/globe';
import Languages from 'lucide-react-native/icons/languages';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  LanguageSheet,
  useLanguageName,
  useProfileSetting,
  type Profile,
} from '@/features/profile';
import { FilterPickerSheet, useFilterLabel } from '@/features/recording';
import { Row } from '@/shared/ui';

import { SettingToggle } from './setting-toggle';

export function PreferenceRows({ profile }: { profile: Profile }) {
  const { t } = useTranslation('settings');
  const getLanguageName = useLanguageName();
  const getFilterLabel = useFilterLabel();
  const [language, setLanguage] = useProfileSetting(profile, 'language');
  const [defaultFilter, setDefaultFilter] = useProfileSetting(profile, 'defaultFilter');
  const [openSheet, setOpenSheet] = useState<'language' | 'filter' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <Row
        icon={Globe}
        title={t('language')}
        value={getLanguageName(language)}
        onPress={() => setOpenSheet('language')}
      />
      <SettingToggle
        profile={profile}
        name="autoTranslate"
        icon={Languages}
        title={t('autoTranslate')}
      />
      <Row
        icon={WandSparkles}
        title={t('defaultFilter')}
        value={getFilterLabel(defaultFilter)}
        onPress={() => setOpenSheet('filter')}
      />
      <LanguageSheet
        visible={openSheet === 'language'}
        selectedLanguage={language}
        onSelect={setLanguage}
        onClose={closeSheet}
      />
      <FilterPickerSheet
        visible={openSheet === 'filter'}
        selectedFilter={defaultFilter}
        onSelect={setDefaultFilter}
        onClose={closeSheet}
      />
    </>
  );
}
