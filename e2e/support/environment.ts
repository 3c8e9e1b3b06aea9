/** Returns an address that global-setup.ts passed to the workers through the environment. */
function getAddress(variableName: 'E2E_APP_URL' | 'E2E_SERVER_URL'): string {
  const address = process.env[variableName];
  if (!address) throw new Error(`${variableName} is not set: the global setup has not run.`);
  return address;
}

export const getAppUrl = (): string => getAddress('E2E_APP_URL');
export const getServerUrl = (): string => getAddress('E2E_SERVER_URL');
