import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  LanguageSheet,
  ProcessingNote,
  ProfileFields,
  useInitialLanguage,
  useLanguageName,
  useProfileForm,
} from '@/features/profile';
import { useSession } from '@/shared/session';
import {
  Button,
  ErrorText,
  PillButton,
  Screen,
  ScrollContent,
  SelectField,
  TitleHeader,
} from '@/shared/ui';

export function ProfileSetupPage() {
  const { t } = useTranslation(['profile', 'common']);
  const { completeProfile, signOut } = useSession();
  const getLanguageName = useLanguageName();
  const initialLanguage = useInitialLanguage();
  const [chosenLanguage, setChosenLanguage] = useState<string>();
  const [isLanguageSheetVisible, setIsLanguageSheetVisible] = useState(false);
  const language = chosenLanguage ?? initialLanguage;
  const profileForm = useProfileForm({ additionalChanges: { language }, onSaved: completeProfile });

  return (
    <Screen>
      <TitleHeader title={t('setupTitle')} />
      <ScrollContent
        footer={
          <>
            <ErrorText error={profileForm.saveError} />
            <Button
              label={t('common:save')}
              loading={profileForm.isSaving}
              onPress={profileForm.submit}
            />
          </>
        }
      >
        <ProfileFields profileForm={profileForm}>
          <SelectField
            label={t('language.label')}
            hint={t('language.hint')}
            value={getLanguageName(language)}
            onPress={() => setIsLanguageSheetVisible(true)}
          />
        </ProfileFields>
        <ProcessingNote />
        <PillButton
          label={t('switchAccount')}
          size="small"
          variant="plain"
          onPress={() => signOut()}
        />
      </ScrollContent>
      <LanguageSheet
        visible={isLanguageSheetVisible}
        selectedLanguage={language}
        onSelect={setChosenLanguage}
        onClose={() => setIsLanguageSheetVisible(false)}
      />
    </Screen>
  );
}
