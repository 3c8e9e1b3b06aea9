import { useErrorToast } from '@/shared/ui';

import { useUpdateProfile, type Profile, type ProfileChanges } from './use-profile';

/**
 * Returns the value of the setting `name` and a function that changes it. The new value shows at
 * once, and reverts with a toast if saving fails.
 */
export function useProfileSetting<Name extends keyof ProfileChanges>(
  profile: Profile,
  name: Name,
): [Profile[Name], (value: Profile[Name]) => void] {
  const { mutateAsync, isPending, variables } = useUpdateProfile();
  const showError = useErrorToast();

  function changeSetting(value: Profile[Name]) {
    mutateAsync({ [name]: value }).catch(showError);
  }

  return [isPending ? (variables[name] as Profile[Name]) : profile[name], changeSetting];
}
