import type { LinkingOptions } from '@react-navigation/native';

import {
  CONVERSATION_PATH,
  LINK_PREFIX,
  PERSON_PATH,
  type StackParamList,
} from '@/shared/navigation';

export const linking: LinkingOptions<StackParamList> = {
  prefixes: [LINK_PREFIX],
  config: {
    // A linked screen opens above the tabs, so that Back has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Chats: '', People: PERSON_PATH, Editions: 'editions', Settings: 'settings' },
      },
      Person: `${PERSON_PATH}/:handle`,
      Conversation: { path: `${CONVERSATION_PATH}/:conversationId`, parse: { sequence: Number } },
    },
  },
};
