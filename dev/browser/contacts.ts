import type { ContactsPermission, ContactsService, PhoneContact } from '@/shared/services/contacts';

const PERMISSION_KEY = 'contacts/permission';
/** Set this key to `denied` to make the simulated prompt refuse the permission. */
const PROMPT_ANSWER_KEY = 'contacts/prompt-answer';

const CONTACTS: PhoneContact[] = [
  { id: '1', name: 'Abuela Carmen', address: '+1 202 555 0114' },
  { id: '2', name: 'Ben Okafor', address: '+1 202 555 0127' },
  { id: '3', name: 'Chloé Marchand', address: 'chloe@example.com' },
  { id: '4', name: 'Dentist', address: null },
  { id: '5', name: 'Hana Novák', address: '+1 202 555 0152' },
  { id: '6', name: 'Maximiliane von Hohenberg-Lichtenstein', address: '+1 202 555 0168' },
  { id: '7', name: 'Yusuf Demir', address: '+1 202 555 0191' },
];

declare global {
  interface Window {
    /** The messages that would have gone to the share sheet. */
    sharedMessages: string[];
  }
}

function readPermission(key: string): ContactsPermission | null {
  return localStorage.getItem(key) as ContactsPermission | null;
}

export function createBrowserContacts(): ContactsService {
  window.sharedMessages = [];

  return {
    getPermission: async () => readPermission(PERMISSION_KEY) ?? 'undetermined',
    async requestPermission() {
      const permission = readPermission(PROMPT_ANSWER_KEY) ?? 'granted';
      localStorage.setItem(PERMISSION_KEY, permission);
      return permission;
    },
    listContacts: async () => CONTACTS,
    async shareInvitation(message) {
      window.sharedMessages.push(message);
      return true;
    },
  };
}
