import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';

import { useIsForeground, useIsOnline } from '@/shared/session';

import { useProfile, useUpdateProfile } from './use-profile';

/** Saves the phone's time zone to the profile whenever the app becomes active and online. */
export function useTimeZoneSync(): void {
  const { data: profile } = useProfile();
  const { mutate: updateProfile } = useUpdateProfile();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const canSync = isForeground && isOnline && profile !== undefined;

  // Not a dependency of the effect: two phones in different zones would overwrite each other.
  const saveTimeZone = useEffectEvent(() => {
    const [{ timeZone }] = getCalendars();
    if (timeZone && timeZone !== profile?.timeZone) updateProfile({ timeZone });
  });

  useEffect(() => {
    if (canSync) saveTimeZone();
  }, [canSync]);
}
