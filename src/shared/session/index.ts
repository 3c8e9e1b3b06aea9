export type { Account } from './account';
export {
  AccountProvider,
  useAccount,
  useApi,
  useConnectionStatus,
  useIsForeground,
  useIsOnline,
  useServerUrl,
  useSocketEvent,
} from './account-provider';
export type { SessionState } from './session';
export { SessionProvider, useSession, useSessionState } from './session-provider';
