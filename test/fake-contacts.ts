export function createFakeContacts({
  permission = 'undetermined',
  promptAnswer = 'granted',
  contacts = [],
} = {}) {
  const fake = {
    permission,
    getPermission: async () => fake.permission,
    requestPermission: jest.fn(async () => (fake.permission = promptAnswer)),
    listContacts: jest.fn(async () => contacts),
    shareInvitation: jest.fn(async () => true),
  };
  return fake;
}
