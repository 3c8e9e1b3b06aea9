import Constants from 'expo-constants';

/** Returns the server origin that app.config.ts embedded at build time. */
export function getConfiguredServerUrl(): string {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof serverUrl !== 'string') {
    throw new Error('extra.serverUrl is missing: set MURMO_SERVER_URL and rebuild the app');
  }
  return serverUrl;
}
