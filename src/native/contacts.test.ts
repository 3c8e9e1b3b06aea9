import { Contact, getPermissionsAsync } from 'expo-contacts';
import { Platform, Share } from 'react-native';

import { createContacts } from './contacts';

jest.mock('expo-contacts', () => ({
  ContactField: { FULL_NAME: 'fullName', PHONES: 'phones', EMAILS: 'emails' },
  ContactsSortOrder: { UserDefault: 'userDefault', GivenName: 'givenName' },
  Contact: { getAllDetails: jest.fn() },
  getPermissionsAsync: jest.fn(),
}));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission response %j to %s', async (response, expected) => {
  getPermissionsAsync.mockResolvedValue(response);

  expect(await createContacts().getPermission()).toBe(expected);
});

test('prefers a phone number to an email address', async () => {
  const emails = [{ address: 'ben@example.com' }];
  Contact.getAllDetails.mockResolvedValue([
    { id: '1', fullName: 'Ben', phones: [{ number: '555 0127' }], emails },
    { id: '2', fullName: 'Ben at work', phones: [], emails },
    { id: '3', fullName: 'Dentist', phones: null, emails: null },
  ]);

  const contacts = await createContacts().listContacts();

  expect(contacts.map(({ address }) => address)).toEqual(['555 0127', 'ben@example.com', null]);
});

test('asks for a sort order that the platform applies', async () => {
  Contact.getAllDetails.mockResolvedValue([]);

  await createContacts().listContacts();

  const sortOrder = Platform.OS === 'ios' ? 'userDefault' : 'givenName';
  expect(Contact.getAllDetails.mock.lastCall[1]).toEqual({ sortOrder });
});

test('omits contacts without a name', async () => {
  Contact.getAllDetails.mockResolvedValue([
    { id: '1', fullName: null, phones: [], emails: [] },
    { id: '2', fullName: ' ', phones: [], emails: [] },
  ]);

  expect(await createContacts().listContacts()).toEqual([]);
});

test('reports a dismissed share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

  expect(await createContacts().shareInvitation('Join me')).toBe(false);
});
