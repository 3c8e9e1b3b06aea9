import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MiniPlayer } from '@/features/playback';
import { ProfileFields, useProfile, useProfileForm, type Profile } from '@/features/profile';
import { useAppNavigation } from '@/shared/navigation';
import {
  BackHeader,
  Button,
  ErrorText,
  QueryPlaceholder,
  Screen,
  ScrollContent,
  useDiscardGuard,
} from '@/shared/ui';

export function EditProfilePage() {
  const { t } = useTranslation('profile');
  const query = useProfile();
  return (
    <Screen>
      <BackHeader title={t('editTitle')} />
      <MiniPlayer />
      {query.data ? (
        <EditProfileForm profile={query.data} />
      ) : (
        <ScrollContent>
          <QueryPlaceholder query={query} />
        </ScrollContent>
      )}
    </Screen>
  );
}

function EditProfileForm({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const profileForm = useProfileForm({ profile, onSaved: () => setIsSaved(true) });

  useDiscardGuard(profileForm.hasChanges && !isSaved);
  // Leaves in an effect, after the render that disables the guard.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <ScrollContent
      footer={
        <>
          <ErrorText error={profileForm.saveError} />
          <Button
            label={t('save')}
            disabled={!profileForm.hasChanges}
            loading={profileForm.isSaving}
            onPress={profileForm.submit}
          />
        </>
      }
    >
      <ProfileFields profileForm={profileForm} />
    </ScrollContent>
  );
}
