import { getStateFromPath } from '@react-navigation/native';

import { buildProfileLink, LINK_PREFIX } from '@/shared/navigation';

import { linking } from './linking';

function getRoutes(link) {
  return getStateFromPath(link.replace(LINK_PREFIX, ''), linking.config).routes;
}

test('a profile link opens that person above the tabs', () => {
  expect(getRoutes(buildProfileLink('mira_k'))).toMatchObject([
    { name: 'Tabs' },
    { name: 'Person', params: { handle: 'mira_k' } },
  ]);
});

test('a conversation link opens that conversation at a message', () => {
  expect(getRoutes('murmo://conversations/abc?sequence=12')).toMatchObject([
    { name: 'Tabs' },
    { name: 'Conversation', params: { conversationId: 'abc', sequence: 12 } },
  ]);
});
