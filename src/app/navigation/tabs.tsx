import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { MiniPlayer } from '@/features/playback';
import { ChatsPage } from '@/pages/chats/chats-page';
import { EditionsPage } from '@/pages/editions/editions-page';
import { PeoplePage } from '@/pages/people/people-page';
import { SettingsPage } from '@/pages/settings/settings-page';
import type { TabParamList } from '@/shared/navigation';

import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <MiniPlayer />
          <TabBar {...props} />
        </>
      )}
    >
      <Tab.Screen name="Chats" component={ChatsPage} />
      <Tab.Screen name="People" component={PeoplePage} />
      <Tab.Screen name="Editions" component={EditionsPage} />
      <Tab.Screen name="Settings" component={SettingsPage} />
    </Tab.Navigator>
  );
}
