export { buildProfileLink, CONVERSATION_PATH, LINK_PREFIX, PERSON_PATH } from './links';
export type { PageProps, StackParamList, TabParamList } from './routes';
export { useAppNavigation } from './use-app-navigation';
