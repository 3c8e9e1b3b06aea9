import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';

import { createDataServices } from './data-services';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(async () => ({})),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setItemAsync: jest.fn(),
}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(() => ({ clearAll: jest.fn(), encrypt: jest.fn() })),
  deleteMMKV: jest.fn(),
}));

async function changeAppState(status) {
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(status));
  await Promise.resolve();
}

let services;
beforeEach(() => {
  jest.clearAllMocks();
  services = createDataServices('https://murmo.example.com');
});

test('secrets are readable on a locked phone and stay out of backups', async () => {
  await services.secureStore.setItem('session', 'secret');

  const options = { keychainAccessible: 'after-first-unlock' };
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'secret', options);
});

test('a store is encrypted, and recovers from an interrupted write', () => {
  services.storage.openStore('account', 'key');

  expect(createMMKV).toHaveBeenCalledWith({
    id: 'account',
    encryptionKey: 'key',
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
});

test('deleting an open store empties it and keeps its native instance', () => {
  const store = services.storage.openStore('account', 'key');

  services.storage.deleteStore('account');

  expect(store.clearAll).toHaveBeenCalledTimes(1);
  expect(deleteMMKV).not.toHaveBeenCalled();
});

test('deleting a store that is not open removes its files', () => {
  services.storage.deleteStore('account');

  expect(deleteMMKV).toHaveBeenCalledWith('account');
});

test('a deleted store is opened again with the new key', () => {
  services.storage.openStore('account', 'old-key');
  services.storage.deleteStore('account');

  const store = services.storage.openStore('account', 'new-key');

  expect(store.encrypt).toHaveBeenCalledWith('new-key', 'AES-256');
});

test('a repeated network state notifies once', () => {
  const listener = jest.fn();
  services.network.subscribe(listener);
  const [[emitNetworkState]] = addNetworkStateListener.mock.calls;

  emitNetworkState({ isConnected: false, type: 'NONE' });
  emitNetworkState({ isConnected: false, type: 'UNKNOWN' });

  expect(services.network.isOnline()).toBe(false);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a transport of unknown type that reaches the internet is online', () => {
  const [[emitNetworkState]] = addNetworkStateListener.mock.calls;

  emitNetworkState({ isConnected: false, isInternetReachable: true, type: 'UNKNOWN' });

  expect(services.network.isOnline()).toBe(true);
});

test('a return to the foreground reads the network state again', async () => {
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false });

  await changeAppState('active');

  expect(services.network.isOnline()).toBe(false);
});

test.each([
  ['inactive', true],
  ['background', false],
])('the app state %s gives isForeground %s', async (status, expected) => {
  await changeAppState(status);

  expect(services.appState.isForeground()).toBe(expected);
});
