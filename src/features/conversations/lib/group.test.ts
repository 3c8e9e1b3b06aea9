import { createI18n } from '@/i18n';

import { createGroupNameSchema } from './group';

const schema = createGroupNameSchema(createI18n().getFixedT('en', 'conversations'));
const getError = (name) => schema.safeParse({ name }).error?.issues[0].message;

test('refuses a blank name', () => {
  expect(getError('   ')).toBe('Give the group a name.');
});

test('refuses 51 characters', () => {
  expect(getError('a'.repeat(51))).toBe('Use 50 characters or fewer.');
});

test('counts an emoji sequence as one character', () => {
  expect(getError('👨‍👩‍👧'.repeat(50))).toBeUndefined();
});
