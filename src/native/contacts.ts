import {
  Contact,
  ContactField,
  type ContactsPermissionResponse,
  ContactsSortOrder,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-contacts';
import { Platform, Share } from 'react-native';

import type { ContactsPermission, ContactsService, PhoneContact } from '@/shared/services/contacts';

const FIELDS = [ContactField.FULL_NAME, ContactField.PHONES, ContactField.EMAILS] as const;

function toPermission({ granted, canAskAgain }: ContactsPermissionResponse): ContactsPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function listContacts(): Promise<PhoneContact[]> {
  // On Android `UserDefault` does not sort at all.
  const sortOrder =
    Platform.OS === 'ios' ? ContactsSortOrder.UserDefault : ContactsSortOrder.GivenName;
  const records = await Contact.getAllDetails(FIELDS, { sortOrder });
  return records.flatMap(({ id, fullName, phones, emails }) => {
    // The native records declare every field as nullable, unlike the TypeScript types.
    const name = fullName?.trim();
    const address = phones?.[0]?.number ?? emails?.[0]?.address ?? null;
    return name ? [{ id, name, address }] : [];
  });
}

export function createContacts(): ContactsService {
  return {
    getPermission: async () => toPermission(await getPermissionsAsync()),
    requestPermission: async () => toPermission(await requestPermissionsAsync()),
    listContacts,
    async shareInvitation(message) {
      // Android reports `sharedAction` for a dismissed share sheet too.
      const { action } = await Share.share({ message });
      return action === Share.sharedAction;
    },
  };
}
