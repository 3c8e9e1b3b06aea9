import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Chats: undefined;
  People: undefined;
  Editions: undefined;
  Settings: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `sequence` opens the conversation at that message. */
  Conversation: { conversationId: string; sequence?: number };
  Search: undefined;
  NewGroup: undefined;
  GroupSettings: { conversationId: string };
  FriendRequests: undefined;
  InviteContacts: undefined;
  Person: { handle: string };
  EditProfile: undefined;
  NotificationSettings: undefined;
  PrivacySettings: undefined;
  EditionViewer: { editionId: string };
  Call: undefined;
};

export type PageProps<Route extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Route
>;
