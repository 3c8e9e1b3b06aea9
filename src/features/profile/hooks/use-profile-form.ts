import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorCode } from '@/shared/api';
import type { PickedPhoto } from '@/shared/services/photos';

import { profileFormSchema } from '../lib/profile-form';
import {
  useDeleteAvatar,
  useUpdateProfile,
  useUploadAvatar,
  type Profile,
  type ProfileChanges,
} from './use-profile';

type ProfileFormOptions = {
  /** The profile to edit. Absent in Profile setup. */
  profile?: Profile;
  /** Saved together with the form's fields. */
  additionalChanges?: ProfileChanges;
  onSaved: () => void | Promise<void>;
};

export type ProfileForm = ReturnType<typeof useProfileForm>;

/** The name, handle and photo of a profile. Nothing reaches the server before `submit`. */
export function useProfileForm({ profile, additionalChanges, onSaved }: ProfileFormOptions) {
  const updateProfile = useUpdateProfile();
  const uploadAvatar = useUploadAvatar();
  const deleteAvatar = useDeleteAvatar();
  const [photoChange, setPhotoChange] = useState<PickedPhoto | 'remove' | null>(null);
  const [saveError, setSaveError] = useState<unknown>(null);
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName: profile?.displayName ?? '', handle: profile?.handle ?? '' },
  });

  const submit = form.handleSubmit(async (values) => {
    setSaveError(null);
    try {
      await updateProfile.mutateAsync({ ...values, ...additionalChanges });
      if (photoChange === 'remove') await deleteAvatar.mutateAsync();
      else if (photoChange) await uploadAvatar.mutateAsync(photoChange.uploadPart);
      await onSaved();
    } catch (error) {
      if (getErrorCode(error) === 'handle_taken') form.setError('handle', { type: 'taken' });
      else setSaveError(error);
    }
  });

  const { isDirty, isSubmitting } = form.formState;
  return {
    form,
    isNewProfile: !profile,
    photoUrl: photoChange === 'remove' ? null : (photoChange?.uri ?? profile?.avatarUrl),
    setPhoto: (photo: PickedPhoto) => setPhotoChange(photo),
    removePhoto: () => setPhotoChange(profile?.avatarUrl ? 'remove' : null),
    hasChanges: isDirty || photoChange !== null,
    isSaving: isSubmitting,
    saveError,
    submit: () => void submit(),
  };
}
