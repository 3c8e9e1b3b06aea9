import type { DataServices } from '@/shared/services/data-services';

export interface Credentials {
  token: string;
  accountId: string;
  hasProfile: boolean;
}

const SESSION_KEY = 'session';
const DEVICE_STORE_ID = 'device';
// The iOS keychain outlives the app, and this marker does not: a token counts only beside it.
const INSTALLED_KEY = 'installed';

/** Rejects while the secure store is unavailable. */
export async function loadCredentials(services: DataServices): Promise<Credentials | null> {
  const deviceStore = services.storage.openStore(DEVICE_STORE_ID);
  if (deviceStore.getString(INSTALLED_KEY) === undefined) return null;
  const text = await services.secureStore.getItem(SESSION_KEY);
  return text === null ? null : (JSON.parse(text) as Credentials);
}

export async function saveCredentials(
  services: DataServices,
  credentials: Credentials,
): Promise<void> {
  await services.secureStore.setItem(SESSION_KEY, JSON.stringify(credentials));
  services.storage.openStore(DEVICE_STORE_ID).set(INSTALLED_KEY, 'true');
}

/** Takes effect even if the secure store rejects the deletion. */
export async function deleteCredentials(services: DataServices): Promise<void> {
  services.storage.openStore(DEVICE_STORE_ID).remove(INSTALLED_KEY);
  await services.secureStore.deleteItem(SESSION_KEY);
}
