import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CallPage } from '@/pages/call/call-page';
import { ConversationPage } from '@/pages/conversation/conversation-page';
import { EditionViewerPage } from '@/pages/editions/edition-viewer-page';
import { GroupSettingsPage } from '@/pages/groups/group-settings-page';
import { NewGroupPage } from '@/pages/groups/new-group-page';
import { ProfileSetupPage } from '@/pages/onboarding/profile-setup-page';
import { SignInPage } from '@/pages/onboarding/sign-in-page';
import { FriendRequestsPage } from '@/pages/people/friend-requests-page';
import { InviteContactsPage } from '@/pages/people/invite-contacts-page';
import { PersonPage } from '@/pages/people/person-page';
import { SearchPage } from '@/pages/search/search-page';
import { EditProfilePage } from '@/pages/settings/edit-profile-page';
import { NotificationSettingsPage } from '@/pages/settings/notification-settings-page';
import { PrivacySettingsPage } from '@/pages/settings/privacy-settings-page';
import type { StackParamList } from '@/shared/navigation';

import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<StackParamList>();

const ONBOARDING_PAGES = { SignIn: SignInPage, ProfileSetup: ProfileSetupPage };

export function OnboardingStack({ route }: { route: keyof typeof ONBOARDING_PAGES }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={route} component={ONBOARDING_PAGES[route]} />
    </Stack.Navigator>
  );
}

// No screen uses a native modal presentation, which on iOS would cover sheets and toasts.
export function SignedInStack() {
  return (
    <Stack.Navigator
      // From iOS 26 a rightward drag anywhere goes back by default, also one that scrubs a waveform.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen
        name="Conversation"
        component={ConversationPage}
        getId={({ params }) => params.conversationId}
      />
      <Stack.Screen name="Search" component={SearchPage} />
      <Stack.Screen name="NewGroup" component={NewGroupPage} />
      <Stack.Screen name="GroupSettings" component={GroupSettingsPage} />
      <Stack.Screen name="FriendRequests" component={FriendRequestsPage} />
      <Stack.Screen name="InviteContacts" component={InviteContactsPage} />
      <Stack.Screen name="EditProfile" component={EditProfilePage} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsPage} />
      <Stack.Screen name="PrivacySettings" component={PrivacySettingsPage} />
      <Stack.Screen
        name="Person"
        component={PersonPage}
        options={{ presentation: 'containedTransparentModal', animation: 'none' }}
      />
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
        <Stack.Screen name="EditionViewer" component={EditionViewerPage} />
        <Stack.Screen name="Call" component={CallPage} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
