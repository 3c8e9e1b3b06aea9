import { ApiError } from '@/shared/api';
import { FakeSocket } from '@test/fake-socket';
import { createSessionServices } from '@test/test-account';

import { Session } from './session';

const MIRA = { token: 'mira-token', accountId: 'mira', exists: true };
const KENJI = { token: 'kenji-token', accountId: 'kenji', exists: true };

function createSession(services = createSessionServices()) {
  const transports = {};
  const sockets = {};
  const session = new Session(services, {
    createHttpTransport: ({ token, onUnauthorized }) => {
      const sendRequest = jest.fn(async () => {
        if (!services.network.isOnline()) throw new ApiError('offline');
      });
      transports[token] = { sendRequest, onUnauthorized };
      return sendRequest;
    },
    createSocket: (_url, token) => (sockets[token] = new FakeSocket()),
  });
  const getState = () => session.state.getState();
  return { session, services, transports, sockets, getState };
}

async function signInWithData() {
  const context = createSession();
  await context.session.signIn(MIRA);
  const { account } = context.getState();
  account.storage.set('outbox:1', 'unsent');
  await account.queryClient.fetchQuery({
    queryKey: ['editions'],
    queryFn: () => 'cached',
    meta: { persist: true },
  });
  const directory = context.services.files.openDirectory('mira', 'outbox');
  await directory.write('unsent.wav', new Uint8Array(1));
  return { ...context, account, directory };
}

async function restartApp({ session, services }) {
  session.close();
  const restarted = createSession(services);
  void restarted.session.restore();
  await jest.advanceTimersByTimeAsync(10_000);
  return restarted;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('start-up', () => {
  test('a restart resumes the account with its cache', async () => {
    const { getState } = await restartApp(await signInWithData());

    expect(getState().account.queryClient.getQueryData(['editions'])).toBe('cached');
  });

  test('quitting Profile setup returns to it, without a socket', async () => {
    const context = createSession();
    await context.session.signIn({ ...MIRA, exists: false });

    const { getState, sockets } = await restartApp(context);

    expect(getState()).toMatchObject({ status: 'signedIn', hasProfile: false });
    expect(sockets[MIRA.token].connected).toBe(false);
  });

  test('a secure store that throws once keeps the user signed in', async () => {
    const context = await signInWithData();
    jest.spyOn(context.services.secureStore, 'getItem').mockRejectedValueOnce(new Error('Locked'));

    const { getState } = await restartApp(context);

    expect(getState().status).toBe('signedIn');
  });

  test('a background start waits until the phone is unlocked', async () => {
    const context = await signInWithData();
    context.services.appState.setForeground(false);
    const getItem = jest.spyOn(context.services.secureStore, 'getItem');
    getItem.mockRejectedValue(new Error('Locked'));
    const { getState } = await restartApp(context);

    getItem.mockRestore();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getState().status).toBe('signedIn');
  });

  test('a reinstall shows Sign-in although the keychain kept the token', async () => {
    const { session, services } = await signInWithData();
    const reinstalled = { ...createSessionServices(), secureStore: services.secureStore };

    const { getState } = await restartApp({ session, services: reinstalled });

    expect(getState().status).toBe('signedOut');
  });

  test("the account's stores are encrypted with a key from the secure store", async () => {
    const { session, services } = createSession();
    const openStore = jest.spyOn(services.storage, 'openStore');

    await session.signIn(MIRA);

    const key = await services.secureStore.getItem('storage-key.mira');
    expect(key).toHaveLength(32);
    expect(openStore).toHaveBeenCalledWith('account.mira', key);
    expect(openStore).toHaveBeenCalledWith('cache.mira', key);
  });
});

describe('sign-out', () => {
  test('revokes the token', async () => {
    const { session, transports } = await signInWithData();

    await session.signOut();

    const request = { method: 'post', route: '/auth/signout' };
    expect(transports[MIRA.token].sendRequest).toHaveBeenCalledWith(request);
  });

  test('erases the outbox, cache and files, also offline', async () => {
    const { session, services, getState, directory } = await signInWithData();
    services.network.setOnline(false);

    await session.signOut();
    await session.signIn(MIRA);

    expect(getState().account.storage.getAllKeys()).toEqual([]);
    expect(getState().account.queryClient.getQueryData(['editions'])).toBeUndefined();
    expect(await directory.list()).toEqual([]);
  });

  test("a slow response of the previous account reaches nothing of the next one's", async () => {
    const { session, account, transports, getState } = await signInWithData();
    await session.signOut();
    await session.signIn(KENJI);

    account.queryClient.setQueryData(['editions'], 'late');
    account.storage.set('outbox:2', 'late');
    transports[MIRA.token].onUnauthorized();

    expect(getState().account.accountId).toBe('kenji');
    expect(getState().account.storage.getAllKeys()).toEqual([]);
    expect(getState().account.queryClient.getQueryData(['editions'])).toBeUndefined();
  });
});

describe('a 401', () => {
  test('returns to Sign-in, also after a restart', async () => {
    const context = await signInWithData();

    context.transports[MIRA.token].onUnauthorized();

    expect(context.getState()).toEqual({ status: 'signedOut', isExpired: true });
    expect((await restartApp(context)).getState().status).toBe('signedOut');
  });

  test('keeps the outbox and drops the cache', async () => {
    const { session, transports, getState, directory } = await signInWithData();

    transports[MIRA.token].onUnauthorized();
    await session.signIn(MIRA);

    expect(getState().account.storage.getString('outbox:1')).toBe('unsent');
    expect(await directory.list()).toHaveLength(1);
    expect(getState().account.queryClient.getQueryData(['editions'])).toBeUndefined();
  });

  test('hides the outbox from another account', async () => {
    const { session, transports, getState } = await signInWithData();

    transports[MIRA.token].onUnauthorized();
    await session.signIn(KENJI);

    expect(getState().account.storage.getAllKeys()).toEqual([]);
  });
});
