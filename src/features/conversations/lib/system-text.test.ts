import { createI18n } from '@/i18n';

import { getSystemText } from './system-text';

const t = createI18n().getFixedT('en', 'conversations');

function describeEvent(senderId, systemEvent, names = {}) {
  const context = { t, viewerId: 'me', actorName: 'Amara', memberName: 'Noor', ...names };
  return getSystemText({ senderId, systemEvent }, context);
}

test.each([
  ['amara', { type: 'group_created', name: 'Family' }, 'Amara created “Family”'],
  ['me', { type: 'group_renamed', name: 'Porto' }, 'You renamed the group to “Porto”'],
  ['amara', { type: 'member_added', userId: 'noor' }, 'Amara added Noor'],
  ['amara', { type: 'member_added', userId: 'me' }, 'Amara added you'],
  ['me', { type: 'member_added', userId: 'noor' }, 'You added Noor'],
  ['me', { type: 'member_removed', userId: 'noor' }, 'You removed Noor'],
  ['amara', { type: 'member_left' }, 'Amara left'],
  ['amara', { type: 'owner_changed', userId: 'noor' }, 'Noor is now the owner'],
  ['amara', { type: 'owner_changed', userId: 'me' }, 'You are now the owner'],
  ['amara', { type: 'call_missed', video: true }, 'Missed video call'],
  ['me', { type: 'call_missed' }, 'No answer'],
  ['me', { type: 'call_ended', durationSeconds: 252 }, 'Call · 4:12'],
])('describes an event by %s, %j', (senderId, event, expected) => {
  expect(describeEvent(senderId, event)).toBe(expected);
});

test('isolates a right-to-left name from its sentence', () => {
  const text = describeEvent('amara', { type: 'member_left' }, { actorName: 'نور' });

  expect(text).toBe('\u200E\u2068نور\u2069 left');
});

test('keeps interpolation syntax in a group name as text', () => {
  const name = '{{actor}} $t(actions.pin) $&';

  expect(describeEvent('amara', { type: 'group_created', name })).toBe(`Amara created “${name}”`);
});
