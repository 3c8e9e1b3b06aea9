import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/shared/ui';

import type { ProfileForm } from '../hooks/use-profile-form';
import { suggestHandle } from '../lib/profile-form';
import { HandleField } from './handle-field';
import { PhotoField } from './photo-field';

type ProfileFieldsProps = {
  profileForm: ProfileForm;
  /** Further fields, below the handle. */
  children?: ReactNode;
};

export function ProfileFields({ profileForm, children }: ProfileFieldsProps) {
  const { t } = useTranslation('profile');
  const { form, isNewProfile, photoUrl, setPhoto, removePhoto } = profileForm;
  const {
    field: { ref, value: displayName, onChange, onBlur },
    fieldState,
    formState: { isSubmitted },
  } = useController({ control: form.control, name: 'displayName' });

  function changeDisplayName(nextName: string) {
    // A new profile's handle follows the name until the user edits the handle.
    if (isNewProfile && form.getValues('handle') === suggestHandle(displayName)) {
      form.setValue('handle', suggestHandle(nextName), { shouldValidate: isSubmitted });
    }
    onChange(nextName);
  }

  return (
    <View style={styles.fields}>
      <PhotoField name={displayName} url={photoUrl} onPick={setPhoto} onRemove={removePhoto} />
      <TextField
        ref={ref}
        label={t('displayName.label')}
        placeholder={t('displayName.placeholder')}
        error={fieldState.invalid ? t('displayName.invalid') : undefined}
        value={displayName}
        onChangeText={changeDisplayName}
        onBlur={onBlur}
        onSubmitEditing={() => form.setFocus('handle')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
      />
      <HandleField control={form.control} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 16, paddingTop: 12 },
});
