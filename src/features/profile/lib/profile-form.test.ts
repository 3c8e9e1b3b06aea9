import { profileFormSchema, suggestHandle } from './profile-form';

const parseForm = (values) =>
  profileFormSchema.safeParse({ displayName: 'Mira K', handle: 'mira_k', ...values });

test('a handle loses its @, spaces and case', () => {
  expect(parseForm({ handle: ' @Mira_K ' }).data.handle).toBe('mira_k');
});

test.each(['mi', 'mira k', 'míra', 'm'.repeat(21)])('"%s" is not a handle', (handle) => {
  expect(parseForm({ handle }).success).toBe(false);
});

test.each([' M ', '👨‍👩‍👧', 'm'.repeat(41)])('"%s" is not a display name', (displayName) => {
  expect(parseForm({ displayName }).success).toBe(false);
});

test('a display name is measured in visible characters', () => {
  expect(parseForm({ displayName: '👍🏽'.repeat(40) }).success).toBe(true);
});

test.each([
  ['Lucía Ortega', 'lucia_ortega'],
  ['Wolfgang Schlegelsteinhausen', 'wolfgang_schlegelste'],
  ['佐藤', ''],
])('the name "%s" suggests the handle "%s"', (displayName, expected) => {
  expect(suggestHandle(displayName)).toBe(expected);
});
