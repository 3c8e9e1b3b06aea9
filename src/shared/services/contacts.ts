/** `undetermined` means that the system can still show its prompt. */
export type ContactsPermission = 'granted' | 'undetermined' | 'denied';

export interface PhoneContact {
  id: string;
  name: string;
  /** The first phone number, or else the first email address. */
  address: string | null;
}

export interface ContactsService {
  getPermission(): Promise<ContactsPermission>;
  /** Shows the system prompt, and resolves to the permission after it. */
  requestPermission(): Promise<ContactsPermission>;
  /** Lists the named contacts in the order that the user chose for the phone's address book. */
  listContacts(): Promise<PhoneContact[]>;
  /** Opens the system share sheet, and resolves to false if it is known to have been dismissed. */
  shareInvitation(message: string): Promise<boolean>;
}
