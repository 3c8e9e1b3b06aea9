export type { Account } from './account';
export {
  AccountProvider,
  useAccount,
  useApi,
  useConnectionStatus,
  useIsForeground,
  useIsOnline,
  useSocketEvent,
} from './account-provider';
export { SessionProvider, useSession, useSessionState } from './session-provider';
