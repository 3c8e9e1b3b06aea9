import { createStore } from 'zustand/vanilla';

import { type ApiClient, createApiClient, createHttpTransport } from '@/shared/api';
import { createSocket } from '@/shared/realtime';
import {
  type AccountStores,
  clearStore,
  deleteAccountStores,
  openAccountStores,
} from '@/shared/storage';

import { type Account, type AccountHandle, openAccount, type SessionServices } from './account';
import {
  type Credentials,
  deleteCredentials,
  loadCredentials,
  saveCredentials,
} from './credentials';

export type SessionState =
  | { status: 'restoring' }
  /** `isExpired` is set when the server, not the user, ended the session. */
  | { status: 'signedOut'; isExpired?: boolean }
  | { status: 'signedIn'; account: Account; hasProfile: boolean };

const RESTORE_RETRY_MS = 500;
/** In the foreground the phone is unlocked, so repeated failures there are permanent. */
const MAX_FOREGROUND_FAILURES = 6;

/** The sign-in state, and the lifetime of the signed-in account. */
export class Session {
  readonly state = createStore<SessionState>(() => ({ status: 'restoring' }));
  /** For the routes that need no token. */
  readonly publicApi: ApiClient;
  private handle?: AccountHandle;

  constructor(
    private readonly services: SessionServices,
    private readonly factories = { createHttpTransport, createSocket },
  ) {
    this.publicApi = createApiClient(factories.createHttpTransport(services));
  }

  /** Resumes the stored session, waiting for the keychain while the phone is locked. */
  async restore(): Promise<void> {
    let failureCount = 0;
    while (failureCount < MAX_FOREGROUND_FAILURES) {
      try {
        const credentials = await loadCredentials(this.services);
        if (!credentials) break;
        this.activate(credentials, await openAccountStores(this.services, credentials.accountId));
        return;
      } catch {
        if (this.services.appState.isForeground()) failureCount += 1;
        await new Promise<void>((resolve) => setTimeout(resolve, RESTORE_RETRY_MS));
      }
    }
    this.state.setState({ status: 'signedOut' }, true);
  }

  readonly signIn = async (result: { token: string; accountId: string; exists: boolean }) => {
    const { token, accountId, exists: hasProfile } = result;
    const stores = await openAccountStores(this.services, accountId);
    await saveCredentials(this.services, { token, accountId, hasProfile });
    this.activate({ token, accountId, hasProfile }, stores);
  };

  /** Records that Profile setup was saved. */
  readonly completeProfile = async () => {
    const state = this.state.getState();
    if (state.status !== 'signedIn') return;
    const { token, accountId } = state.account;
    await saveCredentials(this.services, { token, accountId, hasProfile: true });
    this.handle?.connect();
    this.state.setState({ ...state, hasProfile: true }, true);
  };

  /** Erases the account's data from the phone. Works offline, where `revoke` has no effect. */
  readonly signOut = async ({ revoke = true } = {}) => {
    const account = this.handle?.account;
    if (!account) return;
    if (revoke) account.api.post('/auth/signout').catch(() => undefined);
    this.close();
    await Promise.allSettled([
      deleteCredentials(this.services),
      deleteAccountStores(this.services, account.accountId),
      this.services.files.removeAccountFiles(account.accountId),
    ]);
  };

  /** Stops the account's activity and keeps its data, so that `restore` resumes it. */
  close({ isExpired = false } = {}): void {
    this.handle?.close();
    this.handle = undefined;
    this.state.setState({ status: 'signedOut', isExpired }, true);
  }

  private activate({ token, accountId, hasProfile }: Credentials, stores: AccountStores): void {
    const { services, factories } = this;
    // The outbox and drafts stay, for the next sign-in of this account.
    const onUnauthorized = () => {
      if (this.handle !== handle) return;
      this.close({ isExpired: true });
      clearStore(stores.cache);
      void Promise.allSettled([
        deleteCredentials(services),
        services.files.removeAccountFiles(accountId, ['cache']),
      ]);
    };
    const handle = openAccount({
      accountId,
      token,
      services,
      stores,
      transport: factories.createHttpTransport({ ...services, token, onUnauthorized }),
      socket: factories.createSocket(services.serverUrl, token),
      onUnauthorized,
    });
    this.handle?.close();
    this.handle = handle;
    if (hasProfile) handle.connect();
    this.state.setState({ status: 'signedIn', account: handle.account, hasProfile }, true);
  }
}
